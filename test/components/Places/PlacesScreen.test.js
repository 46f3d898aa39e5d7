import { act, fireEvent, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import PlacesScreen from "@/components/Places/PlacesScreen";
import { permissionRead } from "@/state/reducers/locationReducer";
import { connectivityChanged } from "@/state/reducers/networkReducer";
import { placesRestored, selectPlaces } from "@/state/reducers/placesReducer";

import { createFakeLocationService } from "../../../dev/standIns/createFakeLocationService";
import { createFakeWeatherService } from "../../support/createFakeWeatherService";
import { LYON, createNumberedPlaces, createPlaces } from "../../support/createPlaces";
import { renderWithStore } from "../../support/renderWithStore";

const mockNavigate = jest.fn();

jest.mock("expo-router", () => ({
    useRouter: () => ({ navigate: mockNavigate }),
    useIsFocused: () => true
}));

// Metro resolves this entry point. Jest's has gesture callbacks that are not worklets.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
    jest.requireActual("react-native-gesture-handler/src/components/ReanimatedSwipeable")
);

const CURRENT = { tempC: 25.6, text: "Partly cloudy", icon: "partly-cloudy-day" };

let store;
let weatherService;

const renderPlaces = ({ places = [], permission = "denied", weatherOptions } = {}) => {
    weatherService = createFakeWeatherService({
        overrides: { current: CURRENT },
        ...weatherOptions
    });
    ({ store } = renderWithStore(<PlacesScreen />, {
        services: {
            weatherService,
            locationService: createFakeLocationService({ permission })
        },
        actions: [placesRestored(places), permissionRead({ permission })]
    }));
};

// Jest has no layout, so the list never reports its visible rows by itself.
const showRows = (places) =>
    act(async () =>
        fireEvent(screen.getByTestId("place-list"), "viewableItemsChanged", {
            viewableItems: places.map((item) => ({ item }))
        })
    );

const renderVisiblePlaces = async (places, options) => {
    renderPlaces({ places, ...options });
    await showRows(places);
};

const getRow = (name) => screen.getByRole("button", { name: new RegExp(`^${name},`) });
const getNames = () => selectPlaces(store.getState()).map(({ name }) => name);
const getMessage = () => store.getState().notices.current?.message;
const pullToRefresh = () =>
    act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
const performAction = (name, actionName) =>
    fireEvent(getRow(name), "accessibilityAction", { nativeEvent: { actionName } });

beforeEach(() => jest.useFakeTimers({ now: new Date("2026-06-05T20:07:00Z") }));
afterEach(() => jest.useRealTimers());

test("the empty state has the specified text", () => {
    renderPlaces();

    expect(
        screen.getByText("No places yet — long-press the globe or add your location")
    ).toBeOnTheScreen();
});

describe("Add my location", () => {
    test.each(["undetermined", "denied"])("is hidden while %s", (permission) => {
        renderPlaces({ permission });

        expect(screen.queryByText("Add my location")).toBeNull();
    });

    test.each([0, 2])("adds the device Place to a list of %i", async (placeCount) => {
        renderPlaces({ permission: "granted", places: createNumberedPlaces(placeCount) });

        await act(() => fireEvent.press(screen.getByText("Add my location")));

        expect(getRow("My location")).toBeOnTheScreen();
    });

    test("is hidden when a device Place exists", () => {
        renderPlaces({
            permission: "granted",
            places: createPlaces([{ source: "device" }])
        });

        expect(screen.queryByText("Add my location")).toBeNull();
    });
});

describe("rows", () => {
    test("the header counts them", () => {
        renderPlaces({ places: createNumberedPlaces(4) });

        expect(screen.getByText("4 of 50")).toBeOnTheScreen();
    });

    test("a row shows the local time, the condition and the temperature", async () => {
        await renderVisiblePlaces(createPlaces(["Farm"]));

        expect(getRow("Farm")).toHaveTextContent("Farm3:07 PM · Partly cloudy78°");
    });

    test("a row has one sentence for a screen reader", async () => {
        await renderVisiblePlaces(createPlaces(["Farm"]));

        expect(getRow("Farm")).toHaveAccessibleName(
            "Farm, 78°, Partly cloudy, local time 3:07 PM"
        );
    });

    test("a loading row shows a skeleton", async () => {
        await renderVisiblePlaces(createPlaces(["Farm"]), {
            weatherOptions: { isPaused: true }
        });

        expect(screen.getByTestId("temperature-skeleton")).toBeOnTheScreen();
    });

    test("a row outside coverage says so", async () => {
        await renderVisiblePlaces(createPlaces([LYON]));

        expect(
            screen.getByText("10:07 PM · Forecast not available here")
        ).toBeOnTheScreen();
    });

    test("a row with nothing saved reports a failure", async () => {
        await renderVisiblePlaces(createPlaces(["Farm"]), {
            weatherOptions: { isFailing: true }
        });

        expect(screen.getByText(/Couldn’t load the weather/)).toBeOnTheScreen();
    });

    test("an offline row names the time of its saved weather", async () => {
        await renderVisiblePlaces(createPlaces(["Farm"]));

        act(() => store.dispatch(connectivityChanged(false)));

        expect(screen.getByText("Last updated 3:07 PM")).toBeOnTheScreen();
    });

    test("a press opens the Place's route", () => {
        renderPlaces({ places: createPlaces(["Farm"]) });

        fireEvent.press(getRow("Farm"));

        expect(mockNavigate).toHaveBeenCalledWith({
            pathname: "/place/[id]",
            params: { id: "place-0" }
        });
    });

    test("only visible rows request weather", async () => {
        const places = createNumberedPlaces(50);
        renderPlaces({ places });

        await showRows(places.slice(4, 6));

        expect(weatherService.requests.map(({ lon }) => lon)).toEqual([-94, -93]);
    });
});

describe("pull to refresh", () => {
    beforeEach(() => renderVisiblePlaces(createPlaces(["Farm"])));

    test("reloads weather that has not expired", async () => {
        weatherService.setOverrides({ current: { ...CURRENT, tempC: 0 } });

        await pullToRefresh();

        expect(screen.getByText("32°")).toBeOnTheScreen();
    });

    test("reports a failure", async () => {
        weatherService.setFailing(true);

        await pullToRefresh();

        expect(getMessage()).toMatch("Couldn’t update");
    });

    test("reports that the device is offline", async () => {
        act(() => store.dispatch(connectivityChanged(false)));

        await pullToRefresh();

        expect(getMessage()).toMatch("You’re offline");
    });
});

describe("accessibility actions", () => {
    beforeEach(() => renderPlaces({ places: createPlaces(["A", "B", "C"]) }));

    test.each([
        ["moveUp", ["B", "A", "C"]],
        ["moveDown", ["A", "C", "B"]],
        ["delete", ["A", "C"]]
    ])("%s on the middle row gives %j", (actionName, expectedNames) => {
        performAction("B", actionName);

        expect(getNames()).toEqual(expectedNames);
    });

    test.each([
        ["A", ["Move down", "Delete"]],
        ["C", ["Move up", "Delete"]]
    ])("row %s offers %j", (name, expectedLabels) => {
        const labels = getRow(name).props.accessibilityActions.map(({ label }) => label);

        expect(labels).toEqual(expectedLabels);
    });
});
