import Slider from "@react-native-community/slider";
import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";

import SettingsScreen from "@/components/Settings/SettingsScreen";
import { CREDIT_SECTIONS } from "@/components/Settings/credits";
import { permissionRead } from "@/state/reducers/locationReducer";
import { settingsChanged } from "@/state/reducers/settingsReducer";

import { createFakeLocationService } from "../../../dev/standIns/createFakeLocationService";
import { renderWithStore } from "../../support/renderWithStore";

jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn() }));
jest.mock("expo-constants", () => ({ expoConfig: { version: "3.2.1" } }));

const renderSettings = (actions) => {
    const { store, services } = renderWithStore(<SettingsScreen />, {
        actions,
        services: { locationService: createFakeLocationService() }
    });
    return { store, services, getSettings: () => store.getState().settings };
};

const pressControl = (role, name) => userEvent.press(screen.getByRole(role, { name }));

beforeEach(() => jest.useFakeTimers());

test.each([
    ["Celsius", { tempUnit: "C", windUnit: "mph" }],
    ["Kilometers per hour", { tempUnit: "F", windUnit: "kmh" }]
])("%s changes only its own unit", async (name, expectedUnits) => {
    const { getSettings } = renderSettings();

    await pressControl("radio", name);

    expect(getSettings()).toMatchObject(expectedUnits);
});

describe("default layer", () => {
    test("the sheet marks the current layer", async () => {
        renderSettings([settingsChanged({ defaultLayer: "meso2" })]);

        await pressControl("button", /Default layer/);

        expect(screen.getByRole("radio", { name: /Mesoscale 2/ })).toBeChecked();
    });

    test("a choice is stored", async () => {
        const { getSettings } = renderSettings();
        await pressControl("button", /Default layer/);

        await pressControl("radio", /Satellite West/);

        expect(getSettings().defaultLayer).toBe("west_full");
    });
});

describe("sliders", () => {
    const getRow = (name) => screen.getByRole("adjustable", { name });

    const dragLoopLength = (value) => {
        const slider = getRow("Loop length").findByType(Slider);
        fireEvent(slider, "slidingStart", 12);
        fireEvent(slider, "valueChange", value);
        return slider;
    };

    const adjustRow = (name, actionName) =>
        fireEvent(getRow(name), "accessibilityAction", { nativeEvent: { actionName } });

    test("a drag shows its value without applying it", () => {
        const { getSettings } = renderSettings();

        dragLoopLength(20);

        expect(screen.getByText("20 frames", { hidden: true })).toBeOnTheScreen();
        expect(getSettings().loopLength).toBe(12);
    });

    test("the end of a drag applies its value", () => {
        const { getSettings } = renderSettings();

        fireEvent(dragLoopLength(20), "slidingComplete", 20);

        expect(getSettings().loopLength).toBe(20);
    });

    test("a screen reader adjusts a value by one step", () => {
        renderSettings();

        adjustRow("Radar opacity", "decrement");

        expect(getRow("Radar opacity")).toHaveAccessibilityValue({
            now: 65,
            text: "65%"
        });
    });

    test.each([
        ["increment", 24],
        ["decrement", 6]
    ])("%s stops at %i frames", (actionName, loopLength) => {
        const { getSettings } = renderSettings([settingsChanged({ loopLength })]);

        adjustRow("Loop length", actionName);

        expect(getSettings().loopLength).toBe(loopLength);
    });
});

describe("location", () => {
    test("prompts when it has not been asked for", async () => {
        renderSettings();

        await pressControl("button", /Not asked yet/);

        expect(screen.getByText("Allowed")).toBeOnTheScreen();
    });

    test.each([
        ["granted", /Allowed/],
        ["denied", /Not allowed/]
    ])("opens the system settings when it is %s", async (permission, name) => {
        const { services } = renderSettings([
            permissionRead({ permission, canAskAgain: false })
        ]);

        await pressControl("button", name);

        expect(services.systemSettings.open).toHaveBeenCalledTimes(1);
    });
});

describe("about", () => {
    test("each credit opens its page", async () => {
        renderSettings();
        await pressControl("button", "Data credits");

        for (const { name, url } of CREDIT_SECTIONS.flatMap(({ credits }) => credits)) {
            fireEvent.press(screen.getByText(name));

            expect(openBrowserAsync).toHaveBeenLastCalledWith(url, expect.anything());
        }
    });

    test("a credit that cannot be opened shows its address", async () => {
        const { store } = renderSettings();
        openBrowserAsync.mockRejectedValueOnce(new Error("No browser is installed"));
        await pressControl("button", "Data credits");

        await pressControl("link", /GeoNames/);

        expect(JSON.stringify(store.getState().notices)).toContain("www.geonames.org");
    });

    test("shows the disclaimer", async () => {
        renderSettings();

        await pressControl("button", "Disclaimer");

        expect(screen.getByText(/follow your local authorities/)).toBeOnTheScreen();
    });

    test("shows the app's version", () => {
        renderSettings();

        expect(screen.getByText("3.2.1")).toBeOnTheScreen();
    });
});
