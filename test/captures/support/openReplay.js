import { selectFrameJobs } from "@/state/imageJobs/frameJobs";
import { selectPausedFrameJobs } from "@/state/imageJobs/pausedFrameJobs";
import { selectRadarJobs } from "@/state/imageJobs/radarJobs";
import { cameraRequested } from "@/state/reducers/globeReducer";
import { selectDisplayedFrame } from "@/state/selectors/loopSelectors";

import { startReplayServer } from "../../../dev/replayServer";
import { openApp } from "../../acceptance/support/openApp";

const VIEWPORT = { width: 600, height: 844 };

const servers = [];

/** Opens the app on `layer`, with the real imagery service and a replay server. */
export const openReplay = async ({ layer, ...serverOptions }) => {
    const shiftedTo = new Date().toISOString();
    const server = await startReplayServer({ shiftedTo, ...serverOptions });
    servers.push(server);
    return openApp({
        viewport: VIEWPORT,
        options: { mode: "replay", replayUrl: server.url },
        storedData: { settings: { onboarded: true, defaultLayer: layer, loopLength: 6 } }
    });
};

export const closeReplayServers = () =>
    Promise.all(servers.splice(0).map((server) => server.close()));

const areImagesLoaded = (state) =>
    selectDisplayedFrame(state) &&
    !state.globe.isLayerFlightPending &&
    !state.globe.isCameraFlying &&
    [selectFrameJobs, selectPausedFrameJobs, selectRadarJobs].every(
        (selectJobs) => selectJobs(state).length === 0
    );

/** Resolves the state once every image has the detail that the view needs. */
export const waitForImages = async (app) => {
    const state = await app.waitForState(areImagesLoaded);
    await app.waitForMap();
    return state;
};

export const moveCamera = async (app, camera) => {
    // A layer's own flight would replace an earlier request.
    await app.waitForState(
        (state) => selectDisplayedFrame(state) && !state.globe.isLayerFlightPending
    );
    await app.dispatch(cameraRequested({ ...camera, isAnimated: false }));
    return waitForImages(app);
};

/** Resolves, in time order, the first `count` distinct scan times that are displayed. */
export const collectShownTimes = async (app, count) => {
    const shownTimes = new Set();
    await app.waitForState((state) => {
        shownTimes.add(selectDisplayedFrame(state).scanTime);
        return shownTimes.size === count;
    });
    return [...shownTimes].sort();
};

export const pausePlayback = async (app) => {
    await app.page.getByRole("button", { name: "Pause" }).click();
    return waitForImages(app);
};
