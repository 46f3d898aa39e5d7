import { getScanAngles } from "../../src/utils/geometry/fixedGrid.js";
import { getMesoscaleExtent } from "../../src/utils/layers.js";

/** The weather repeats after this many frames, so a loop of any length has no jump. */
export const PHASE_COUNT = 12;

/** Image sizes by sector, in ascending width. */
export const SAMPLE_SIZES = {
    conus: [
        { width: 416, height: 250 },
        { width: 1500, height: 900 }
    ],
    fullDisk: [
        { width: 339, height: 339 },
        { width: 1100, height: 1100 }
    ],
    mesoscale: [
        { width: 250, height: 250 },
        { width: 700, height: 700 }
    ]
};

export const SECTOR_CENTERS = {
    east: { meso1: { lat: 25.6, lon: -87 }, meso2: { lat: 37.5, lon: -97 } },
    west: { meso1: { lat: 43, lon: -130 }, meso2: { lat: 18, lon: -152 } }
};

/** One Web Mercator image holds the radar of every region but Guam, which stays dry. */
export const RADAR_MOSAIC_BOUNDS = { w: -176, s: 10, e: -60, n: 72 };

export const getSectorExtent = (center, satellite) =>
    getMesoscaleExtent(getScanAngles(center, satellite));

export const getFrameFileName = ({ layer, satellite, phaseIndex, width }) =>
    `${satellite}-${layer.replace(`${satellite}_`, "")}-${width}-${phaseIndex}.jpg`;

export const getRadarFileName = (phaseIndex) => `radar-${phaseIndex}.png`;
