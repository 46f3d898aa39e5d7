import { createSelector } from "@reduxjs/toolkit";

import { createLoop } from "@/state/reducers/loopsReducer";
import { getTimelineFrames, isLoaded } from "@/utils/frameList";

const IDLE_LOOP = createLoop("conus:east");

export const selectLoop = (state) =>
    state.loops.byKey[state.loops.satelliteKey] ?? IDLE_LOOP;

export const selectFrames = (state) => selectLoop(state).frames;

export const selectLoadedFrames = createSelector([selectFrames], (frames) =>
    frames.filter(isLoaded)
);

/** Playing and sharing both need two frames. */
export const selectHasLoop = (state) => selectLoadedFrames(state).length >= 2;

export const selectTimelineFrames = createSelector(
    [selectFrames, (state) => state.loops.loopLength],
    getTimelineFrames
);

/** The loop's frame on the globe, or null before one has loaded. */
export const selectDisplayedFrame = (state) => {
    const frames = selectLoadedFrames(state);
    const { scanTime } = state.playback;
    return frames.find((frame) => frame.scanTime === scanTime) ?? frames.at(-1) ?? null;
};

/** The current satellite's mesoscale sectors, each at its newest known position. */
export const selectSectors = createSelector(
    [
        (state) => state.surroundings.sectors,
        (state) => state.globe.satellite,
        selectFrames
    ],
    (sectors, satellite, frames) =>
        ["meso1", "meso2"].flatMap((layer) =>
            [...sectors, ...frames]
                .filter((scan) => scan.layer === layer && scan.satellite === satellite)
                .filter((scan) => scan.extent)
                .sort(
                    (first, second) =>
                        Date.parse(second.scanTime) - Date.parse(first.scanTime)
                )
                .slice(0, 1)
        )
);
