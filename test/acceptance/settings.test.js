import previewConfig from "../../dev/app.json";
import { openApp } from "./support/openApp";

const openSettings = (appOptions) => openApp({ route: "/settings", ...appOptions });

/** Drags a slider's thumb from `fromRatio` to `toRatio` of its track. */
const dragSlider = async ({ page, touch }, name, fromRatio, toRatio) => {
    const { x, y, width, height } = await page
        .getByRole("slider", { name })
        .boundingBox();
    const trackY = y + height - 22;
    await touch.drag([x + width * fromRatio, trackY], [width * (toRatio - fromRatio), 0]);
};

const getSliderText = ({ page }, name) =>
    page.getByRole("slider", { name }).getAttribute("aria-valuetext");

test("units apply at once and survive a relaunch", async () => {
    const app = await openSettings();
    await app.page.getByRole("radio", { name: "Celsius" }).tap();
    await app.page.getByRole("radio", { name: "Kilometers per hour" }).tap();
    await app.waitForState(({ settings }) => settings.windUnit === "kmh");

    await app.relaunch({ route: "/settings" });

    const checkedRadios = app.page.getByRole("radio", { checked: true });
    await checkedRadios.first().waitFor();
    expect(await checkedRadios.allInnerTexts()).toEqual(["°C", "km/h"]);
});

test("the Globe opens on the default layer after a relaunch", async () => {
    const app = await openSettings();
    await app.page.getByRole("button", { name: "Default layer" }).tap();
    await app.page.getByRole("radio", { name: "Satellite West" }).tap();
    await app.waitForState(({ settings }) => settings.defaultLayer === "west_full");

    await app.relaunch();

    await app.page.getByText("GOES-West · Full disk").waitFor();
    expect((await app.getState()).globe.layer).toBe("west_full");
});

test("the radar opacity survives a relaunch", async () => {
    const app = await openSettings();
    await dragSlider(app, "Radar opacity", 0.7, 0.3);
    await app.waitForState(({ settings }) => settings.radarOpacity === 30);

    await app.relaunch({ route: "/settings" });

    expect(await getSliderText(app, "Radar opacity")).toBe("30%");
});

test("the loop length survives a relaunch", async () => {
    const app = await openSettings();
    await dragSlider(app, "Loop length", 1 / 3, 1);
    await app.waitForState(({ settings }) => settings.loopLength === 24);

    await app.relaunch({ route: "/settings" });

    expect(await getSliderText(app, "Loop length")).toBe("24 frames");
});

test("a new loop length applies to the loop on the Globe", async () => {
    const app = await openApp();
    const getFrameCount = ({ loops }) => loops.byKey[loops.satelliteKey]?.frames.length;
    await app.waitForState((state) => getFrameCount(state) === 12);
    await app.page.getByRole("tab", { name: "Settings" }).tap();

    await dragSlider(app, "Loop length", 1 / 3, 0);
    await app.page.getByRole("tab", { name: "Globe" }).tap();

    await expect(app).toReachState((state) => getFrameCount(state) === 6);
});

test("the location status follows a change in the system settings", async () => {
    const app = await openSettings({
        options: { locationService: { permission: "denied" } }
    });
    await app.page.getByRole("button", { name: "Location Not allowed" }).tap();
    await app.setIsForeground(false);

    await app.callService("locationService", "setPermission", "granted");
    await app.setIsForeground(true);

    await expect(
        app.page.getByRole("button", { name: "Location Allowed" })
    ).toBecomeVisible();
});

test("the version is the app config's", async () => {
    const { page } = await openSettings();

    await expect(
        page.getByText(previewConfig.expo.version, { exact: true })
    ).toBecomeVisible();
});
