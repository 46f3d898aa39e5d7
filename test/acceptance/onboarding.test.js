import { openApp } from "./support/openApp";

const POSITION = { lat: 47.6062, lon: -122.3321 };

const openFreshInstall = (locationService, appOptions) =>
    openApp({
        storedData: { settings: null },
        options: { locationService },
        ...appOptions
    });

const completeOnboarding = async ({ page }, choice) => {
    await page.getByRole("button", { name: "I understand" }).tap();
    await page.getByRole("button", { name: choice, exact: true }).tap();
    await page.getByRole("tab", { name: "Globe", selected: true }).waitFor();
};

const getPromptCount = ({ page }) =>
    page.evaluate(() => window.skyspool.services.locationService.promptCount);

test("Not now opens the Globe without a prompt", async () => {
    const app = await openFreshInstall();

    await completeOnboarding(app, "Not now");

    expect(await getPromptCount(app)).toBe(0);
});

test("Allow opens the Globe at the device's position", async () => {
    const app = await openFreshInstall({ position: POSITION });

    await completeOnboarding(app, "Allow");

    const { globe } = await app.waitForState((state) => state.globe.viewport.lon < -120);
    expect(globe.viewport).toMatchObject({
        lat: expect.closeTo(POSITION.lat, 2),
        lon: expect.closeTo(POSITION.lon, 2)
    });
});

test("a denied prompt opens the Globe", async () => {
    const app = await openFreshInstall({ promptAnswer: "denied" });

    await completeOnboarding(app, "Allow");

    expect((await app.getState()).location.permission).toBe("denied");
});

test("onboarding does not return after a relaunch", async () => {
    const app = await openFreshInstall();
    await completeOnboarding(app, "Not now");

    await app.relaunch();

    await app.page.getByRole("tab", { name: "Globe", selected: true }).waitFor();
    expect(await app.page.getByText("Not a warning service").count()).toBe(0);
});

test("a deep link does not skip onboarding", async () => {
    const { page } = await openFreshInstall({}, { route: "/settings" });

    await page.getByText("Not a warning service").waitFor();

    expect(await page.getByRole("tab").count()).toBe(0);
});
