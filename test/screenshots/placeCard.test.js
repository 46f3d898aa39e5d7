import { HOUR_MS } from "../../src/utils/durations";
import { getForecastRows } from "../acceptance/support/openPlaceCard";
import { LYON, createPlaces } from "../support/createPlaces";
import { DEVICE_NAMES, openDevice } from "./support/openDevice";

const UTQIAGVIK = { name: "Utqiagvik", lat: 71.29, lon: -156.79 };

const openCard = (deviceName, { fields = {}, ...appOptions }) =>
    openDevice(deviceName, {
        route: "/place/place-0",
        storedData: { places: createPlaces([fields]) },
        ...appOptions
    });

const scrollToSunPanel = ({ page }) =>
    page.getByRole("img", { name: /^Sun:/ }).scrollIntoViewIfNeeded();

test.each(DEVICE_NAMES)("card on %s", async (deviceName) => {
    const app = await openCard(deviceName, {
        fields: { name: "Grandma and Grandpa’s Lakeside Homestead" },
        options: { weatherService: { isPaused: true } }
    });
    await app.waitForText("Show on globe");
    await app.capture("card-loading");

    await app.callService("weatherService", "resume");
    await app.page.getByTestId("rain-line").waitFor();
    await app.capture("card-full");

    await app.callService("weatherService", "setFailing", true);
    await app.callService("networkMonitor", "setIsOnline", false);
    await app.page.clock.fastForward(HOUR_MS);
    await app.capture("card-offline");

    await getForecastRows(app.page).nth(1).click();
    await scrollToSunPanel(app);
    await app.capture("card-forecast-expanded");

    await app.tapControl("button", "Rename");
    await app.captureAboveKeyboard("card-rename");

    await app.tapControl("button", "Cancel");
    await app.tapControl("button", "Delete");
    await app.capture("card-deleted");
});

test.each([
    ["no-coverage", { fields: { name: "Lyon", ...LYON } }],
    ["failed", { options: { weatherService: { isFailing: true } } }],
    ["dry", { options: { weatherService: { patternName: "dry" } } }],
    ["polar-day", { fields: UTQIAGVIK, clock: "2026-06-21T20:00:00Z" }],
    ["polar-night", { fields: UTQIAGVIK, clock: "2026-12-21T20:00:00Z" }]
])("%s card on regular", async (stateName, appOptions) => {
    const app = await openCard("regular", appOptions);
    await scrollToSunPanel(app);
    await app.capture(`card-${stateName}`);
});
