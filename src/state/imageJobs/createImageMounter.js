import { nanoid } from "@reduxjs/toolkit";
import pLimit from "p-limit";

import env from "@/env";
import { imageStaged, stagingFinished } from "@/state/reducers/stagingReducer";
import {
    selectMountedImages,
    selectMountedPixelCount,
    selectVisibleImage
} from "@/state/selectors/imageSelectors";
import { throwIfAborted, waitForDelay } from "@/utils/abort";

// The map reports no event when it has decoded an image source.
const DECODE_DELAY_MS = 150;

/**
 * Returns a function that adds images to the map one at a time. Each is mounted hidden,
 * and only then handed to its frame by `createCommitAction(image)`, so no step is blank.
 */
export const createImageMounter = ({ dispatch, getState, frameLoader }) => {
    const limit = pLimit(1);

    const mountImage = async ({ image, createCommitAction, signal }) => {
        throwIfAborted(signal);
        const pixelCount =
            selectMountedPixelCount(getState()) + image.width * image.height;
        if (pixelCount > env.MAX_MOUNTED_PIXEL_COUNT) {
            throw new Error(
                `pixelCount ${pixelCount} would exceed ${env.MAX_MOUNTED_PIXEL_COUNT}`
            );
        }

        const mountedImage = { ...image, imageId: nanoid() };
        dispatch(imageStaged(mountedImage));
        frameLoader.retainFiles(
            selectMountedImages(getState()).flatMap(({ localPath, sourcePath }) => [
                localPath,
                sourcePath
            ])
        );
        try {
            // With nothing on screen for this role, there is no picture to interrupt.
            if (selectVisibleImage(getState(), image.role)) {
                await waitForDelay(DECODE_DELAY_MS, signal);
            }
            dispatch(createCommitAction(mountedImage));
        } finally {
            dispatch(stagingFinished());
        }
    };

    return (request) => limit(() => mountImage(request));
};
