import env from "../../env.js";
import { LAYERS, isMesoscaleLayer } from "../../src/utils/layers.js";
import { createFaultInjector } from "../samples/createFaultInjector.js";
import { createScanSchedule } from "../samples/createScanSchedule.js";
import {
    createRadarFrame,
    createSatelliteFrame,
    getRadarImageUrl
} from "../samples/sampleFrames.js";
import { SECTOR_CENTERS, getSectorExtent } from "../samples/sampleLayers.js";

const LISTING_FRAME_COUNT = 60;

/**
 * An imagery service over the sample frames. A fault's target is a layer name, "radar",
 * "extents" or "sectors". Options: `failingTargets`, `heldTargets`, `delayMs` and
 * `ageOffsetMs`, which is added to the age of every listed scan.
 */
export const createFakeImageryService = ({ ageOffsetMs = 0, ...faultOptions } = {}) => {
    const { simulateRequest, controls } = createFaultInjector(faultOptions);
    const calls = [];
    const schedules = {};
    const sectorMoves = [];
    let currentAgeOffsetMs = ageOffsetMs;

    const getFeedTime = () => Date.now() - currentAgeOffsetMs;

    const getSchedule = (layer, satelliteOrRegion) => {
        const intervalMs =
            layer === "radar" ? env.RADAR_POLL_INTERVAL_MS : LAYERS[layer].pollIntervalMs;
        return (schedules[`${layer}/${satelliteOrRegion}`] ??=
            createScanSchedule(intervalMs));
    };

    const getSectorCenter = ({ layer, satellite, scanTime }) =>
        sectorMoves.findLast(
            (move) =>
                move.layer === layer &&
                move.satellite === satellite &&
                move.afterTime < scanTime
        )?.center ?? SECTOR_CENTERS[satellite][layer];

    const getScanExtent = (scan) =>
        getSectorExtent(getSectorCenter(scan), scan.satellite);

    const createFrame = (scan) => {
        const frame = createSatelliteFrame(scan);
        if (!isMesoscaleLayer(scan.layer)) return frame;
        const { lat, lon } = getSectorCenter(scan);
        return {
            ...frame,
            nominalCenter: { lat: Math.round(lat), lon: Math.round(lon) }
        };
    };

    const listFrames = async ({ signal, ...parameters }) => {
        const {
            layer,
            satellite,
            region = "conus",
            frameCount = LISTING_FRAME_COUNT
        } = parameters;
        calls.push({ method: "listFrames", ...parameters });
        await simulateRequest(layer, signal);

        const isRadar = layer === "radar";
        return getSchedule(layer, isRadar ? region : satellite)
            .listScanTimes(getFeedTime(), frameCount)
            .map((scanTime) =>
                isRadar
                    ? createRadarFrame({ region, scanTime })
                    : createFrame({ layer, satellite, scanTime })
            );
    };

    const fetchFrameExtent = async ({ frame, signal }) => {
        const { layer, satellite, scanTime } = frame;
        calls.push({ method: "fetchFrameExtent", layer, satellite, scanTime });
        await simulateRequest("extents", signal);
        return frame.extent ?? getScanExtent(frame);
    };

    const fetchSectors = async ({ satellite, signal }) => {
        calls.push({ method: "fetchSectors", satellite });
        await simulateRequest("sectors", signal);
        return Object.keys(SECTOR_CENTERS[satellite]).map((layer) => {
            const scanTime = getSchedule(layer, satellite).getNewestScanTime(
                getFeedTime()
            );
            const scan = { layer, satellite, scanTime };
            return { ...scan, extent: getScanExtent(scan) };
        });
    };

    return {
        listFrames,
        fetchFrameExtent,
        fetchSectors,
        getRadarImageUrl,

        ...controls,
        calls,
        setAgeOffset: (nextAgeOffsetMs) => {
            currentAgeOffsetMs = nextAgeOffsetMs;
        },
        /** Centers the sector's later scans on `center`. Their pixels stay the same. */
        moveSector: ({ layer, satellite, center }) => {
            const afterTime = getSchedule(layer, satellite).getNewestScanTime(
                getFeedTime()
            );
            sectorMoves.push({ layer, satellite, center, afterTime });
        }
    };
};
