import { createSelector } from "@reduxjs/toolkit";

import { isLoopUnavailable } from "@/utils/loopStatus";

import { selectDisplayedFrame, selectLoadedFrames, selectLoop } from "./loopSelectors";
import { selectDisplayedRadarFrame, selectLoadedRadarFrames } from "./radarSelectors";

/** Every image source on the map. Each has an `imageId`, a `role` and its plan's fields. */
export const selectMountedImages = createSelector(
    [
        (state) => state.surroundings.backgroundFrame,
        (state) => state.loops.previousFrame,
        selectLoadedFrames,
        (state) => state.playback.pausedImage,
        selectLoadedRadarFrames,
        (state) => state.staging.image
    ],
    (...imageGroups) => {
        const images = imageGroups.flat().filter((image) => image?.localPath);
        // A staged image is listed twice between its commit and the end of staging.
        return [...new Map(images.map((image) => [image.imageId, image])).values()];
    }
);

export const selectMountedPixelCount = (state) =>
    selectMountedImages(state).reduce(
        (sum, { width, height }) => sum + width * height,
        0
    );

const selectVisibleLoopImage = (state) =>
    selectDisplayedFrame(state) ??
    (isLoopUnavailable(selectLoop(state)) ? null : state.loops.previousFrame);

const selectVisiblePausedImage = (state) => {
    const { pausedImage } = state.playback;
    return pausedImage?.scanTime === selectDisplayedFrame(state)?.scanTime
        ? pausedImage
        : null;
};

const VISIBLE_IMAGE_SELECTORS = {
    background: (state) => state.surroundings.backgroundFrame,
    loop: selectVisibleLoopImage,
    pausedFrame: selectVisiblePausedImage,
    radar: selectDisplayedRadarFrame
};

/** The image that is shown for `role`, or null. */
export const selectVisibleImage = (state, role) => VISIBLE_IMAGE_SELECTORS[role](state);
