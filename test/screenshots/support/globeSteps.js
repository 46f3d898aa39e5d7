import { waitForLoop } from "../../acceptance/support/loops";

export const GULF_CAMERA = { lat: 28.5, lon: -86, zoom: 3.7 };

export const moveCamera = async (app, camera) => {
    await app.waitForMap();
    await app.dispatch({
        type: "globe/cameraRequested",
        payload: { bearing: 0, isAnimated: false, ...camera }
    });
    await app.waitForState(({ globe }) => !globe.isCameraFlying);
};

export const waitForImagery = async (app, layer) => {
    await waitForLoop(app, layer);
    await app.waitForMap();
};

export const turnRadarOn = async (app) => {
    await app.tapControl("switch", "Radar");
    await app.waitForText(/^Radar \d/);
};
