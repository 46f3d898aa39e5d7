import { fireEvent, screen } from "@testing-library/react-native";

import AccessibleGlobe from "@/components/Globe/AccessibleGlobe";
import env from "@/env";
import { cameraStopped } from "@/state/reducers/globeReducer";

import { renderWithStore } from "../../support/renderWithStore";

const VIEWPORT = { lat: 30, lon: -90, zoom: 2, bearing: 0 };

/** Performs the action that a screen reader lists as `label`, and returns the state. */
const performAction = (label, viewportChanges) => {
    const { store } = renderWithStore(<AccessibleGlobe />, {
        actions: [cameraStopped({ ...VIEWPORT, ...viewportChanges })]
    });
    const globe = screen.getByLabelText("Globe with the satellite loop");
    const { name } = globe.props.accessibilityActions.find(
        (action) => action.label === label
    );
    fireEvent(globe, "accessibilityAction", { nativeEvent: { actionName: name } });
    return store.getState();
};

test.each([
    ["Zoom in", { lat: 30, lon: -90, zoom: 3 }],
    ["Zoom out", { lat: 30, lon: -90, zoom: 1 }],
    ["Move north", { lat: 52.5, lon: -90, zoom: 2 }],
    ["Move south", { lat: 7.5, lon: -90, zoom: 2 }],
    ["Move east", { lat: 30, lon: -67.5, zoom: 2 }],
    ["Move west", { lat: 30, lon: -112.5, zoom: 2 }]
])("%s moves the camera", (label, expectedCamera) => {
    expect(performAction(label).globe.cameraRequest).toMatchObject(expectedCamera);
});

test("Zoom in stops at the maximum zoom", () => {
    const { globe } = performAction("Zoom in", { zoom: env.MAX_ZOOM });

    expect(globe.cameraRequest.zoom).toBe(env.MAX_ZOOM);
});

test("Move north stops short of the pole", () => {
    expect(performAction("Move north", { lat: 75 }).globe.cameraRequest.lat).toBe(80);
});

test("a pin can be dropped without a long-press", () => {
    const { places } = performAction("Drop a pin at the center");

    expect(places.provisionalPin).toMatchObject({ lat: 30, lon: -90 });
});
