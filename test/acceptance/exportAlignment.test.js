import sharp from "sharp";

import { LAYERS } from "@/utils/layers";

import { startReplayServer } from "../../dev/replayServer";
import { installExactSine, measureFeatureOffsets } from "./support/exportAlignment";
import {
    captureGlobe,
    createVideo,
    openExportSheet,
    openLoadedLoop,
    readEncoderJob,
    saveImage,
    turnCaptionOff
} from "./support/exportSteps";

const MAX_OFFSET_PX = 2;
const MIN_FEATURE_COUNT = 15;

const WHOLE_GLOBE_CAMERA = { lat: 60, lon: -90, zoom: 0.2 };

let server;

const createNoiseImage = (size) => {
    const noise = { type: "gaussian", mean: 128, sigma: 60 };
    return sharp({ create: { width: size, height: size, channels: 3, noise } })
        .png()
        .toBuffer();
};

const publishLoop = async (frameOptions) => {
    const { pollIntervalMs } = LAYERS[frameOptions.layer];
    const newestScanIndex = Math.floor(Date.now() / pollIntervalMs) - 2;
    for (let index = newestScanIndex - 5; index <= newestScanIndex; index++) {
        const scanTime = new Date(index * pollIntervalMs).toISOString();
        await server.publishFrame({ ...frameOptions, scanTime });
    }
};

/** Resolves with the newest exported frame, and the globe paused on the same scan. */
const captureBothImages = async (name, appOptions) => {
    const app = await openLoadedLoop({ deviceScaleFactor: 2, ...appOptions });
    await openExportSheet(app);
    await turnCaptionOff(app);
    const job = await createVideo(app);
    expect(job.status).toBe("done");

    await app.dispatch({ type: "playback/frameShown", payload: job.frameTimes.at(-1) });
    await app.waitForMap();
    const globeImage = await captureGlobe(app);
    const exportedImage = (await readEncoderJob(app)).images.at(-1);
    await saveImage(`export-${name}-globe.png`, globeImage);
    await saveImage(`export-${name}-frame.jpg`, exportedImage);
    return [globeImage, exportedImage];
};

const expectAlignedFeatures = async (images) => {
    const offsets = await measureFeatureOffsets(...images);
    expect(offsets.length).toBeGreaterThanOrEqual(MIN_FEATURE_COUNT);
    expect(Math.max(...offsets)).toBeLessThanOrEqual(MAX_OFFSET_PX);
};

beforeEach(async () => {
    server = await startReplayServer();
});

afterEach(() => server.close());

test("measureFeatureOffsets detects a shift of 3 pixels", async () => {
    const image = await createNoiseImage(160);
    const cropImage = (left) =>
        sharp(image).extract({ left, top: 0, width: 150, height: 150 }).toBuffer();

    const offsets = await measureFeatureOffsets(await cropImage(0), await cropImage(3));

    expect(offsets).toEqual(Array(4).fill(expect.closeTo(3, 0)));
});

describe("an exported frame matches the globe", () => {
    test.each([
        { name: "default", defaultLayer: "conus" },
        { name: "whole-globe", defaultLayer: "east_full", camera: WHOLE_GLOBE_CAMERA },
        {
            name: "bearing-140",
            defaultLayer: "conus",
            camera: { lat: 32, lon: -88, zoom: 3.5, bearing: 140 }
        },
        {
            name: "antimeridian",
            defaultLayer: "west_full",
            camera: { lat: 20, lon: 179, zoom: 2.5 }
        }
    ])("at the $name camera", async ({ name, defaultLayer, camera }) => {
        const images = await captureBothImages(name, {
            settings: { defaultLayer },
            camera
        });

        await expectAlignedFeatures(images);
    });

    // The sample frames are too smooth at this zoom to locate a feature within a pixel.
    test("at the zoom-7 camera", async () => {
        server.moveSector({ layer: "meso1", satellite: "east", lat: 26, lon: -87 });
        await publishLoop({
            layer: "meso1",
            widths: [1000],
            image: await createNoiseImage(1000)
        });

        const images = await captureBothImages("zoom-7", {
            settings: { defaultLayer: "meso1" },
            options: { mode: "replay", replayUrl: server.url },
            camera: { lat: 25.6, lon: -86.5, zoom: 7 },
            initScript: installExactSine
        });

        await expectAlignedFeatures(images);
    });
});

// Over flat imagery, the only features are the base map's lines and labels.
describe("the exported base map matches the globe", () => {
    test.each([
        { name: "flat-snapshot", camera: WHOLE_GLOBE_CAMERA },
        {
            name: "negative-bearing",
            camera: { lat: 38, lon: -80, zoom: 3.5, bearing: -40 }
        }
    ])("with a $name", async ({ name, camera }) => {
        await publishLoop({ layer: "east_full", widths: [678], color: "#123" });

        const images = await captureBothImages(name, {
            settings: { defaultLayer: "east_full" },
            options: { mode: "replay", replayUrl: server.url },
            camera
        });

        await expectAlignedFeatures(images);
    });
});
