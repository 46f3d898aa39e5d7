import { createSlice } from "@reduxjs/toolkit";

import env from "@/env";
import { mergeFrames, mergeRadarFrames, trimFrames } from "@/utils/frameList";
import { getRadarRegion } from "@/utils/geometry/radarPlan";
import { getPollIntervalMs } from "@/utils/loopStatus";

import { cameraStopped } from "./globeReducer";
import { connectivityChanged } from "./networkReducer";

/** `source` is a satellite, or a region for the radar layer. */
export const getLoopKey = (layer, source) => `${layer}:${source}`;

export const createLoop = (key, frames = []) => ({
    key,
    layer: key.split(":")[0],
    frames,
    status: "idle",
    failureCount: 0,
    // A null lastPoll makes the next poll due at once.
    lastPoll: null,
    lastSuccessfulPoll: null,
    isRebuildPending: true
});

const findFrame = (state, { key, scanTime }) =>
    state.byKey[key].frames.find((frame) => frame.scanTime === scanTime);

const getActiveKeys = (state) => [state.satelliteKey, state.radarKey].filter(Boolean);

const unloadFrame = (frame) =>
    Object.assign(frame, {
        status: "pending",
        localPath: null,
        isDownloaded: false,
        hasFailed: false
    });

const clearFrameFailures = (loop) =>
    loop.frames.forEach((frame) => {
        frame.hasFailed = false;
        if (frame.status === "failed") frame.status = "pending";
    });

const trimLoop = (state, loop) => {
    loop.frames = trimFrames({
        frames: loop.frames,
        loopLength: state.loopLength,
        scanIntervalMs: getPollIntervalMs(loop.layer)
    });
};

const switchLoop = (state, keyName, key) => {
    if (state[keyName] === key) return;
    state.byKey[state[keyName]]?.frames.forEach(unloadFrame);
    state[keyName] = key;
    if (!key) return;
    state.byKey[key] = {
        ...createLoop(key, state.byKey[key]?.frames),
        status: "loading"
    };
};

const switchRadarLoop = (state, isEnabled) =>
    switchLoop(
        state,
        "radarKey",
        isEnabled ? getLoopKey("radar", state.radarRegion) : null
    );

const retryActiveLoops = (state) =>
    getActiveKeys(state).forEach((key) => {
        state.byKey[key].lastPoll = null;
        clearFrameFailures(state.byKey[key]);
    });

const slice = createSlice({
    name: "loops",
    initialState: {
        byKey: {},
        satelliteKey: null,
        radarKey: null,
        radarRegion: "conus",
        loopLength: 0,
        // The last image of the previous loop, shown until the new loop has one.
        previousFrame: null
    },
    reducers: {
        loopActivated(state, { payload: { key, loopLength, displayedFrame } }) {
            if (key !== state.satelliteKey) {
                state.previousFrame = displayedFrame ?? state.previousFrame;
            }
            switchLoop(state, "satelliteKey", key);
            state.loopLength = loopLength;

            const loop = state.byKey[key];
            loop.lastPoll = null;
            loop.isRebuildPending = true;
            trimLoop(state, loop);
        },
        radarToggled(state) {
            switchRadarLoop(state, !state.radarKey);
        },
        pollSucceeded(state, { payload: { key, listedFrames, polledAt } }) {
            if (!getActiveKeys(state).includes(key)) return;
            const loop = state.byKey[key];
            clearFrameFailures(loop);
            const heldFrames = loop.frames;

            if (loop.layer === "radar") {
                loop.frames = mergeRadarFrames({ heldFrames, listedFrames });
            } else {
                const isRebuild = loop.isRebuildPending;
                loop.frames = mergeFrames({ heldFrames, listedFrames, isRebuild });
                trimLoop(state, loop);
            }
            loop.status = "ready";
            loop.failureCount = 0;
            loop.lastPoll = polledAt;
            loop.lastSuccessfulPoll = polledAt;
            loop.isRebuildPending = false;
        },
        pollFailed(state, { payload: { key, polledAt } }) {
            if (!getActiveKeys(state).includes(key)) return;
            const loop = state.byKey[key];
            loop.failureCount += 1;
            loop.lastPoll = polledAt;
            if (loop.failureCount >= env.MAX_POLL_FAILURE_COUNT) loop.status = "error";
        },
        retryRequested: retryActiveLoops,
        frameExtentResolved(state, { payload }) {
            const frame = findFrame(state, payload);
            if (frame) frame.extent = payload.extent;
        },
        frameDownloaded(state, { payload }) {
            const frame = findFrame(state, payload);
            if (frame) frame.isDownloaded = true;
        },
        /** `hasFailed` is true for a fallback image, which the next poll tries to improve. */
        frameLoaded(state, { payload: { key, scanTime, image, hasFailed = false } }) {
            const frame = findFrame(state, { key, scanTime });
            if (!frame || !getActiveKeys(state).includes(key)) return;
            Object.assign(frame, image, { status: "loaded", isSaved: true, hasFailed });
            if (key !== state.satelliteKey) return;
            state.previousFrame = null;
            trimLoop(state, state.byKey[key]);
        },
        /** A frame that has an image keeps it when its replacement fails. */
        frameFailed(state, { payload }) {
            const frame = findFrame(state, payload);
            if (!frame) return;
            frame.hasFailed = true;
            frame.isDownloaded = false;
            if (frame.status === "pending") frame.status = "failed";
        },
        radarFramesReleased(state, { payload: scanTimes }) {
            state.byKey[state.radarKey].frames
                .filter((frame) => scanTimes.includes(frame.scanTime))
                .forEach(unloadFrame);
        },
        loopsRestored(state, { payload: { framesByKey, isRadarEnabled } }) {
            Object.entries(framesByKey).forEach(([key, frames]) => {
                state.byKey[key] = createLoop(key, frames);
            });
            switchRadarLoop(state, isRadarEnabled);
        }
    },
    extraReducers: (builder) => {
        builder.addCase(cameraStopped, (state, { payload: viewport }) => {
            state.radarRegion = getRadarRegion(viewport);
            switchRadarLoop(state, Boolean(state.radarKey));
        });
        builder.addCase(connectivityChanged, (state, { payload: isOnline }) => {
            if (isOnline) retryActiveLoops(state);
        });
    }
});

export const {
    loopActivated,
    radarToggled,
    pollSucceeded,
    pollFailed,
    retryRequested,
    frameExtentResolved,
    frameDownloaded,
    frameLoaded,
    frameFailed,
    radarFramesReleased,
    loopsRestored
} = slice.actions;

export default slice.reducer;
