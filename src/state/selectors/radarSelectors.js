import { createSelector } from "@reduxjs/toolkit";

import { isLoaded } from "@/utils/frameList";
import { matchRadarFrames } from "@/utils/radarSync";

import { selectDisplayedFrame, selectLoadedFrames } from "./loopSelectors";

const NO_FRAMES = [];

/** The radar's loop, or null while radar is off. */
export const selectRadarLoop = (state) => state.loops.byKey[state.loops.radarKey] ?? null;

const selectRadarFrames = (state) => selectRadarLoop(state)?.frames ?? NO_FRAMES;

export const selectLoadedRadarFrames = createSelector([selectRadarFrames], (frames) =>
    frames.filter(isLoaded)
);

/** For each loaded satellite frame, the scan that it should show, loaded or not. */
export const selectExpectedRadarFrames = createSelector(
    [selectLoadedFrames, selectRadarFrames],
    matchRadarFrames
);

/** For each loaded satellite frame, the loaded scan that it shows now. */
export const selectShownRadarFrames = createSelector(
    [selectLoadedFrames, selectLoadedRadarFrames],
    matchRadarFrames
);

/** The scans to load, newest first. */
export const selectRequiredRadarFrames = createSelector(
    [selectRadarFrames, selectExpectedRadarFrames],
    (radarFrames, expectedFrames) => {
        const candidates = [...expectedFrames, radarFrames.at(-1)];
        return [...new Set(candidates.filter(Boolean))].reverse();
    }
);

export const selectUnusedRadarFrames = (state) => {
    const usedFrames = [
        ...selectRequiredRadarFrames(state),
        ...selectShownRadarFrames(state)
    ];
    return selectLoadedRadarFrames(state).filter((frame) => !usedFrames.includes(frame));
};

const getDisplayedIndex = (state) =>
    selectLoadedFrames(state).indexOf(selectDisplayedFrame(state));

/** Without a satellite frame, the globe shows the newest scan. */
export const selectDisplayedRadarFrame = (state) =>
    selectDisplayedFrame(state)
        ? selectShownRadarFrames(state)[getDisplayedIndex(state)]
        : (selectLoadedRadarFrames(state).at(-1) ?? null);

export const selectExpectedRadarFrame = (state) =>
    selectDisplayedFrame(state)
        ? selectExpectedRadarFrames(state)[getDisplayedIndex(state)]
        : (selectRadarFrames(state).at(-1) ?? null);
