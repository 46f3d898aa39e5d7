import env from "../../env.js";
import { isLoaded } from "./frameList.js";
import { LAYERS } from "./layers.js";

export const getPollIntervalMs = (layer) =>
    layer === "radar" ? env.RADAR_POLL_INTERVAL_MS : LAYERS[layer].pollIntervalMs;

const isLoopStale = (loop, now) => {
    const newestFrame = loop.frames.findLast(isLoaded);
    const maxAgeMs = env.STALE_INTERVAL_COUNT * getPollIntervalMs(loop.layer);
    return Boolean(newestFrame) && now - Date.parse(newestFrame.scanTime) > maxAgeMs;
};

/** Staleness depends on the clock, so it is derived rather than stored in `status`. */
export const getLoopStatus = (loop, now) =>
    loop.status !== "error" && isLoopStale(loop, now) ? "stale" : loop.status;

export const isLoopDelayed = (loop, now) =>
    ["stale", "error"].includes(getLoopStatus(loop, now));

/** True when the loop has no frame to show and none is on its way. */
export const isLoopUnavailable = (loop) =>
    loop.frames.length === 0
        ? loop.failureCount > 0 && loop.lastPoll !== null
        : loop.frames.every((frame) => frame.status === "failed");
