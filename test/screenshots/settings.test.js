import { DEVICE_NAMES, openDevice } from "./support/openDevice";

const changePermission = async (app, permission) => {
    await app.setIsForeground(false);
    await app.callService("locationService", "setPermission", permission);
    await app.setIsForeground(true);
};

test.each(DEVICE_NAMES)("settings on %s", async (deviceName) => {
    const app = await openDevice(deviceName, {
        route: "/settings",
        settings: { loopLength: 12 }
    });
    await app.waitForText("Not asked yet");
    await app.capture("settings");

    await app.tapControl("button", /^Default layer/);
    await app.capture("settings-default-layer");
    await app.tapControl("radio", /^Satellite East/);

    await app.page.getByText("Version").scrollIntoViewIfNeeded();
    for (const permission of ["granted", "denied"]) {
        await changePermission(app, permission);
        await app.capture(`settings-location-${permission}`);
    }

    await app.tapControl("button", "Disclaimer");
    await app.capture("settings-disclaimer");
    await app.tapControl("button", "Done");

    await app.tapControl("button", "Data credits");
    await app.capture("settings-credits");
});
