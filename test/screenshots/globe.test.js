import { MINUTE_MS } from "../../src/utils/durations";
import { getLoadedFrames, getLoop } from "../acceptance/support/loops";
import { KANSAS, createNumberedPlaces, createPlaces } from "../support/createPlaces";
import {
    GULF_CAMERA,
    moveCamera,
    turnRadarOn,
    waitForImagery
} from "./support/globeSteps";
import { DEVICE_NAMES, openDevice } from "./support/openDevice";

// Runs in the page. Reprojections after the first `maxCallCount` stay pending.
const limitReprojections = (maxCallCount) => {
    const { frameRenderer } = window.skyspool.services;
    const { reprojectFrame } = frameRenderer;
    let callCount = 0;
    frameRenderer.reprojectFrame = (request) =>
        callCount++ < maxCallCount ? reprojectFrame(request) : new Promise(() => {});
};

test.each(DEVICE_NAMES)("loop on %s", async (deviceName) => {
    const app = await openDevice(deviceName);
    await waitForImagery(app);
    await app.capture("globe-paused");

    // Playback holds still in the background, which leaves the CPU to the screenshot.
    await app.setIsForeground(false);
    await app.tapControl("button", "Play");
    await app.capture("globe-playing");
    await app.tapControl("button", "Pause");
    await app.setIsForeground(true);

    await app.tapControl("radio", "Mesoscale 2");
    await turnRadarOn(app);
    await waitForImagery(app, "meso2");
    await app.capture("globe-mesoscale-radar");

    await app.callService("networkMonitor", "setIsOnline", false);
    await app.callService("imageryService", "setFailure", "meso2", true);
    await app.callService("imageryService", "setFailure", "radar", true);
    await app.page.clock.fastForward(48 * MINUTE_MS);
    await app.capture("globe-offline-stale");

    await moveCamera(app, { lat: 12, lon: -100, zoom: 5, bearing: 40 });
    await app.capture("globe-offline-out-of-view-rotated");

    await app.tapControl("button", /^GOES-East/);
    await app.capture("globe-satellite-sheet");
});

test.each(DEVICE_NAMES)("pins on %s", async (deviceName) => {
    const app = await openDevice(deviceName, {
        storedData: { places: createPlaces([{ name: "Cabin", lat: 44, lon: -110 }]) },
        options: { locationService: { permission: "denied" } }
    });
    await waitForImagery(app);
    await app.touch.longPress(await app.projectLocation(KANSAS));
    await app.page.getByRole("textbox", { name: "Name" }).fill("Farm");
    await app.captureAboveKeyboard("globe-name-sheet");

    await app.tapControl("button", "Save");
    await app.capture("globe-pins");

    await app.touch.tap(await app.projectLocation(KANSAS));
    await app.page.getByTestId("rain-line").waitFor();
    await app.capture("card-sheet");
    await app.tapControl("button", "Close card");

    await app.tapControl("button", "Center on my location");
    await app.capture("globe-location-denied");
    await app.tapControl("button", "Not now");

    await app.dispatch({
        type: "places/placesRestored",
        payload: createNumberedPlaces(50)
    });
    await app.page.getByRole("dialog").waitFor({ state: "detached" });
    // The toast would expire while the page is busy with 50 forecasts.
    await app.capture("globe-many-pins");

    await app.touch.longPress(await app.projectLocation({ lat: 30, lon: -108 }));
    await app.waitForText("You can keep up to");
    await app.capture("globe-place-limit");
});

test("first load on regular", async () => {
    const app = await openDevice("regular", {
        settings: { loopLength: 12 },
        options: { imageryService: { heldTargets: ["conus", "east_full"] } }
    });
    await app.waitForMap();
    await app.capture("globe-first-load-share-disabled");

    await app.page.evaluate(limitReprojections, 8);
    await app.callService("imageryService", "release", "conus");
    await app.waitForState((state) => getLoadedFrames(getLoop(state)).length >= 3);
    await app.capture("globe-partly-loaded");
});

test("failures on regular", async () => {
    const app = await openDevice("regular", {
        options: {
            imageryService: {
                failingTargets: ["conus", "east_full", "meso1", "radar", "sectors"]
            }
        }
    });
    await app.waitForMap();
    await app.waitForText("Try again");
    await app.capture("globe-error");

    await app.callService("networkMonitor", "setIsOnline", false);
    await app.capture("globe-offline-nothing-saved");

    await app.callService("imageryService", "setFailure", "conus", false);
    await app.callService("imageryService", "setFailure", "east_full", false);
    await app.callService("networkMonitor", "setIsOnline", true);
    await waitForImagery(app);
    await app.tapControl("switch", "Radar");
    await app.waitForText("Radar unavailable");
    await app.capture("globe-radar-failed");

    await app.tapControl("switch", "Radar");
    await app.tapControl("radio", "Mesoscale 1");
    await app.waitForText("Try again");
    await app.capture("globe-sector-unavailable");
});

test("coverage on regular", async () => {
    const app = await openDevice("regular", {
        options: { imageryService: { ageOffsetMs: 40 * MINUTE_MS } }
    });
    await moveCamera(app, GULF_CAMERA);
    await waitForImagery(app);
    await app.capture("globe-stale-outlines");

    await turnRadarOn(app);
    await moveCamera(app, { lat: 8, lon: -100, zoom: 3 });
    await app.waitForMap();
    await app.capture("globe-outside-layer-and-radar");

    await app.tapControl("switch", "Radar");
    await app.tapControl("radio", "Satellite East");
    await moveCamera(app, { lat: 10, lon: -75, zoom: 1 });
    await waitForImagery(app, "east_full");
    await app.capture("globe-full-disk");
});

test("radar of one region on small", async () => {
    const app = await openDevice("small");
    await moveCamera(app, { lat: 32, lon: -88, zoom: 1.5 });
    await turnRadarOn(app);
    await waitForImagery(app);
    await app.waitForText(/Lower\s48\sonly/);
    await app.capture("globe-radar-one-region");
});
