import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";

import { selectDisplayedFrame } from "@/state/selectors/loopSelectors";
import { getScanAngles } from "@/utils/geometry/fixedGrid";
import { getFixedExtent } from "@/utils/layers";

import { decodePixels } from "../acceptance/support/pixels";
import { getNoaaPath } from "./support/getNoaaPath";
import {
    IMAGERY_LAYERS,
    createLocationGrid,
    createRange,
    getBrightness,
    getMean,
    readLayerPixels
} from "./support/mapPixels";
import { matchSourceImage } from "./support/matchSourceImage";
import {
    closeReplayServers,
    moveCamera,
    openReplay,
    pausePlayback
} from "./support/openReplay";

const WEST_NAME = "20241132100_GOES18-ABI-FD-GEOCOLOR-1808x1808.jpg";
const EAST_NAME = "20192422000_GOES16-ABI-FD-GEOCOLOR-5424x5424.jpg";

afterEach(closeReplayServers);

describe("the West full disk at the antimeridian", () => {
    const openAntimeridian = async () => {
        const directory = getNoaaPath("full-disk-single");
        const app = await openReplay({ layer: "west_full", directory });
        await moveCamera(app, { lat: 0, lon: 180, zoom: 3 });
        return app;
    };

    const getSourcePoint = (location) => {
        const { left, right, top } = getFixedExtent("west_full", "west");
        const pixelAngle = (right - left) / 1808;
        const { x, y } = getScanAngles(location, "west");
        return [(x - left) / pixelAngle, (top - y) / pixelAngle];
    };

    test.each([
        ["west", { w: 172, e: 180, s: -20, n: 20 }],
        ["east", { w: -180, e: -172, s: -20, n: 20 }]
    ])("shows the source's pixels to its %s", async (side, bounds) => {
        const app = await openAntimeridian();

        const { shift, correlation } = await matchSourceImage({
            app,
            pixels: await readLayerPixels(app, IMAGERY_LAYERS),
            source: await decodePixels(getNoaaPath("full-disk-single", WEST_NAME)),
            locations: createLocationGrid(bounds, 40),
            getSourcePoint
        });

        expect(shift).toEqual([0, 0]);
        expect(correlation).toBeGreaterThan(0.9);
    });

    test("has no seam", async () => {
        const app = await openAntimeridian();
        await app.saveScreenshot("captures-west-antimeridian");
        const pixels = await readLayerPixels(app, IMAGERY_LAYERS);
        const getColumnStep = (x) =>
            getMean(
                createRange(100, 699, 600).map((y) =>
                    Math.abs(
                        getBrightness(pixels, [x, y]) - getBrightness(pixels, [x - 1, y])
                    )
                )
            );
        const getStepsWithin = (distance) =>
            createRange(-distance, distance, 2 * distance + 1).map((offset) =>
                getColumnStep(pixels.width / 2 + offset)
            );

        expect(Math.max(...getStepsWithin(2))).toBeLessThan(
            1.5 * getMean(getStepsWithin(20))
        );
    });
});

describe("the 5424 px East full disk at zoom 5", () => {
    let directory;

    // Two copies of the scan make a loop that can be paused.
    beforeAll(async () => {
        directory = await fs.mkdtemp(path.join(os.tmpdir(), "skyspool-full-disk-"));
        const sourcePath = getNoaaPath("full-disk-single", EAST_NAME);
        for (const fileName of [EAST_NAME, EAST_NAME.replace("2000_", "2010_")]) {
            await fs.copyFile(sourcePath, path.join(directory, fileName));
        }
    });

    afterAll(() => fs.rm(directory, { recursive: true }));

    /** Resolves the mean second derivative of brightness, which fine detail raises. */
    const measureSharpness = async (app) => {
        const pixels = await readLayerPixels(app, IMAGERY_LAYERS);
        const getCurvature = (x, y) =>
            getBrightness(pixels, [x - 1, y]) -
            2 * getBrightness(pixels, [x, y]) +
            getBrightness(pixels, [x + 1, y]);
        return getMean(
            createRange(100, 700, 61).flatMap((y) =>
                createRange(100, 500, 401).map((x) => Math.abs(getCurvature(x, y)))
            )
        );
    };

    test("pausing replaces the 1808 px downscale with the sharper original", async () => {
        const app = await openReplay({
            layer: "east_full",
            directory,
            derivedWidths: [1808]
        });
        const playingState = await moveCamera(app, { lat: 24.8, lon: -72, zoom: 5 });
        await app.saveScreenshot("captures-east-playing");
        const playingSharpness = await measureSharpness(app);

        const pausedState = await pausePlayback(app);
        await app.saveScreenshot("captures-east-paused");

        expect(selectDisplayedFrame(playingState).url).toMatch(/1808x1808\.jpg$/);
        expect(pausedState.playback.pausedImage.url).toMatch(/5424x5424\.jpg$/);
        expect(await measureSharpness(app)).toBeGreaterThan(1.5 * playingSharpness);
    });
});
