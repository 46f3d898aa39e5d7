import env from "../../env.js";
import { isLoaded } from "./frameList.js";
import { LAYERS } from "./layers.js";

export const getPollIntervalMs = (layer) =>
    layer === "radar" ? env.RADAR_POLL_INTERVAL_MS : LAYERS[layer].pollIntervalMs;

/** True when the newest frame on the globe is over three refresh intervals old. */
export const isLoopStale = (loop, now) => {
    const newestFrame = loop.frames.findLast(isLoaded);
    const maxAgeMs = env.STALE_INTERVAL_COUNT * getPollIntervalMs(loop.layer);
    return Boolean(newestFrame) && now - Date.parse(newestFrame.scanTime) > maxAgeMs;
};

/** Staleness depends on the clock, so it is derived rather than stored in `status`. */
export const getLoopStatus = (loop, now) =>
    loop.status === "ready" && isLoopStale(loop, now) ? "stale" : loop.status;

/** True when the loop has no frame to show and none is on its way. */
export const isLoopUnavailable = (loop) =>
    loop.frames.length === 0
        ? loop.failureCount > 0 && loop.lastPoll !== null
        : loop.frames.every((frame) => frame.status === "failed");
