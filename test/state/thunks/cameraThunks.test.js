import { createStore } from "@/state";
import { cameraStopped, layerSelected, mapResized } from "@/state/reducers/globeReducer";
import { flyToLayer, requestPinOnGlobe } from "@/state/thunks/cameraThunks";

import { KANSAS, LYON } from "../../support/createPlaces";

const dispatchWithCameraAt = (location, ...actions) => {
    const store = createStore({});
    store.dispatch(mapResized({ width: 390, height: 844, pixelRatio: 3 }));
    store.dispatch(cameraStopped({ ...location, zoom: 0, bearing: 0 }));
    actions.forEach((action) => store.dispatch(action));
    return store.getState();
};

describe("flyToLayer", () => {
    const actions = [layerSelected({ layer: "conus" }), flyToLayer()];

    test("leaves the camera where the layer covers the view's center", () => {
        const { globe } = dispatchWithCameraAt(KANSAS, ...actions);

        expect(globe).toMatchObject({ cameraRequest: null, isLayerFlightPending: false });
    });

    test("flies to a layer that misses the view's center", () => {
        const { globe } = dispatchWithCameraAt(LYON, ...actions);

        expect(globe.cameraRequest.lon).toBeLessThan(-75);
    });
});

describe("requestPinOnGlobe", () => {
    const pressAtLongitude = (lon) =>
        dispatchWithCameraAt({ lat: 0, lon: 0 }, requestPinOnGlobe({ lat: 0, lon }))
            .places.provisionalPin;

    test("drops a pin on the globe", () => {
        expect(pressAtLongitude(60)).toEqual({ lat: 0, lon: 60 });
    });

    test("drops no pin on the horizon, where the map reports a press in space", () => {
        expect(pressAtLongitude(86)).toBeNull();
    });
});
