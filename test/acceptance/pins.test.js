import { KANSAS, createNumberedPlaces, createPlaces } from "../support/createPlaces";
import { openApp } from "./support/openApp";

const TEXAS = { lat: 31, lon: -100 };

const openGlobe = async (places) => {
    const app = await openApp({ storedData: { places }, reducedMotion: "reduce" });
    await app.waitForMap();
    return app;
};

const longPressLocation = async (app, location) =>
    app.touch.longPress(await app.projectLocation(location));

const getRenderedLabels = (app) =>
    app.page.evaluate(() =>
        window.skyspool.services.mapLibre
            .getGlMap()
            .queryRenderedFeatures({ layers: ["pin-label"] })
            .map(({ properties }) => properties.label)
    );

test("a long-press and a name save a Place at that location", async () => {
    const app = await openGlobe([]);

    await longPressLocation(app, KANSAS);
    await app.page.getByLabel("Name").fill("Farm");
    await app.page.getByRole("button", { name: "Save" }).tap();

    const { places } = await app.waitForState((state) => state.places.items.length > 0);
    expect(places.items).toMatchObject([
        { name: "Farm", lat: expect.closeTo(38.5, 0), lon: expect.closeTo(-98, 0) }
    ]);
});

test("a pin shows its name and temperature", async () => {
    const app = await openGlobe(createPlaces(["Farm"]));

    await expect(app).toReachState((state) => state.weather.caches["place-0"]);

    await expect(async () =>
        /^Farm -?\d+°$/.test(await getRenderedLabels(app))
    ).toBecomeTruthy();
});

test("a tap on a pin opens its card", async () => {
    const app = await openGlobe(createPlaces(["Farm"]));
    await app.waitForState((state) => state.weather.caches["place-0"]);

    await app.touch.tap(await app.projectLocation(KANSAS));

    await expect(app.page.getByRole("heading", { name: "Farm" })).toBecomeVisible();
});

test("check 12: the 51st pin is refused and the count stays at 50", async () => {
    const app = await openGlobe(createNumberedPlaces(50));

    await longPressLocation(app, TEXAS);

    await app.page.getByText("You can keep up to 50 places").waitFor();
    await app.page.getByRole("tab", { name: "Places" }).tap();
    await expect(app.page.getByText("50 of 50")).toBecomeVisible();
});
