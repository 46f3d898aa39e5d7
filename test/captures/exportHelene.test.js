import path from "node:path";
import sharp from "sharp";

import { startReplayServer } from "../../dev/replayServer";
import { measureFeatureOffsets } from "../acceptance/support/exportAlignment";
import {
    captureGlobe,
    createVideo,
    openExportSheet,
    openLoadedLoop,
    readEncoderJob,
    saveImage
} from "../acceptance/support/exportSteps";

const FRAME_COUNT = 12;
const HELENE_CAMERA = { lat: 27, lon: -84.5, zoom: 3.6 };

let server;

beforeAll(async () => {
    server = await startReplayServer({
        directory: path.join(process.env.CAPTURES_DIRECTORY, "noaa/conus-east")
    });
});

afterAll(() => server.close());

test("the loop of Hurricane Helene exports as it appears on the globe", async () => {
    const app = await openLoadedLoop({
        loopLength: FRAME_COUNT,
        camera: HELENE_CAMERA,
        deviceScaleFactor: 2,
        clock: "2024-09-26T14:55:00Z",
        timezoneId: "America/New_York",
        options: { mode: "replay", replayUrl: server.url }
    });
    const globeImage = await captureGlobe(app);
    await openExportSheet(app);

    const job = await createVideo(app);

    const { images } = await readEncoderJob(app);
    for (const [index, image] of images.entries()) {
        await saveImage(`export-helene-${String(index).padStart(2, "0")}.jpg`, image);
        expect(await sharp(image).metadata()).toMatchObject({ width: 780, height: 1688 });
    }
    expect(job.status).toBe("done");
    expect(job.frameTimes.at(-1)).toBe("2024-09-26T14:51:00.000Z");
    expect(images).toHaveLength(FRAME_COUNT);

    const offsets = await measureFeatureOffsets(globeImage, images.at(-1));
    expect(offsets.length).toBeGreaterThan(50);
    expect(Math.max(...offsets)).toBeLessThanOrEqual(2);
});
