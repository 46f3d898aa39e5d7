import { geoDistance } from "d3-geo";

import { KANSAS, LYON } from "../support/createPlaces";
import { openApp } from "./support/openApp";

const EARTH_RADIUS_KM = 6371;
const DENVER = { lat: 39.7392, lon: -104.9903 };
const CONTINENTAL_US_CENTER = { lat: 39.8, lon: -98.6 };

const getCameraDistanceKm = async (app, { lat, lon }) => {
    const center = await app.page.evaluate(() =>
        window.skyspool.services.mapLibre.getGlMap().getCenter().toArray()
    );
    return geoDistance(center, [lon, lat]) * EARTH_RADIUS_KM;
};

const expectCentering = async (app, position) => {
    await app.waitForMap();
    await expect(
        async () => (await getCameraDistanceKm(app, position)) < 1
    ).toBecomeTruthy();
};

const tapButton = (app, name) => app.page.getByRole("button", { name }).tap();

const finishOnboarding = async (locationService) => {
    const app = await openApp({
        storedData: { settings: null },
        options: { locationService }
    });
    await tapButton(app, "I understand");
    await tapButton(app, "Allow");
    return app;
};

test("check 1: with location denied, CONUS is shown and Places is empty", async () => {
    const app = await finishOnboarding({ promptAnswer: "denied" });

    await app.waitForState(({ loops }) =>
        loops.byKey["conus:east"]?.frames.some(({ status }) => status === "loaded")
    );
    await app.waitForMap();
    expect(await getCameraDistanceKm(app, CONTINENTAL_US_CENTER)).toBeLessThan(500);

    await app.page.getByRole("tab", { name: "Places" }).tap();
    await app.page
        .getByText("No places yet — long-press the globe or add your location")
        .waitFor();
    expect(await app.page.getByRole("button", { name: "Add my location" }).count()).toBe(
        0
    );
});

test("check 2: with location granted, the globe opens within 1 km of it", async () => {
    const app = await openApp({
        options: { locationService: { permission: "granted", position: DENVER } }
    });

    await expectCentering(app, DENVER);
});

test("allowing location in onboarding centers the globe", async () => {
    const app = await finishOnboarding({ promptAnswer: "granted", position: DENVER });

    await expectCentering(app, DENVER);
});

test("the locate button prompts and centers after the globe was dragged", async () => {
    const app = await openApp({ options: { locationService: { position: DENVER } } });
    await app.waitForMap();
    await app.touch.drag([195, 400], [-120, 0]);
    await app.waitForState((state) => state.globe.hasUserMovedCamera);

    await tapButton(app, "Center on my location");

    await expectCentering(app, DENVER);
});

test("the device Place stays and stops updating after revocation", async () => {
    const app = await openApp({
        route: "/places",
        options: { locationService: { permission: "granted", position: KANSAS } }
    });
    await tapButton(app, "Add my location");
    await app.page.getByText("1 of 50").waitFor();

    await app.relaunch({
        route: "/places",
        options: { locationService: { permission: "denied", position: LYON } }
    });

    const state = await app.waitForState(
        ({ location }) => location.permission === "denied"
    );
    expect(state.places.items).toMatchObject([{ ...KANSAS, source: "device" }]);
});
