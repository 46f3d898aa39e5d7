import env from "../../env.js";

export const SATELLITES = {
    east: { name: "GOES-East", lon: -75 },
    west: { name: "GOES-West", lon: -137 }
};

// `mask` gives the burned-in caption and logo as fractions of the source image.
// `previewWidth`, `playingWidth` and `fullWidth` are the largest source widths for the
// first image of a loop, for a playing loop, and for a paused or exported frame.
const SECTOR_MASK = { captionHeight: 0.05, logoWidth: 0.12, logoHeight: 0.19 };

const FULL_DISK = {
    sector: "fullDisk",
    sourceName: "Full disk",
    pollIntervalMs: env.FULL_DISK_POLL_INTERVAL_MS,
    previewWidth: 678,
    playingWidth: 1808,
    fullWidth: 5424,
    mask: { captionHeight: 0.026, logoWidth: 0, logoHeight: 0 }
};

const MESOSCALE = {
    sector: "mesoscale",
    pollIntervalMs: env.MESOSCALE_POLL_INTERVAL_MS,
    previewWidth: 500,
    playingWidth: 1000,
    fullWidth: 2000,
    mask: SECTOR_MASK
};

export const LAYERS = {
    conus: {
        name: "US",
        sector: "conus",
        sourceName: "US",
        pollIntervalMs: env.CONUS_POLL_INTERVAL_MS,
        previewWidth: 625,
        playingWidth: 2500,
        fullWidth: 5000,
        mask: SECTOR_MASK
    },
    east_full: { ...FULL_DISK, name: "Satellite East", satellite: "east" },
    west_full: { ...FULL_DISK, name: "Satellite West", satellite: "west" },
    meso1: { ...MESOSCALE, name: "Mesoscale 1", sourceName: "Mesoscale 1" },
    meso2: { ...MESOSCALE, name: "Mesoscale 2", sourceName: "Mesoscale 2" }
};

export const RADAR_REGIONS = {
    conus: { w: -130, s: 20, e: -60, n: 55 },
    alaska: { w: -176, s: 50, e: -126, n: 72 },
    hawaii: { w: -164, s: 15, e: -151, n: 26 },
    carib: { w: -90, s: 10, e: -60, n: 25 },
    guam: { w: 140, s: 9, e: 150, n: 18 }
};

// Extents are scan angles in radians on the ABI fixed grid.
const FULL_DISK_EXTENT = {
    left: -0.151872,
    right: 0.151872,
    top: 0.151872,
    bottom: -0.151872
};
const CONUS_EXTENTS = {
    east: { left: -0.10136, right: 0.03864, top: 0.12824, bottom: 0.04424 },
    west: { left: -0.07, right: 0.07, top: 0.12824, bottom: 0.04424 }
};
const MESOSCALE_HALF_SIZE = 0.014;

export const isMesoscaleLayer = (layer) => LAYERS[layer].sector === "mesoscale";

export const getFullDiskLayer = (satellite) => `${satellite}_full`;

/** Returns null for a mesoscale layer, whose extent differs from scan to scan. */
export const getFixedExtent = (layer, satellite) => {
    if (isMesoscaleLayer(layer)) return null;
    return layer === "conus" ? CONUS_EXTENTS[satellite] : FULL_DISK_EXTENT;
};

export const getMesoscaleExtent = ({ x, y }) => ({
    left: x - MESOSCALE_HALF_SIZE,
    right: x + MESOSCALE_HALF_SIZE,
    top: y + MESOSCALE_HALF_SIZE,
    bottom: y - MESOSCALE_HALF_SIZE
});

export const formatSourceName = (layer, satellite) =>
    `${SATELLITES[satellite].name} · ${LAYERS[layer].sourceName}`;
