import { getScanLocation } from "../../utils/geometry/fixedGrid.js";
import { wrapLongitude } from "../../utils/geometry/longitude.js";
import { getMesoscaleExtent } from "../../utils/layers.js";
import { getEpochMinute } from "./abiTime.js";

const MAX_CENTER_OFFSET_DEGREES = 1.5;
const OTHER_LAYERS = { meso1: "meso2", meso2: "meso1" };

const selectScansOfMinute = (scans, timeMs) =>
    scans
        .filter((scan) => getEpochMinute(scan.timeMs) === getEpochMinute(timeMs))
        .sort((a, b) => Math.abs(a.timeMs - timeMs) - Math.abs(b.timeMs - timeMs));

const isCenterOfFrame = (center, { satellite, nominalCenter }) => {
    const location = getScanLocation(center, satellite);
    if (!location) return false;
    const latOffset = Math.abs(location.lat - nominalCenter.lat);
    const lonOffset = Math.abs(wrapLongitude(location.lon - nominalCenter.lon));
    return Math.max(latOffset, lonOffset) <= MAX_CENTER_OFFSET_DEGREES;
};

/** Resolves a mesoscale frame's exact extent. Rejects when the archive does not give it. */
export const findFrameExtent = async ({ archive, frame, signal }) => {
    const timeMs = Date.parse(frame.scanTime);
    // When both sectors cover one position, the archive may file every scan under one.
    for (const layer of [frame.layer, OTHER_LAYERS[frame.layer]]) {
        const scans = await archive.listHourScans({ layer, timeMs, signal });
        for (const { key } of selectScansOfMinute(scans, timeMs)) {
            const center = await archive.fetchScanCenter({ key, signal });
            if (isCenterOfFrame(center, frame)) return getMesoscaleExtent(center);
        }
    }
    // The key may appear before the next attempt.
    archive.clearListings();
    throw new Error(
        `The archive has no scan for layer ${frame.layer} at scanTime ${frame.scanTime}`
    );
};
