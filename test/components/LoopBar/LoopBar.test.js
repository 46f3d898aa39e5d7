import { act, fireEvent, screen } from "@testing-library/react-native";
import moment from "moment";
import {
    fireGestureHandler,
    getByGestureTestId
} from "react-native-gesture-handler/jest-utils";

import LoopBar from "@/components/LoopBar/LoopBar";
import { cameraStopped, layerSelected } from "@/state/reducers/globeReducer";
import { radarToggled } from "@/state/reducers/loopsReducer";
import { settingsChanged } from "@/state/reducers/settingsReducer";
import { scrubToFraction } from "@/state/thunks/playbackThunks";
import { colors } from "@/theme";
import { MINUTE_MS } from "@/utils/durations";

import { waitForAbort } from "../../support/createStubFeed";
import { advanceTime, installFakeClock } from "../../support/fakeClock";
import { createDevice, launchLoops } from "../../support/launchLoops";
import { pressButton } from "../../support/pressButton";

installFakeClock();

const launchLoopBar = (options) =>
    launchLoops({ element: <LoopBar onShare={() => {}} />, ...options });

const createDeviceWithFeed = (feedChanges) => {
    const device = createDevice();
    Object.assign(device.feed, feedChanges);
    return device;
};

const getScrubber = () => screen.getByRole("adjustable", { name: "Loop frame" });

test("the clock shows the frame's local time and UTC", async () => {
    await launchLoopBar();

    expect(
        screen.getByText(moment("2026-10-07T18:00:00Z").format("h:mm"))
    ).toBeOnTheScreen();
    expect(screen.getByText(/18:00 UTC$/)).toBeOnTheScreen();
});

test("a current loop shows its age without a warning", async () => {
    await launchLoopBar({ device: createDeviceWithFeed({ latencyMs: 5 * MINUTE_MS }) });

    expect(screen.getByText("5 min ago")).toHaveStyle({ color: colors.overlayText });
});

test("a stale loop says Delayed in amber", async () => {
    await launchLoopBar({ device: createDeviceWithFeed({ latencyMs: 35 * MINUTE_MS }) });

    expect(screen.getByText("Delayed · 35 min ago")).toHaveStyle({
        color: colors.caution
    });
});

test("Share is disabled with one frame", async () => {
    const overrideListing = (request, frames) => frames.slice(-1);

    await launchLoopBar({ device: createDeviceWithFeed({ overrideListing }) });

    expect(screen.getByRole("button", { name: "Share" })).toBeDisabled();
});

test("Share is enabled with two frames", async () => {
    const overrideListing = (request, frames) => frames.slice(-2);

    await launchLoopBar({ device: createDeviceWithFeed({ overrideListing }) });

    expect(screen.getByRole("button", { name: "Share" })).toBeEnabled();
});

test("Pause becomes Play when it is pressed", async () => {
    await launchLoopBar();

    pressButton("Pause");

    expect(screen.getByRole("button", { name: "Play" })).toBeOnTheScreen();
});

test("a touch on the scrubber shows the frame under it", async () => {
    await launchLoopBar();
    fireEvent(getScrubber(), "layout", { nativeEvent: { layout: { width: 240 } } });
    await act(async () => jest.runAllTicks());

    act(() => fireGestureHandler(getByGestureTestId("scrubber"), [{ x: 50 }]));

    expect(getScrubber()).toHaveAccessibilityValue({ text: /^Frame 3 of 12/ });
});

test("a screen reader adjusts the scrubber by one frame", async () => {
    await launchLoopBar();

    fireEvent(getScrubber(), "accessibilityAction", {
        nativeEvent: { actionName: "decrement" }
    });

    expect(getScrubber()).toHaveAccessibilityValue({ text: /^Frame 11 of 12/ });
});

test("the source label chooses the satellite", async () => {
    await launchLoopBar();

    pressButton("GOES-East · US");
    fireEvent.press(screen.getByRole("radio", { name: /^West/ }));

    expect(screen.getByRole("button", { name: "GOES-West · US" })).toBeOnTheScreen();
});

test("a mesoscale layer says where its sector is", async () => {
    const getSectorCenter = () => ({ x: -0.04088, y: 0.11088 });

    await launchLoopBar({
        device: createDeviceWithFeed({ getSectorCenter }),
        actions: [layerSelected({ layer: "meso1" })]
    });

    expect(screen.getByText("near Des Moines")).toBeOnTheScreen();
});

test("the radar scan's time is named", async () => {
    await launchLoopBar({ actions: [radarToggled()] });

    const localTime = moment("2026-10-07T18:00:00Z").format("h:mm A");
    expect(screen.getByText(new RegExp(`^Radar ${localTime}`))).toBeOnTheScreen();
});

test("a frame without a radar scan says so", async () => {
    const app = await launchLoopBar({
        actions: [
            radarToggled(),
            layerSelected({ layer: "east_full" }),
            settingsChanged({ loopLength: 24 })
        ]
    });

    await app.dispatch(scrubToFraction(0));

    expect(screen.getByText("No radar for this frame")).toBeOnTheScreen();
});

test("radar reads as loading while its image covers only part of the view", async () => {
    const zoomTo = (zoom) => cameraStopped({ lat: 38, lon: -98, zoom, bearing: 0 });
    const app = await launchLoopBar({ actions: [radarToggled(), zoomTo(8)] });
    app.feed.overrideDownload = (url, signal) => waitForAbort(signal);

    await app.dispatch(zoomTo(3), 1000);

    expect(screen.getByText("Loading radar…")).toBeOnTheScreen();
});

test("radar is marked as delayed on its own, over 6 min after its newest scan", async () => {
    const app = await launchLoopBar({ actions: [radarToggled()] });
    app.feed.overrideListing = ({ layer }, frames) =>
        layer === "radar"
            ? frames.filter(({ scanTime }) => scanTime < "2026-10-07T18:01")
            : undefined;

    await advanceTime(7 * MINUTE_MS);

    expect(screen.getByText(/^Radar .* · delayed$/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Delayed/)).toBeNull();
});

test("the radar's region is named while another region is in view", async () => {
    const puertoRicoAndFlorida = { lat: 18, lon: -70, zoom: 3, bearing: 0 };

    await launchLoopBar({
        actions: [radarToggled(), cameraStopped(puertoRicoAndFlorida)]
    });

    expect(screen.getByText(/^Radar .* · Caribbean only$/)).toBeOnTheScreen();
});
