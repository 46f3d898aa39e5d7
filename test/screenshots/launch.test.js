import { DEVICE_NAMES, openDevice } from "./support/openDevice";

test.each(DEVICE_NAMES)("onboarding on %s", async (deviceName) => {
    const app = await openDevice(deviceName, { storedData: { settings: null } });
    await app.waitForText("Not a warning service");
    await app.capture("onboarding-disclaimer");

    await app.tapControl("button", "I understand");
    await app.capture("onboarding-location");
});

test.each(DEVICE_NAMES)("unknown route on %s", async (deviceName) => {
    const app = await openDevice(deviceName, { route: "/unknown" });
    await app.waitForText("Go to the globe");
    await app.capture("unknown-route");
});

test.each(DEVICE_NAMES)("unexpected error on %s", async (deviceName) => {
    const app = await openDevice(deviceName, { route: "/settings" });
    await app.waitForText("Default layer");

    // React throws when the toast renders an object as its text.
    await app.dispatch({ type: "notices/noticeShown", payload: { message: {} } });
    await app.waitForText("Something went wrong");
    await app.capture("unexpected-error");
    app.errors.length = 0;
});
