import { createSelector } from "@reduxjs/toolkit";

import env from "@/env";
import { selectView } from "@/state/reducers/globeReducer";
import { getPartialRadarName } from "@/utils/coverage";
import { isLoaded } from "@/utils/frameList";
import { containsBounds } from "@/utils/geometry/bounds";
import { planRadarImage } from "@/utils/geometry/radarPlan";
import { matchRadarFrames } from "@/utils/radarSync";

import { selectDisplayedFrame, selectLoadedFrames } from "./loopSelectors";

const NO_FRAMES = [];

/** The radar's loop, or null while radar is off. */
export const selectRadarLoop = (state) => state.loops.byKey[state.loops.radarKey] ?? null;

export const selectPartialRadarName = createSelector(
    [(state) => state.loops.radarRegion, selectView],
    (region, view) => view && getPartialRadarName(region, view)
);

/** The box and size of the radar images for the current view. */
export const selectRadarPlan = createSelector(
    [(state) => state.loops.radarRegion, selectView, (state) => state.loops.loopLength],
    (region, view, loopLength) =>
        planRadarImage({
            region,
            view,
            // A newly listed scan is mounted before the one that it replaces is released.
            maxPixelCount: env.RADAR_PIXEL_COUNT / (loopLength + 1)
        })
);

const isPlanCovered = (frame, plan) =>
    isLoaded(frame) && containsBounds(frame.bounds, plan.bounds);

const selectRadarFrames = (state) => selectRadarLoop(state)?.frames ?? NO_FRAMES;

export const selectLoadedRadarFrames = createSelector([selectRadarFrames], (frames) =>
    frames.filter(isLoaded)
);

/** For each loaded satellite frame, the scan that it should show, loaded or not. */
const selectExpectedRadarFrames = createSelector(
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

/** True when a scan failed to load, and no held image of it covers the view. */
export const selectIsRadarIncomplete = createSelector(
    [selectRequiredRadarFrames, selectRadarPlan],
    (frames, plan) =>
        frames.some((frame) => frame.hasFailed && !isPlanCovered(frame, plan))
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

/** True while the displayed scan covers part of the view, and the rest is on its way. */
export const selectIsRadarImageLoading = (state) => {
    const displayedFrame = selectDisplayedRadarFrame(state);
    return (
        displayedFrame !== null &&
        !isPlanCovered(displayedFrame, selectRadarPlan(state)) &&
        !selectExpectedRadarFrame(state)?.hasFailed
    );
};
