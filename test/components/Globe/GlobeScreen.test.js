import { screen } from "@testing-library/react-native";
import { useIsFocused } from "expo-router";

import KeepAwake from "@/components/Common/KeepAwake";
import GlobeScreen from "@/components/Globe/GlobeScreen";

import { installFakeClock } from "../../support/fakeClock";
import { createDevice, launchLoops } from "../../support/launchLoops";
import { pressButton } from "../../support/pressButton";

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
