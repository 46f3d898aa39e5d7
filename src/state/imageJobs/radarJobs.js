import { createSelector } from "@reduxjs/toolkit";

import {
    frameFailed,
    frameLoaded,
    radarFramesReleased
} from "@/state/reducers/loopsReducer";
import {
    selectRadarLoop,
    selectRadarPlan,
    selectRequiredRadarFrames,
    selectUnusedRadarFrames
} from "@/state/selectors/radarSelectors";
import { isLoaded } from "@/utils/frameList";
import { getRadarScanExpiry } from "@/utils/radarSync";

const loadRadarImage = async ({ image, isDownloadAllowed, frameLoader, signal }) => {
    const source = { url: image.url };
    if (!isDownloadAllowed && !(await frameLoader.hasSourceFile(source))) {
        throw new Error(`${image.url} is neither cached nor in the current listing`);
    }
    const { url, bounds, width, height } = image;
    const localPath = await frameLoader.loadSourceFile({ source, signal });
    return { url, bounds, width, height, localPath, role: "radar" };
};

const createRadarJob = ({ frame, key, region, plan }) => {
    const { scanTime } = frame;

    const run = async ({ dispatch, getState, services, mountImage, signal }) => {
        const { frameLoader, imageryService } = services;
        const url = imageryService.getRadarImageUrl({ region, scanTime, ...plan });
        const expiresAt = getRadarScanExpiry(selectRadarLoop(getState()), scanTime);

        let hasFailed = false;
        const image = await loadRadarImage({
            image: { ...plan, url },
            isDownloadAllowed: Date.now() < expiresAt,
            frameLoader,
            signal
        }).catch((error) => {
            if (isLoaded(frame) || !frame.isSaved) throw error;
            hasFailed = true;
            return loadRadarImage({
                image: frame,
                isDownloadAllowed: false,
                frameLoader
            });
        });
        await mountImage(image, (mountedImage) =>
            frameLoaded({ key, scanTime, image: mountedImage, hasFailed })
        );

        const unusedFrames = selectUnusedRadarFrames(getState());
        if (unusedFrames.length === 0) return;
        dispatch(radarFramesReleased(unusedFrames.map((unused) => unused.scanTime)));
    };

    return {
        id: `${key}:${scanTime}`,
        run,
        failureAction: frameFailed({ key, scanTime })
    };
};

const hasPlan = (frame, plan) =>
    frame.width === plan.width &&
    ["n", "s", "e", "w"].every((edge) => frame.bounds[edge] === plan.bounds[edge]);

/** The radar scans that need an image for the current view, newest first. */
export const selectRadarJobs = createSelector(
    [
        selectRadarLoop,
        selectRequiredRadarFrames,
        selectRadarPlan,
        (state) => state.loops.radarRegion
    ],
    (loop, frames, plan, region) => {
        // Only the pending poll can tell which saved scans the server still has.
        if (!loop?.lastPoll) return [];
        return frames
            .filter(
                (frame) => !frame.hasFailed && !(isLoaded(frame) && hasPlan(frame, plan))
            )
            .map((frame) => createRadarJob({ frame, key: loop.key, region, plan }));
    }
);
