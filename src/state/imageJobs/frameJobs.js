import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";

import env from "@/env";
import { selectView } from "@/state/reducers/globeReducer";
import {
    frameExtentResolved,
    frameFailed,
    frameLoaded,
    getLoopKey
} from "@/state/reducers/loopsReducer";
import { selectFrames } from "@/state/selectors/loopSelectors";
import { isLoaded } from "@/utils/frameList";
import { planImage } from "@/utils/geometry/imagePlan";
import { LAYERS } from "@/utils/layers";

import { createPlanRequest, isImageSufficient, loadImage, planSource } from "./planning";

const PREVIEW_PIXEL_COUNT = 0.3e6;

const createLoopRequest = (frame, view, loopLength) =>
    createPlanRequest(frame, {
        view,
        maxPixelCount: Math.min(
            env.LOOP_PIXEL_COUNT / loopLength,
            env.MAX_FRAME_PIXEL_COUNT
        ),
        maxSourceWidth: LAYERS[frame.layer].playingWidth
    });

const createPreviewRequest = (frame, view) =>
    createPlanRequest(frame, {
        view,
        maxPixelCount: PREVIEW_PIXEL_COUNT,
        maxSourceWidth: LAYERS[frame.layer].previewWidth
    });

const isImageRequired = weakMapMemoize(
    (frame, view, loopLength) =>
        !frame.hasFailed &&
        !(
            isLoaded(frame) &&
            isImageSufficient(frame, createLoopRequest(frame, view, loopLength))
        )
);

const loadLoopImage = async ({ frame, isUrgent, getState, services, signal }) => {
    const view = selectView(getState());
    const request = createLoopRequest(frame, view, getState().loops.loopLength);
    const isSmallSizeFaster =
        isUrgent &&
        !(await services.frameLoader.hasSourceFile(planSource(request).source));
    return loadImage({
        request: isSmallSizeFaster ? createPreviewRequest(frame, view) : request,
        services,
        signal
    });
};

/** Draws a frame from the largest size that is already on disk. */
const loadSavedImage = async ({ frame, getState, services, signal }) => {
    const { frameLoader } = services;
    const view = selectView(getState());
    const request = createLoopRequest(frame, view, getState().loops.loopLength);
    const savedSources = await Promise.all(
        frame.sizes.map(
            async (source) => (await frameLoader.hasSourceFile(source)) && source
        )
    );
    const source = savedSources.findLast(Boolean);
    if (!source) throw new Error(`No size of the frame at ${frame.scanTime} is cached`);
    return frameLoader.loadFrameImage({
        frame,
        source,
        plan: planImage(request),
        signal
    });
};

const createFrameJob = (listedFrame, isUrgent) => {
    const { layer, satellite, scanTime } = listedFrame;
    const target = { key: getLoopKey(layer, satellite), scanTime };

    const run = async (context) => {
        const { dispatch, services, mountImage, signal } = context;
        let frame = listedFrame;
        if (!frame.extent) {
            const extent = await services.imageryService.fetchFrameExtent({
                frame,
                signal
            });
            dispatch(frameExtentResolved({ ...target, extent }));
            frame = { ...frame, extent };
        }

        let hasFailed = false;
        const image = await loadLoopImage({ ...context, frame, isUrgent }).catch(
            (error) => {
                if (isLoaded(frame) || signal.aborted) throw error;
                hasFailed = true;
                return loadSavedImage({ ...context, frame });
            }
        );
        await mountImage({ ...image, role: "loop" }, (mountedImage) =>
            frameLoaded({ ...target, image: mountedImage, hasFailed })
        );
    };

    return { id: `${target.key}:${scanTime}`, run, failureAction: frameFailed(target) };
};

/** The satellite frames that need an image or a better one, in loading order. */
export const selectFrameJobs = createSelector(
    [selectFrames, selectView, (state) => state.loops.loopLength],
    (frames, view, loopLength) => {
        const loadedCount = frames.filter(isLoaded).length;
        const requiredFrames = frames
            .filter((frame) => isImageRequired(frame, view, loopLength))
            .reverse();

        // Until playback can start, missing frames load in a small size: the first with
        // the whole link to itself, and the second beside one other job.
        if (loadedCount < 2) {
            return requiredFrames
                .slice(0, loadedCount + 1)
                .map((frame) => createFrameJob(frame, !isLoaded(frame)));
        }
        return requiredFrames.map((frame) => createFrameJob(frame, false));
    }
);
