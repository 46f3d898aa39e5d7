import { screen } from "@testing-library/react-native";
import { useIsFocused } from "expo-router";

import KeepAwake from "@/components/Common/KeepAwake";
import GlobeScreen from "@/components/Globe/GlobeScreen";
import { MINUTE_MS } from "@/utils/durations";

import { advanceTime, installFakeClock } from "../../support/fakeClock";
import { createDevice, launchLoops } from "../../support/launchLoops";
import { pressButton } from "../../support/pressButton";
import { setAppState } from "../../support/setAppState";

jest.mock("expo-router", () => ({ useIsFocused: jest.fn() }));
// The base map never finishes installing, so the screen needs no native map.
jest.mock("@/services/baseMap/installBaseMap", () => ({
    installBaseMap: () => new Promise(() => {})
}));

installFakeClock();
beforeEach(() => useIsFocused.mockReturnValue(true));

const launchGlobe = (device) => launchLoops({ element: <GlobeScreen />, device });

const isScreenKeptAwake = () => screen.UNSAFE_queryAllByType(KeepAwake).length > 0;

test("the screen stays on while the loop plays", async () => {
    await launchGlobe();

    expect(isScreenKeptAwake()).toBe(true);
});

test("the screen may lock once the loop is paused", async () => {
    await launchGlobe();

    pressButton("Pause");

    expect(isScreenKeptAwake()).toBe(false);
});

test("the screen may lock while there is no loop", async () => {
    const device = createDevice();
    device.feed.overrideListing = () => Promise.reject(new Error("Status 500"));

    await launchGlobe(device);

    expect(isScreenKeptAwake()).toBe(false);
});

test("the screen may lock on another tab", async () => {
    useIsFocused.mockReturnValue(false);

    await launchGlobe();

    expect(isScreenKeptAwake()).toBe(false);
});

describe("polling", () => {
    const countPollsInTenMinutes = async (appState) => {
        const app = await launchGlobe();
        // This stops the harness's own loader, and leaves the screen's.
        app.setIsEnabled(false);
        await setAppState(appState);
        const initialCount = app.feed.listings.length;

        await advanceTime(10 * MINUTE_MS);

        return app.feed.listings
            .slice(initialCount)
            .filter(({ layer }) => layer === "conus").length;
    };

    afterEach(() => setAppState("active"));

    test("continues in the foreground", async () => {
        expect(await countPollsInTenMinutes("active")).toBe(2);
    });

    test("stops in the background", async () => {
        expect(await countPollsInTenMinutes("background")).toBe(0);
    });
});

test("the controls are hidden behind the Export sheet", async () => {
    await launchGlobe();

    pressButton("Share");
    await advanceTime(0);

    expect(screen.queryByRole("switch", { name: "Radar" })).toBeNull();
});
