import { act, fireEvent, screen } from "@testing-library/react-native";

import PinLayers from "@/components/Pins/PinLayers";
import { mapResized } from "@/state/reducers/globeReducer";
import { permissionRead, positionRead } from "@/state/reducers/locationReducer";
import { loopActivated, pollFailed } from "@/state/reducers/loopsReducer";
import { placesRestored } from "@/state/reducers/placesReducer";
import { settingsChanged } from "@/state/reducers/settingsReducer";
import { requestPin } from "@/state/thunks/placeThunks";

import { createFakeWeatherService } from "../../support/createFakeWeatherService";
import { KANSAS, createNumberedPlaces, createPlaces } from "../../support/createPlaces";
import { renderWithStore } from "../../support/renderWithStore";

jest.mock("expo-router", () => ({ useIsFocused: () => true }));

const LOOP_KEY = "conus:east";

// Host components: the tests read the props that the map would receive.
const mapLibre = { GeoJSONSource: "GeoJSONSource", Layer: "Layer" };

let store;
let weatherService;

const renderPins = (places, actions = []) => {
    weatherService = createFakeWeatherService({
        overrides: { current: { tempC: 25.6 } }
    });
    ({ store } = renderWithStore(<PinLayers />, {
        services: { mapLibre, weatherService },
        actions: [
            placesRestored(places),
            mapResized({ width: 390, height: 844, pixelRatio: 3 }),
            loopActivated({ key: LOOP_KEY, loopLength: 12 }),
            ...actions
        ]
    }));
};

const dispatchAction = (action) => act(async () => void store.dispatch(action));
const settleLoop = () =>
    dispatchAction(pollFailed({ key: LOOP_KEY, polledAt: "2026-06-05T20:00:00.000Z" }));
const getSource = (id) => screen.UNSAFE_getByProps({ id });
const getFeatures = (id) => getSource(id).props.data.features;
const getLabels = () => getFeatures("pins").map(({ properties }) => properties.label);

describe("labels", () => {
    test.each([
        ["Farm", "Farm 78°"],
        ["{name}", "{name} 78°"],
        ["東京", "78°"],
        ["Farm 🌽", "78°"]
    ])("the name %s gives %s", async (name, expectedLabel) => {
        renderPins(createPlaces([name]));

        await settleLoop();

        expect(getLabels()).toEqual([expectedLabel]);
    });

    test("a pin without weather shows only its name", () => {
        renderPins(createPlaces(["Farm"]));

        expect(getLabels()).toEqual(["Farm"]);
    });

    test("the temperature follows the unit setting", async () => {
        renderPins(createPlaces(["Farm"]), [settingsChanged({ tempUnit: "C" })]);

        await settleLoop();

        expect(getLabels()).toEqual(["Farm 26°"]);
    });
});

describe("weather requests", () => {
    test("none starts while the satellite loop is starting", () => {
        renderPins(createNumberedPlaces(50));

        expect(weatherService.requests).toEqual([]);
    });

    test("one is in flight at a time", async () => {
        renderPins(createNumberedPlaces(50));
        weatherService.pause();

        await settleLoop();

        expect(weatherService.requests).toHaveLength(1);
    });

    test("none is made for a pin behind the globe", async () => {
        renderPins(createPlaces([{ lat: 13.5, lon: 144.8 }, KANSAS]));

        await settleLoop();

        expect(weatherService.requests).toMatchObject([KANSAS]);
    });
});

test("a press on overlapping pins opens the card of the nearest", () => {
    renderPins(createPlaces(["A", "B", "C"]));

    fireEvent(getSource("pins"), "press", {
        stopPropagation: () => {},
        nativeEvent: { features: getFeatures("pins"), lngLat: [-97.2, 38.5] }
    });

    expect(store.getState().places.openCardId).toBe("place-1");
});

test("the provisional pin is drawn at the long-press", () => {
    renderPins([], [requestPin(KANSAS)]);

    expect(getFeatures("provisional-pin")[0].geometry.coordinates).toEqual([-98, 38.5]);
});

test("the location dot disappears when location is revoked", async () => {
    renderPins([], [permissionRead({ permission: "granted" }), positionRead(KANSAS)]);
    expect(getFeatures("location")).toHaveLength(1);

    await dispatchAction(permissionRead({ permission: "denied" }));

    expect(getFeatures("location")).toEqual([]);
});
