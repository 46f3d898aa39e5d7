import { createSelector } from "@reduxjs/toolkit";

import env from "@/env";
import { selectView } from "@/state/reducers/globeReducer";
import {
    pausedImageFailed,
    pausedImageLoaded,
    pausedImageReleased
} from "@/state/reducers/playbackReducer";
import { selectMountedPixelCount } from "@/state/selectors/imageSelectors";
import { selectDisplayedFrame } from "@/state/selectors/loopSelectors";
import { waitForDelay } from "@/utils/abort";
import { LAYERS } from "@/utils/layers";

import { createPlanRequest, isImageSufficient, loadImage } from "./planning";

// Scrubbing past a frame must not start the download of its largest size.
const START_DELAY_MS = 400;

const createPausedRequest = (frame, view) =>
    createPlanRequest(frame, {
        view,
        maxPixelCount: env.PAUSED_FRAME_PIXEL_COUNT,
        maxSourceWidth: LAYERS[frame.layer].fullWidth,
        marginRatio: 0
    });

const createPausedFrameJob = (frame) => {
    const { scanTime } = frame;

    const run = async ({ dispatch, getState, services, mountImage, signal }) => {
        await waitForDelay(START_DELAY_MS, signal);
        const request = createPausedRequest(frame, selectView(getState()));
        const image = await loadImage({ request, services, signal });

        const pixelCount =
            selectMountedPixelCount(getState()) + image.width * image.height;
        if (pixelCount + env.MAX_FRAME_PIXEL_COUNT > env.MAX_MOUNTED_PIXEL_COUNT) {
            dispatch(pausedImageReleased());
        }
        await mountImage({ ...image, scanTime, role: "pausedFrame" }, pausedImageLoaded);
    };

    return { id: `paused:${scanTime}`, run, failureAction: pausedImageFailed(scanTime) };
};

/** A job for the paused frame, when full resolution would make it sharper. */
export const selectPausedFrameJobs = createSelector(
    [
        (state) => (state.playback.isPlaying ? null : selectDisplayedFrame(state)),
        (state) => state.playback.pausedImage,
        selectView
    ],
    (frame, pausedImage, view) => {
        if (!frame) return [];
        const heldImage = pausedImage?.scanTime === frame.scanTime ? pausedImage : null;
        if (heldImage?.hasFailed) return [];

        const bestImage = heldImage?.localPath ? heldImage : frame;
        return isImageSufficient(bestImage, createPausedRequest(frame, view))
            ? []
            : [createPausedFrameJob(frame)];
    }
);
