import { KANSAS, LYON, createPlaces } from "../support/createPlaces";
import { DEVICE_NAMES, openDevice } from "./support/openDevice";

const PLACES = createPlaces([
    { name: "My location", source: "device", lat: 25.8, lon: -80.2 },
    { name: "Farm", ...KANSAS },
    { name: "Grandma and Grandpa’s Lakeside Homestead", lat: 39.6, lon: -106 },
    { name: "Lyon", ...LYON }
]);

const getRow = ({ page }, name) =>
    page.getByRole("button", { name: new RegExp(`^${name},`) });

test.each(DEVICE_NAMES)("empty list on %s", async (deviceName) => {
    const app = await openDevice(deviceName, { route: "/places" });
    await app.waitForText("No places yet");
    await app.capture("places-empty");

    await app.setIsForeground(false);
    await app.callService("locationService", "setPermission", "granted");
    await app.setIsForeground(true);
    await app.waitForText("Add my location");
    await app.capture("places-empty-location-allowed");
});

test.each(DEVICE_NAMES)("list on %s", async (deviceName) => {
    const app = await openDevice(deviceName, {
        route: "/places",
        storedData: { places: PLACES },
        options: { weatherService: { isPaused: true } }
    });
    await getRow(app, "Farm").waitFor();
    await app.capture("places-loading");

    await app.callService("weatherService", "resume");
    await app.waitForText("°");
    await app.capture("places-list");

    await app.touch.drag(getRow(app, "Farm"), [-100, 0]);
    await app.capture("places-swiped");

    await app.touch.tap(app.page.getByText("Delete", { exact: true }).nth(1));
    await app.capture("places-undo");
});

test("reordering on regular", async () => {
    const app = await openDevice("regular", {
        route: "/places",
        storedData: { places: PLACES }
    });
    await app.waitForText("°");

    await app.touch.drag(getRow(app, "Farm"), [0, 120], {
        holdUntil: async () => {
            await app.page.waitForTimeout(1000);
            await app.capture("places-dragging");
        }
    });
});
