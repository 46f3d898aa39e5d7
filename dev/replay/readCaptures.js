import fs from "node:fs/promises";
import path from "node:path";

import { parseAbiTime } from "../../src/services/imagery/abiTime.js";
import { parseFileName } from "../../src/services/imagery/starPaths.js";
import { getScanLocation } from "../../src/utils/geometry/fixedGrid.js";
import { getFullDiskLayer } from "../../src/utils/layers.js";

const WEST_SPACECRAFT_NUMBERS = [17, 18];
const DATED_JPEG_PATTERN = /^(\d{11}|\d{13})_.*?(\d+)x(\d+)\.jpg$/;
const NETCDF_PATTERN = /^OR_ABI-L2-CMIPM([12])-M\dC13_G(\d+)_s(\d{13})\d_.*\.nc$/;
const RADAR_PATTERN =
    /^([A-Z]+)_L2_CREF_QCD_(\d{4})(\d\d)(\d\d)_(\d\d)(\d\d)(\d\d).*\.png$/;
const CAPABILITIES_PATTERN = /_([a-z]+)_capabilities.*\.xml$/;

const getSatellite = (spacecraftNumber) =>
    WEST_SPACECRAFT_NUMBERS.includes(spacecraftNumber) ? "west" : "east";

const describeStarFrame = (fileName, mesoscale) => {
    const fields = parseFileName(fileName);
    if (!fields) return null;
    const satellite = getSatellite(fields.spacecraftNumber);
    const layers = {
        CONUS: "conus",
        FD: getFullDiskLayer(satellite),
        MESO: mesoscale.layer
    };
    return { kind: "frame", layer: layers[fields.sectorCode], satellite, ...fields };
};

const describeMesoscaleImage = (fileName, { layer, satellite, center }) => {
    const match = DATED_JPEG_PATTERN.exec(fileName);
    if (!match || !center) return null;
    return {
        kind: "frame",
        layer,
        satellite,
        timeMs: parseAbiTime(match[1]),
        center,
        nominalCenter: getScanLocation(center, satellite),
        width: Number(match[2]),
        height: Number(match[3])
    };
};

const describeNetcdfFile = (fileName) => {
    const match = NETCDF_PATTERN.exec(fileName);
    if (!match) return null;
    return {
        kind: "netcdf",
        layer: `meso${match[1]}`,
        satellite: getSatellite(Number(match[2])),
        timeMs: parseAbiTime(match[3])
    };
};

const describeRadarImage = (fileName) => {
    const match = RADAR_PATTERN.exec(fileName);
    if (!match) return null;
    const [, region, year, month, day, hour, minute, second] = match;
    return {
        kind: "radar",
        layer: "radar",
        region: region.toLowerCase(),
        timeMs: Date.UTC(year, month - 1, day, hour, minute, second)
    };
};

const describeCapabilities = (fileName) => {
    const match = CAPABILITIES_PATTERN.exec(fileName);
    return match && { kind: "capabilities", region: match[1], timeMs: 0 };
};

const describeFile = (fileName, mesoscale) =>
    describeStarFrame(fileName, mesoscale) ??
    describeMesoscaleImage(fileName, mesoscale) ??
    describeNetcdfFile(fileName) ??
    describeRadarImage(fileName) ??
    describeCapabilities(fileName);

/** Resolves a record for each file under `directory` whose name says what it holds. */
export const readCaptures = async ({ directory, mesoscale }) => {
    const sector = { layer: "meso1", satellite: "east", ...mesoscale };
    const captures = [];
    for (const relativePath of await fs.readdir(directory, { recursive: true })) {
        const capture = describeFile(path.basename(relativePath), sector);
        if (!capture) continue;
        const bytes = await fs.readFile(path.join(directory, relativePath));
        captures.push({ ...capture, bytes });
    }
    return captures.sort((a, b) => a.timeMs - b.timeMs);
};
