import { LAYERS } from "../../utils/layers.js";
import { parseAbiTime } from "./abiTime.js";

export const SPACECRAFT_NUMBERS = { east: 19, west: 18 };
export const MESOSCALE_NUMBERS = { meso1: 1, meso2: 2 };
export const SECTOR_CODES = { conus: "CONUS", fullDisk: "FD", mesoscale: "MESO" };

const FILE_NAME_PATTERN =
    /^(\d{11}|\d{13})_GOES(\d+)-ABI-(CONUS|FD|MESO)-GEOCOLOR-(?:(\d{1,2}[NS])-(\d{1,3}[EW])-)?([1-9]\d{1,4})x([1-9]\d{1,4})\.jpg$/;

const parseCoordinate = (text) => parseInt(text, 10) * (/[SW]$/.test(text) ? -1 : 1);

export const getListingPath = (layer, spacecraftNumber) => {
    const sectorCode = SECTOR_CODES[LAYERS[layer].sector];
    const subdirectory =
        layer in MESOSCALE_NUMBERS ? `M${MESOSCALE_NUMBERS[layer]}/` : "";
    return `/GOES${spacecraftNumber}/ABI/${sectorCode}/${subdirectory}GEOCOLOR/`;
};

/**
 * Returns the fields of a dated GeoColor JPEG's name, and null for anything else: an
 * alias, another format, or a reference that leaves the listing's directory.
 */
export const parseFileName = (fileName) => {
    const match = FILE_NAME_PATTERN.exec(fileName);
    if (!match) return null;
    const [, time, spacecraftNumber, sectorCode, lat, lon, width, height] = match;
    const timeMs = parseAbiTime(time);
    const isMesoscale = sectorCode === SECTOR_CODES.mesoscale;
    if (timeMs === null || isMesoscale !== Boolean(lat)) return null;
    return {
        timeMs,
        spacecraftNumber: Number(spacecraftNumber),
        sectorCode,
        nominalCenter: isMesoscale
            ? { lat: parseCoordinate(lat), lon: parseCoordinate(lon) }
            : null,
        width: Number(width),
        height: Number(height)
    };
};
