import { MINUTE_MS } from "../../src/utils/durations.js";
import { getSectorFormat } from "./sectorFormats.js";

const RADAR_LATENCY_MINUTES = 2;

const getSeriesId = ({ layer, satellite, region }) => `${layer}/${satellite ?? region}`;

const getOffsetMs = (newestImage, nowMs) => {
    const latencyMinutes =
        newestImage.kind === "radar"
            ? RADAR_LATENCY_MINUTES
            : getSectorFormat(newestImage.layer).latencyMinutes;
    const ageMinutes = Math.floor((nowMs - newestImage.timeMs) / MINUTE_MS);
    return (ageMinutes - latencyMinutes) * MINUTE_MS;
};

/**
 * Moves each layer's `captures` (oldest first) by whole minutes, so that at `nowMs` its
 * newest image is as old as a live one.
 */
export const shiftCaptures = (captures, nowMs) => {
    const images = captures.filter(({ kind }) => kind === "frame" || kind === "radar");
    const offsets = new Map(
        images.map((image) => [getSeriesId(image), getOffsetMs(image, nowMs)])
    );
    return captures.map((capture) => ({
        ...capture,
        timeMs: capture.timeMs + (offsets.get(getSeriesId(capture)) ?? 0)
    }));
};
