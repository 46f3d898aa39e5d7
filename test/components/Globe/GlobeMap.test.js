import { act, fireEvent, screen } from "@testing-library/react-native";
import { useImperativeHandle } from "react";
import { View } from "react-native";

import GlobeMap from "@/components/Globe/GlobeMap";
import {
    DEFAULT_VIEWPORT,
    cameraRequested,
    cameraStopped
} from "@/state/reducers/globeReducer";

import { renderWithStore } from "../../support/renderWithStore";

jest.mock("expo-router", () => ({ useIsFocused: () => true }));

const BASE_MAP = { tilesUrl: "pmtiles://file:///tiles", glyphsUrl: "file:///glyphs" };
const MOVING_CAMERA = { center: [-80, 30], zoom: 4, bearing: 10 };

const emitMapEvent = (name, nativeEvent) =>
    fireEvent(screen.getByTestId("map"), name, { nativeEvent });

const renderMap = ({ actions } = {}) => {
    const camera = { jumpTo: jest.fn(), flyTo: jest.fn() };
    const Camera = ({ ref }) => {
        useImperativeHandle(ref, () => camera);
        return null;
    };
    const mapLibre = {
        Map: (props) => <View testID="map" {...props} />,
        Camera,
        GeoJSONSource: () => null,
        Layer: () => null
    };
    const result = renderWithStore(<GlobeMap baseMap={BASE_MAP} isVisible />, {
        services: { mapLibre },
        actions
    });
    emitMapEvent("didFinishLoadingStyle");
    camera.jumpTo.mockClear();
    return { ...result, camera };
};

const startTouch = (touchCount) =>
    emitMapEvent("touchStart", { touches: Array(touchCount).fill({}) });

const getJumpZooms = (camera) => camera.jumpTo.mock.calls.map(([{ zoom }]) => zoom);

test("a touch that stops a flight without onRegionDidChange stores the camera", () => {
    const { store } = renderMap({ actions: [cameraRequested({ lat: 25, lon: -70 })] });
    emitMapEvent("regionIsChanging", MOVING_CAMERA);

    startTouch(1);

    expect(store.getState().globe).toMatchObject({
        viewport: { lon: -80, lat: 30, zoom: 4, bearing: 10 },
        isCameraFlying: false
    });
});

test("a second finger during a drag stores no camera", () => {
    const { store } = renderMap();
    emitMapEvent("regionIsChanging", MOVING_CAMERA);

    startTouch(2);

    expect(store.getState().globe.viewport).toEqual(DEFAULT_VIEWPORT);
});

test("a touch after onRegionDidChange keeps the final camera", () => {
    const { store } = renderMap();
    emitMapEvent("regionIsChanging", MOVING_CAMERA);
    emitMapEvent("regionDidChange", { ...MOVING_CAMERA, zoom: 5 });

    startTouch(1);

    expect(store.getState().globe.viewport.zoom).toBe(5);
});

test("moving east across the antimeridian requests a longitude within ±180", () => {
    const { camera } = renderMap({
        actions: [cameraStopped({ lat: 0, lon: 170, zoom: 1, bearing: 0 })]
    });

    emitMapEvent("accessibilityAction", { actionName: "east" });

    expect(camera.flyTo.mock.lastCall[0].center).toEqual([-145, 0]);
});

test("a return to the globe moves the camera away from the viewport and back", () => {
    const { camera, rerender } = renderMap();
    rerender(<GlobeMap baseMap={BASE_MAP} isVisible={false} />);

    rerender(<GlobeMap baseMap={BASE_MAP} isVisible />);

    const [firstZoom, lastZoom] = getJumpZooms(camera);
    expect(firstZoom).not.toBe(DEFAULT_VIEWPORT.zoom);
    expect(lastZoom).toBe(DEFAULT_VIEWPORT.zoom);
});

test("a request for the current camera still moves it, so that the map sends events", () => {
    const { store, camera } = renderMap();

    act(() => store.dispatch(cameraRequested(DEFAULT_VIEWPORT)));

    expect(new Set(getJumpZooms(camera)).size).toBe(2);
});
