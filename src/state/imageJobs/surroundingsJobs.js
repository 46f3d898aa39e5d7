import { createSelector } from "@reduxjs/toolkit";

import env from "@/env";
import {
    backgroundFrameChanged,
    refreshFinished,
    sectorsLoaded
} from "@/state/reducers/surroundingsReducer";
import { selectLoop } from "@/state/selectors/loopSelectors";
import { throwIfAborted } from "@/utils/abort";
import { LAYERS, getFullDiskLayer } from "@/utils/layers";

import { createPlanRequest, loadImage } from "./planning";

const mountBackgroundFrame = async (frame, { services, mountImage, signal }) => {
    const request = createPlanRequest(frame, {
        view: null,
        maxPixelCount: env.BACKGROUND_PIXEL_COUNT,
        maxSourceWidth: LAYERS[frame.layer].previewWidth
    });
    const image = await loadImage({ request, services, signal });
    await mountImage({ ...frame, ...image, role: "background" }, backgroundFrameChanged);
};

const findNewestFullDiskFrame = async (satellite, { getState, services, signal }) => {
    const layer = getFullDiskLayer(satellite);
    const loop = selectLoop(getState());
    if (loop.layer === layer && loop.frames.length > 0) return loop.frames.at(-1);

    const request = { layer, satellite, frameCount: 1, signal };
    return (await services.imageryService.listFrames(request)).at(-1);
};

const refreshBackground = async (satellite, context) => {
    try {
        await mountBackgroundFrame(
            await findNewestFullDiskFrame(satellite, context),
            context
        );
    } catch (error) {
        const savedFrame = context.getState().surroundings.backgroundFrame;
        if (savedFrame && !savedFrame.localPath) {
            await mountBackgroundFrame(savedFrame, context);
        }
        throw error;
    }
};

const refreshSectors = async (satellite, { dispatch, getState, services, signal }) => {
    const referenceTime = selectLoop(getState()).frames.at(-1)?.scanTime;
    const sectors = await services.imageryService.fetchSectors({
        satellite,
        referenceTime: referenceTime ?? new Date().toISOString(),
        signal
    });
    throwIfAborted(signal);
    dispatch(sectorsLoaded(sectors));
};

const REFRESH_FUNCTIONS = { background: refreshBackground, sectors: refreshSectors };

const createRefreshJob = ({ name, satellite, lastPoll }) => {
    const createFinishedAction = (expiresAt) =>
        refreshFinished({ name, satellite, expiresAt });

    const run = async (context) => {
        await REFRESH_FUNCTIONS[name](satellite, context);
        const expiresAt = new Date(Date.parse(lastPoll) + env.BACKGROUND_MAX_AGE_MS - 1);
        context.dispatch(createFinishedAction(expiresAt.toISOString()));
    };

    return {
        id: `${name}:${satellite}`,
        run,
        failureAction: createFinishedAction(lastPoll)
    };
};

/** Jobs for the background frame and the outlines, when a poll finds them expired. */
export const selectSurroundingsJobs = createSelector(
    [
        (state) => state.surroundings.refreshes,
        (state) => state.globe.satellite,
        (state) => selectLoop(state).lastPoll
    ],
    (refreshes, satellite, lastPoll) =>
        Object.entries(refreshes)
            .filter(
                ([, refresh]) =>
                    lastPoll &&
                    (refresh?.satellite !== satellite || lastPoll > refresh.expiresAt)
            )
            .map(([name]) => createRefreshJob({ name, satellite, lastPoll }))
);
