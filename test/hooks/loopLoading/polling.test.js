import { cameraStopped, layerSelected } from "@/state/reducers/globeReducer";
import { radarToggled, retryRequested } from "@/state/reducers/loopsReducer";
import { connectivityChanged } from "@/state/reducers/networkReducer";
import { settingsChanged } from "@/state/reducers/settingsReducer";
import { selectLoadedFrames, selectLoop } from "@/state/selectors/loopSelectors";
import { MINUTE_MS } from "@/utils/durations";

import { advanceTime, installFakeClock } from "../../support/fakeClock";
import { createDevice, launchLoops } from "../../support/launchLoops";

installFakeClock();

const countListings = (app, layer) =>
    app.feed.listings.filter((request) => request.layer === layer).length;

const failListings = (app) => {
    app.feed.overrideListing = () => Promise.reject(new Error("Timeout"));
};

test.each([
    ["meso1", 60],
    ["conus", 300],
    ["east_full", 600]
])("%s is polled every %i s", async (layer, intervalSeconds) => {
    const app = await launchLoops({ actions: [layerSelected({ layer })] });

    await advanceTime(3 * intervalSeconds * 1000);

    expect(countListings(app, layer)).toBe(4);
});

test("radar is polled every 120 s while it is on", async () => {
    const app = await launchLoops({ actions: [radarToggled()] });

    await advanceTime(6 * MINUTE_MS);

    expect(countListings(app, "radar")).toBe(4);
});

test("a layer that the user has left is not polled", async () => {
    const app = await launchLoops();
    await app.dispatch(layerSelected({ layer: "meso1" }));

    await advanceTime(10 * MINUTE_MS);

    expect(countListings(app, "conus")).toBe(1);
});

test("nothing is polled while the globe is hidden", async () => {
    const app = await launchLoops();
    const listingCount = app.feed.listings.length;

    app.setIsEnabled(false);
    await advanceTime(20 * MINUTE_MS);

    expect(app.feed.listings).toHaveLength(listingCount);
});

test("an overdue poll runs as soon as the globe is visible again", async () => {
    const app = await launchLoops();
    app.setIsEnabled(false);
    await advanceTime(6 * MINUTE_MS);

    app.setIsEnabled(true);
    await advanceTime(1);

    expect(countListings(app, "conus")).toBe(2);
});

test("a newer scan replaces the oldest frame", async () => {
    const app = await launchLoops();
    const initialTimes = app.getScanTimes();

    await advanceTime(5 * MINUTE_MS);

    expect(app.getScanTimes()).toEqual([
        ...initialTimes.slice(1),
        "2026-10-07T18:05:00.000Z"
    ]);
});

test("a longer loop length adds older frames", async () => {
    const app = await launchLoops();

    await app.dispatch(settingsChanged({ loopLength: 20 }));

    expect(app.getScanTimes()).toHaveLength(20);
});

test("the status becomes error at the third failed poll in a row", async () => {
    const app = await launchLoops();
    failListings(app);

    await advanceTime(10 * MINUTE_MS);
    expect(app.select(selectLoop).status).toBe("ready");

    await advanceTime(5 * MINUTE_MS);
    expect(app.select(selectLoop).status).toBe("error");
});

test("the next success moves the status from error to ready", async () => {
    const app = await launchLoops();
    failListings(app);
    await advanceTime(15 * MINUTE_MS);

    app.feed.overrideListing = () => undefined;
    await advanceTime(5 * MINUTE_MS);

    expect(app.select(selectLoop).status).toBe("ready");
});

test("an empty listing keeps the held frames", async () => {
    const app = await launchLoops();
    const initialTimes = app.getScanTimes();
    app.feed.overrideListing = () => [];

    await advanceTime(15 * MINUTE_MS);

    expect(app.getScanTimes()).toEqual(initialTimes);
});

test.each([
    ["a retry", retryRequested()],
    ["a restored connection", connectivityChanged(true)]
])("%s polls at once", async (name, action) => {
    const app = await launchLoops();

    await app.dispatch(action, 1);

    expect(countListings(app, "conus")).toBe(2);
});

test("a response for a layer that the user has left changes nothing", async () => {
    const device = createDevice();
    let resolveListing;
    device.feed.overrideListing = ({ layer }, frames) =>
        layer === "conus"
            ? new Promise((resolve) => (resolveListing = () => resolve(frames)))
            : undefined;
    const app = await launchLoops({ device });
    await app.dispatch(layerSelected({ layer: "meso1" }));
    const loopsBefore = app.select((state) => state.loops);

    resolveListing();
    await advanceTime(1000);

    expect(app.select((state) => state.loops)).toBe(loopsBefore);
});

test("the US layer moves to GOES-West when the camera stops west of -105°", async () => {
    const app = await launchLoops();

    await app.dispatch(cameraStopped({ lat: 38, lon: -120, zoom: 3, bearing: 0 }));

    expect(app.select(selectLoadedFrames).at(-1).satellite).toBe("west");
});
