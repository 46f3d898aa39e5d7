import { MINUTE_MS } from "@/utils/durations";

import { startReplayServer } from "../../dev/replayServer";
import {
    captureGlobe,
    createVideo,
    getExportSheet,
    listExportFiles,
    openExportSheet,
    openLoadedLoop,
    readEncoderJob,
    setServiceControls,
    tapSheetButton
} from "./support/exportSteps";
import { getLoadedFrames } from "./support/loops";
import { VIEWPORTS } from "./support/openApp";
import { decodePixels } from "./support/pixels";
import { waitUntil } from "./support/waitUntil";

const FRAME_COUNT = 12;
const RADAR_COLOR = [0, 255, 0];
// JPEG moves a flat color by a few levels.
const COLOR_TOLERANCE = 4;

// Open water inside the US sector, with no line or label at the center of the screen.
const GULF_CAMERA = { lat: 25, lon: -90, zoom: 5 };
const CENTER = [VIEWPORTS.regular.width / 2, VIEWPORTS.regular.height / 2];

// Each scan is one flat color, which identifies it in the video.
const getFrameColor = (index) => [20 * index, 40, 200];

const toRgb = ([r, g, b]) => ({ r, g, b });

const expectColorAtCenter = async (imageBytes, expectedColor, pixelRatio = 1) => {
    const color = (await decodePixels(imageBytes, pixelRatio)).getPixel(CENTER);
    const errors = expectedColor.map((value, index) => Math.abs(value - color[index]));
    expect(Math.max(...errors)).toBeLessThanOrEqual(COLOR_TOLERANCE);
};

let server;

const openLoop = (appOptions) =>
    openLoadedLoop({
        camera: GULF_CAMERA,
        options: { mode: "replay", replayUrl: server.url },
        ...appOptions
    });

const openLoopAndSheet = async (appOptions) => {
    const app = await openLoop(appOptions);
    await openExportSheet(app);
    return app;
};

beforeAll(async () => {
    server = await startReplayServer();
    const newestTimeMs = MINUTE_MS * Math.floor(Date.now() / MINUTE_MS - 3);
    for (let index = 0; index < FRAME_COUNT; index++) {
        const ageMs = (FRAME_COUNT - 1 - index) * 5 * MINUTE_MS;
        const scanTime = new Date(newestTimeMs - ageMs).toISOString();
        const color = toRgb(getFrameColor(index));
        await server.publishFrame({
            layer: "conus",
            scanTime,
            color,
            widths: [625, 5000]
        });
        await server.publishRadarScan({ scanTime, color: toRgb(RADAR_COLOR) });
    }
});

afterEach(() => server.clearFaults());

afterAll(() => server.close());

test("check 6: 12 frames at 8 fps become a 1.5 s video at viewport × scale, which is shared", async () => {
    const app = await openLoopAndSheet({ loopLength: FRAME_COUNT, deviceScaleFactor: 2 });
    await getExportSheet(app).getByRole("radio", { name: "8 frames per second" }).click();

    const job = await createVideo(app);

    const encoderJob = await readEncoderJob(app);
    expect(encoderJob).toMatchObject({
        status: "done",
        fps: 8,
        widthPx: 780,
        heightPx: 1688
    });
    expect(encoderJob.images.length / encoderJob.fps).toBe(1.5);
    for (const [index, image] of encoderJob.images.entries()) {
        expect(await decodePixels(image)).toMatchObject({ width: 780, height: 1688 });
        await expectColorAtCenter(image, getFrameColor(index), 2);
    }
    expect(
        await app.page.evaluate(() => window.skyspool.services.sharingService.sharedUris)
    ).toEqual([job.outputPath]);
});

test("check 7: Cancel ends the job as cancelled, and no file remains", async () => {
    const app = await openLoopAndSheet();
    await setServiceControls(app, "videoEncoder", { isStalled: true });
    await tapSheetButton(app, "Create video");
    await waitUntil(async () =>
        (await listExportFiles(app)).some((uri) => uri.endsWith(".mp4"))
    );

    await tapSheetButton(app, "Cancel");

    await app.waitForState((state) => state.export.job.status === "cancelled");
    await waitUntil(async () => (await readEncoderJob(app)).status === "cancelled");
    expect(await listExportFiles(app)).toEqual([]);
});

test("check 8: a denied photo permission shows a settings link, and sharing still works", async () => {
    const app = await openLoopAndSheet();
    await setServiceControls(app, "mediaLibrary", { isPermissionGranted: false });
    await createVideo(app);

    await tapSheetButton(app, "Save to camera roll");
    await getExportSheet(app).getByText("Skyspool needs permission to save").waitFor();
    await getExportSheet(app).getByRole("link", { name: "Open Settings" }).click();
    await tapSheetButton(app, "Share");

    const calls = await app.page.evaluate(() => {
        const { mediaLibrary, sharingService, systemSettings } = window.skyspool.services;
        return {
            saveCount: mediaLibrary.savedUris.length,
            shareCount: sharingService.sharedUris.length,
            openCount: systemSettings.openCount
        };
    });
    expect(calls).toEqual({ saveCount: 0, shareCount: 2, openCount: 1 });
});

test("check 10: radar at 30% is 30% of every exported frame, as on the globe", async () => {
    const loopLength = 6;
    const getBlendedColor = (index) =>
        getFrameColor(FRAME_COUNT - loopLength + index).map(
            (value, channel) => 0.7 * value + 0.3 * RADAR_COLOR[channel]
        );
    const app = await openLoop({ loopLength });
    await app.dispatch({ type: "loops/radarToggled" });
    await app.dispatch({
        type: "settings/settingsChanged",
        payload: { radarOpacity: 30 }
    });
    await app.waitForState(
        (state) =>
            getLoadedFrames(state.loops.byKey[state.loops.radarKey]).length === loopLength
    );
    await openExportSheet(app);

    await createVideo(app);

    const { images } = await readEncoderJob(app);
    expect(images).toHaveLength(loopLength);
    for (const [index, image] of images.entries()) {
        await expectColorAtCenter(image, getBlendedColor(index));
    }
    await expectColorAtCenter(await captureGlobe(app), getBlendedColor(loopLength - 1));
});

test("a failed download is reported, and Try again completes the video", async () => {
    server.injectFault({ type: 404, pattern: "5000x3000", count: Infinity });
    const app = await openLoopAndSheet();
    await createVideo(app);
    await getExportSheet(app).getByText("Some frames couldn't be downloaded").waitFor();
    expect(await listExportFiles(app)).toEqual([]);
    server.clearFaults();

    await tapSheetButton(app, "Try again");

    await getExportSheet(app).getByText("Your video is ready").waitFor();
});

test("a relaunch deletes the files of a killed job", async () => {
    const app = await openLoopAndSheet();
    await setServiceControls(app, "videoEncoder", { isStalled: true });
    await tapSheetButton(app, "Create video");
    await app.waitForState((state) => state.export.job?.stage === "encoding");

    await app.relaunch();

    await app.waitForMap();
    expect(await listExportFiles(app)).toEqual([]);
});
