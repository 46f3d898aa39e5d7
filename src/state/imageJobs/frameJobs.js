import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";

import env from "@/env";
import { selectView } from "@/state/reducers/globeReducer";
import {
    frameDownloaded,
    frameExtentResolved,
    frameFailed,
    frameLoaded,
    getLoopKey
} from "@/state/reducers/loopsReducer";
import { selectFrames } from "@/state/selectors/loopSelectors";
import { throwIfAborted } from "@/utils/abort";
import { isLoaded } from "@/utils/frameList";
import { planImage } from "@/utils/geometry/imagePlan";
import { LAYERS } from "@/utils/layers";

import { createPlanRequest, isImageSufficient, planSource } from "./planning";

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

const loadLoopImage = async ({
    frame,
    isUrgent,
    onDownload,
    getState,
    services,
    signal
}) => {
    const { frameLoader } = services;
    const view = selectView(getState());
    const loopPlan = planSource(
        createLoopRequest(frame, view, getState().loops.loopLength)
    );
    const isSmallSizeFaster =
        isUrgent && !(await frameLoader.hasSourceFile(loopPlan.source));
    const { plan, source } = isSmallSizeFaster
        ? planSource(createPreviewRequest(frame, view))
        : loopPlan;

    await frameLoader.loadSourceFile({ source, signal });
    throwIfAborted(signal);
    onDownload();
    return frameLoader.loadFrameImage({ frame, source, plan, signal });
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

        const onDownload = () => isUrgent && dispatch(frameDownloaded(target));
        let hasFailed = false;
        const image = await loadLoopImage({
            ...context,
            frame,
            isUrgent,
            onDownload
        }).catch((error) => {
            if (isLoaded(frame) || signal.aborted) throw error;
            hasFailed = true;
            return loadSavedImage({ ...context, frame });
        });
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
        const downloadedCount = frames.filter(
            (frame) => frame.isDownloaded || isLoaded(frame)
        ).length;
        const requiredFrames = frames
            .filter((frame) => isImageRequired(frame, view, loopLength))
            .reverse();

        // The two frames that playback needs download first, in turn and in a small size.
        if (downloadedCount < 2) {
            return requiredFrames
                .slice(0, downloadedCount + 1)
                .map((frame) => createFrameJob(frame, !isLoaded(frame)));
        }
        // An aborted job's small size is still on disk.
        return requiredFrames.map((frame) =>
            createFrameJob(frame, frame.isDownloaded && !isLoaded(frame))
        );
    }
);
