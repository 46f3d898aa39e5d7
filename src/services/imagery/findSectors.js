import { MINUTE_MS } from "../../utils/durations.js";
import { getScanLocation } from "../../utils/geometry/fixedGrid.js";
import { getMesoscaleExtent } from "../../utils/layers.js";
import { MESOSCALE_NUMBERS } from "./starPaths.js";

// `referenceTime` is a scan's time, so the present is up to this much later.
const MAX_LATENCY_MS = 30 * MINUTE_MS;
const MAX_SCAN_AGE_MS = 10 * MINUTE_MS;

const findNewestScan = async ({ archive, layer, referenceMs, signal }) => {
    const minTimeMs = referenceMs - MAX_SCAN_AGE_MS;
    // These two times are in the same hour, which is listed once, or in adjacent hours.
    for (const timeMs of [referenceMs + MAX_LATENCY_MS, minTimeMs]) {
        const scan = (await archive.listHourScans({ layer, timeMs, signal })).at(-1);
        if (scan?.timeMs >= minTimeMs) return scan;
    }
    return null;
};

const findSector = async ({ archive, layer, satellite, referenceMs, signal }) => {
    const scan = await findNewestScan({ archive, layer, referenceMs, signal });
    if (!scan) return null;
    const center = await archive.fetchScanCenter({ key: scan.key, signal });
    if (!getScanLocation(center, satellite)) return null;
    return {
        layer,
        satellite,
        scanTime: new Date(scan.timeMs).toISOString(),
        extent: getMesoscaleExtent(center)
    };
};

/** Resolves the sectors that have a recent scan. Rejects if a failure leaves none. */
export const findSectors = async ({ archive, satellite, referenceTime, signal }) => {
    const referenceMs = Date.parse(referenceTime);
    const results = await Promise.allSettled(
        Object.keys(MESOSCALE_NUMBERS).map((layer) =>
            findSector({ archive, layer, satellite, referenceMs, signal })
        )
    );
    const sectors = results.map((result) => result.value).filter(Boolean);
    const failure = results.find((result) => result.status === "rejected");
    if (failure && (sectors.length === 0 || signal?.aborted)) throw failure.reason;
    return sectors;
};
