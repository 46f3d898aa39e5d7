import { screen } from "@testing-library/react-native";

import Banners from "@/components/Globe/Banners";
import {
    cameraStopped,
    layerFlightSkipped,
    layerSelected
} from "@/state/reducers/globeReducer";
import { radarToggled } from "@/state/reducers/loopsReducer";
import { connectivityChanged } from "@/state/reducers/networkReducer";
import { settingsChanged } from "@/state/reducers/settingsReducer";
import { selectRadarBanner } from "@/state/selectors/bannerSelectors";
import { waitForDelay } from "@/utils/abort";
import { MINUTE_MS } from "@/utils/durations";

import { advanceTime, installFakeClock } from "../../support/fakeClock";
import { createDevice, launchLoops } from "../../support/launchLoops";
import { pressButton } from "../../support/pressButton";

installFakeClock();

const launchBanners = (actions, device) =>
    launchLoops({ element: <Banners />, actions, device });

const createFailingDevice = (failingLayer) => {
    const device = createDevice();
    device.feed.overrideListing = ({ layer }) =>
        layer === failingLayer ? Promise.reject(new Error("Status 500")) : undefined;
    return device;
};

const stopAt = (lat, lon) => cameraStopped({ lat, lon, zoom: 5, bearing: 0 });

test("a healthy loop has no banner", async () => {
    await launchBanners([radarToggled()]);

    expect(screen.queryByRole("alert")).toBeNull();
});

test("offline with a loop says that the saved loop is shown", async () => {
    await launchBanners([connectivityChanged(false)]);

    expect(screen.getByRole("alert")).toHaveTextContent(
        "You’re offline. Showing the saved loop."
    );
});

test("offline with nothing saved says how to load the loop", async () => {
    await launchBanners([connectivityChanged(false)], createFailingDevice("conus"));

    expect(screen.getByRole("alert")).toHaveTextContent(/Reconnect to load this loop/);
});

test("Try again recovers from a failed first load", async () => {
    const app = await launchBanners([], createFailingDevice("conus"));
    app.feed.overrideListing = () => undefined;

    pressButton("Try again");
    await advanceTime(5000);

    expect(screen.queryByRole("alert")).toBeNull();
});

test("three failed polls are reported while the held loop plays", async () => {
    const app = await launchBanners();
    app.feed.overrideListing = () => Promise.reject(new Error("Status 500"));

    await advanceTime(15 * MINUTE_MS);

    expect(screen.getByRole("alert")).toHaveTextContent("Couldn’t get new images.");
});

test("an unavailable sector is named", async () => {
    await launchBanners(
        [layerSelected({ layer: "meso2" })],
        createFailingDevice("meso2")
    );

    expect(screen.getByRole("alert")).toHaveTextContent(
        "Mesoscale 2 isn’t available right now."
    );
});

test("a radar failure is not presented as no rain", async () => {
    await launchBanners([radarToggled()], createFailingDevice("radar"));

    expect(screen.getByRole("alert")).toHaveTextContent(
        "Radar didn’t load. Rain may be missing."
    );
});

test("frames that are older than the radar's history are no radar failure", async () => {
    await launchBanners([
        radarToggled(),
        layerSelected({ layer: "east_full" }),
        settingsChanged({ loopLength: 24 })
    ]);

    expect(screen.queryByRole("alert")).toBeNull();
});

test("a relaunch with saved radar and a slow listing shows no radar failure", async () => {
    const app = await launchBanners([radarToggled(), stopAt(38, -98)]);
    app.unmount();
    app.feed.overrideListing = ({ layer }, frames) =>
        layer === "radar" ? waitForDelay(500).then(() => frames) : undefined;

    const { states } = await launchBanners([], app.device);

    expect(states.map(selectRadarBanner).filter(Boolean)).toEqual([]);
});

describe("when radar cannot be downloaded for a new view", () => {
    const failDownloadsAndZoom = async (zoom) => {
        const app = await launchBanners([radarToggled(), stopAt(38, -98)]);
        app.fileSystem.setIsDiskFull(true);
        await app.dispatch(cameraStopped({ lat: 38, lon: -98, zoom, bearing: 0 }));
    };

    test("a wider view says that rain may be missing", async () => {
        await failDownloadsAndZoom(3);

        expect(screen.getByRole("alert")).toHaveTextContent(/Rain may be missing/);
    });

    test("a closer view has no banner, because the held images cover it", async () => {
        await failDownloadsAndZoom(8);

        expect(screen.queryByRole("alert")).toBeNull();
    });
});

test("the pin hint gives way to a mesoscale sector", async () => {
    await launchBanners([layerSelected({ layer: "meso1" }), layerFlightSkipped()]);

    expect(screen.queryByText(/^Long-press/)).toBeNull();
});

test("a view over Anchorage offers the West full disk in one tap", async () => {
    const app = await launchBanners([stopAt(61.2, -149.9)]);

    pressButton("Show full disk");

    expect(app.select((state) => state.globe.layer)).toBe("west_full");
});

test("a view just east of West's US sector offers GOES-East in one tap", async () => {
    const app = await launchBanners([stopAt(32, -106)]);

    pressButton("Use GOES-East");

    expect(app.select((state) => state.globe)).toMatchObject({
        layer: "conus",
        satellite: "east"
    });
});

test("a view that neither satellite sees offers the way back", async () => {
    await launchBanners([stopAt(20, 80)]);

    expect(screen.getByRole("button", { name: "Go to the US" })).toBeOnTheScreen();
});

test("a sector that is off screen offers a flight to it", async () => {
    await launchBanners([
        layerSelected({ layer: "meso1" }),
        layerFlightSkipped(),
        stopAt(0, -60)
    ]);

    expect(screen.getByRole("button", { name: "Go there" })).toBeOnTheScreen();
});
