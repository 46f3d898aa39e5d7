import {
    createVideo,
    openExportSheet,
    setServiceControls,
    tapSheetButton
} from "../acceptance/support/exportSteps";
import { waitUntil } from "../acceptance/support/waitUntil";
import { GULF_CAMERA, moveCamera, waitForImagery } from "./support/globeSteps";
import { DEVICE_NAMES, openDevice } from "./support/openDevice";

// Runs in the page. Downloads after the second stay pending until failDownloads is called.
const stallDownloads = () => {
    const { frameLoader } = window.skyspool.services;
    const { copySourceFile, hasSourceFile } = frameLoader;
    const { promise, reject } = Promise.withResolvers();
    let callCount = 0;
    frameLoader.hasSourceFile = async () => false;
    frameLoader.copySourceFile = (request) =>
        callCount++ < 2 ? copySourceFile(request) : promise;
    window.failDownloads = () => {
        Object.assign(frameLoader, { copySourceFile, hasSourceFile });
        reject(new Error("failDownloads was called"));
    };
};

test.each(DEVICE_NAMES)("export on %s", async (deviceName) => {
    const app = await openDevice(deviceName, {
        options: {
            mediaLibrary: { isPermissionGranted: false },
            videoEncoder: { isStalled: true }
        }
    });
    await moveCamera(app, GULF_CAMERA);
    await waitForImagery(app);
    await app.page.evaluate(stallDownloads);
    await openExportSheet(app);
    await waitUntil(async () => {
        const { y } = await app.page.getByText("Share this loop").boundingBox();
        return y < app.page.viewportSize().height;
    });
    await app.capture("export-options");

    await tapSheetButton(app, "Create video");
    await app.capture("export-downloading");

    await app.page.evaluate(() => window.failDownloads());
    await app.waitForText("Try again");
    await app.capture("export-failed");

    await tapSheetButton(app, "Try again");
    await app.waitForState((state) => state.export.job.stage === "encoding");
    await app.capture("export-rendering");

    await tapSheetButton(app, "Cancel");
    await setServiceControls(app, "videoEncoder", { isStalled: false });
    await createVideo(app);
    await app.capture("export-done");

    await tapSheetButton(app, "Save to camera roll");
    await app.capture("export-permission-denied");

    await setServiceControls(app, "mediaLibrary", { isPermissionGranted: true });
    await tapSheetButton(app, "Save to camera roll");
    await app.capture("export-saved");
});
