import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { getLoadedFrames, getLoop } from "./loops";
import { openApp } from "./openApp";

const SCREENSHOT_DIRECTORY = path.resolve(__dirname, "../../../screenshots");
const LOAD_TIMEOUT_MS = 200000;

/** Opens the Globe, paused, with loopLength loaded frames. Other keys go to openApp. */
export const openLoadedLoop = async ({
    loopLength = 6,
    settings,
    camera,
    initScript,
    ...appOptions
} = {}) => {
    const app = await openApp({
        storedData: { settings: { onboarded: true, loopLength, ...settings } },
        ...appOptions
    });
    if (initScript) {
        await app.page.addInitScript(initScript);
        await app.relaunch();
    }
    await app.dispatch({ type: "playback/playbackPaused" });
    if (camera) {
        const payload = { bearing: 0, ...camera, isAnimated: false };
        await app.dispatch({ type: "globe/cameraRequested", payload });
        await app.waitForState(
            ({ globe }) => Math.abs(globe.viewport.lat - camera.lat) < 0.01
        );
    }
    await app.waitForState(
        (state) => getLoadedFrames(getLoop(state)).length >= loopLength,
        {
            timeoutMs: LOAD_TIMEOUT_MS
        }
    );
    return app;
};

export const getExportSheet = ({ page }) => page.getByRole("dialog");

export const tapSheetButton = (app, name) =>
    getExportSheet(app).getByRole("button", { name, exact: true }).click();

export const openExportSheet = async (app) => {
    await app.page.getByRole("button", { name: "Share", exact: true }).click();
    await getExportSheet(app).getByText("Create video").waitFor();
};

export const turnCaptionOff = (app) =>
    getExportSheet(app).getByRole("switch", { name: "Show time and credit" }).click();

/** Taps "Create video", and resolves with the job once it is done or has failed. */
export const createVideo = async (app) => {
    await tapSheetButton(app, "Create video");
    const state = await app.waitForState(
        ({ export: { job } }) => ["done", "failed"].includes(job?.status),
        { timeoutMs: LOAD_TIMEOUT_MS }
    );
    return state.export.job;
};

/** Resolves with what the encoder last received, with `images` as JPEG buffers. */
export const readEncoderJob = async ({ page }) => {
    const job = await page.evaluate(async () => {
        const { images, ...options } = window.skyspool.services.videoEncoder.jobs.at(-1);
        const readDataUrl = (bytes) =>
            new Promise((resolve) => {
                const reader = new FileReader();
                reader.onload = () => resolve(reader.result);
                reader.readAsDataURL(new Blob([bytes]));
            });
        return { ...options, dataUrls: await Promise.all(images.map(readDataUrl)) };
    });
    const images = job.dataUrls.map((url) => Buffer.from(url.split(",")[1], "base64"));
    return { ...job, dataUrls: undefined, images };
};

export const listExportFiles = async (app) => {
    const fileUris = await app.callService("fileSystem", "getFileUris");
    return fileUris.filter((uri) => /\/exports\/|snapshot/.test(uri));
};

export const setServiceControls = ({ page }, serviceName, controls) =>
    page.evaluate(
        (call) =>
            void Object.assign(window.skyspool.services[call.serviceName], call.controls),
        { serviceName, controls }
    );

/** Resolves with a PNG of the globe without the controls that lie over it. */
export const captureGlobe = ({ page }) =>
    page.screenshot({
        style: `html { background: black; }
            body * { visibility: hidden !important; }
            canvas.maplibregl-canvas { visibility: visible !important; }`
    });

export const saveImage = async (fileName, imageBytes) => {
    await mkdir(SCREENSHOT_DIRECTORY, { recursive: true });
    await writeFile(path.join(SCREENSHOT_DIRECTORY, fileName), imageBytes);
};
