import { BACKGROUND_FRAME_OPACITY } from "@/theme";
import { projectLocation } from "@/utils/geometry/camera";

import { createTestRenderer } from "../../support/rendering/createTestRenderer";
import {
    createComposerOptions,
    createImage,
    createScan,
    decodeImage,
    findMarker,
    formatMarker,
    getDistance,
    getMercatorPoint,
    listPoints
} from "../../support/rendering/testImages";

const renderer = createTestRenderer();

const CENTER = [80, 120];
const RADAR_BOUNDS = { n: 45, s: 30, e: -85, w: -105 };
const WORLD_BOUNDS = { n: 85.0511, s: -85.0511, e: 180, w: -180 };
const CAPTION = { title: "Sep 26, 2024 · 10:51 AM", subtitle: "14:51 UTC · NOAA" };

const composeImage = async (options, frame) => {
    const composer = await renderer.createComposer(options);
    const bytes = await composer.composeFrame({ radar: null, caption: null, ...frame });
    await composer.dispose();
    return decodeImage(bytes);
};

const createSquare = (color, shapes) =>
    createImage({ width: 400, height: 400, color, shapes });

const createMarkedMap = (bounds, location, color) =>
    createSquare(
        color,
        formatMarker(getMercatorPoint({ bounds, width: 400, height: 400 }, location))
    );

const expectColor = (pixel, expected) =>
    expected.forEach((value, channel) =>
        expect(Math.abs(pixel[channel] - value)).toBeLessThanOrEqual(3)
    );

describe("geometry", () => {
    const EAST = { layer: "east_full", width: 1808 };
    const WEST = { layer: "west_full", satellite: "west", width: 1808 };

    test.each([
        ["the default camera", {}, {}, { lat: 44, lon: -90 }],
        ["60° N", { lat: 60, zoom: -0.5 }, { width: 250 }, { lat: 30, lon: -85 }],
        ["zoom 7", { zoom: 7 }, { width: 2500 }, { lat: 38.2, lon: -96.1 }],
        ["bearing 140", { bearing: 140, zoom: 3 }, EAST, { lat: 41, lon: -93 }],
        ["the antimeridian", { lat: 5, lon: 178, zoom: 3 }, WEST, { lat: 9, lon: -178 }]
    ])("a scan matches the camera model at %s", async (_, camera, frame, location) => {
        const options = await createComposerOptions({ camera });
        const scan = await createScan({ ...frame, markers: [location] });

        const image = await composeImage(options, scan);

        const expected = projectLocation(options.view, location);
        expect(getDistance(findMarker(image), expected)).toBeLessThan(1);
    });

    test("radar matches the camera model at zoom 10", async () => {
        const location = { lat: 38.02, lon: -96.01 };
        const bounds = { n: 38.2, s: 37.8, e: -95.8, w: -96.2 };
        const options = await createComposerOptions({
            camera: { zoom: 10, bearing: 25 }
        });
        const bytes = await createMarkedMap(bounds, location, "none");

        const image = await composeImage(options, {
            ...(await createScan()),
            radar: { bytes, bounds, opacity: 1 }
        });

        const expected = projectLocation(options.view, location);
        expect(getDistance(findMarker(image), expected)).toBeLessThan(1);
    });

    test("a flat base map is wrapped around the globe", async () => {
        const location = { lat: 50, lon: 170 };
        const options = await createComposerOptions({
            camera: { lat: 60, lon: -170, zoom: -0.5 }
        });
        options.baseMap = {
            belowBytes: await createSquare("black"),
            aboveBytes: await createMarkedMap(WORLD_BOUNDS, location, "none"),
            isFlat: true
        };

        const image = await composeImage(options, await createScan());

        const expected = projectLocation(options.view, location);
        expect(getDistance(findMarker(image), expected)).toBeLessThan(1);
    });

    test("the scan and the base map scale together to the output size", async () => {
        const location = { lat: 44, lon: -90 };
        const options = {
            ...(await createComposerOptions()),
            widthPx: 240,
            heightPx: 360
        };
        const [x, y] = projectLocation(options.view, location);
        options.baseMap.aboveBytes = await createImage({
            ...options.view,
            color: "none",
            shapes: formatMarker([x, y], 1)
        });

        const image = await composeImage(
            options,
            await createScan({ markers: [location] })
        );

        expect(image).toMatchObject({ width: 240, height: 360 });
        expect(getDistance(findMarker(image), [x * 1.5, y * 1.5])).toBeLessThan(1);
    });
});

describe("layers", () => {
    const createFlatOptions = async () => ({
        ...(await createComposerOptions({ camera: { lat: 75, zoom: -2 } })),
        baseMap: {
            belowBytes: await createSquare("blue"),
            aboveBytes: await createSquare("none"),
            isFlat: true
        }
    });

    test("space is black", async () => {
        const image = await composeImage(await createFlatOptions(), await createScan());

        expectColor(image.getPixel([5, 5]), [0, 0, 0]);
    });

    test("a flat base map covers the pole", async () => {
        const options = await createFlatOptions();

        const image = await composeImage(options, await createScan());

        const pole = projectLocation(options.view, { lat: 90, lon: 0 });
        expectColor(image.getPixel(pole), [0, 0, 255]);
    });

    test("the background frame is dimmed over the base map outside the loop", async () => {
        const options = await createComposerOptions({ camera: { lat: -10, lon: -60 } });
        options.background = await createScan({ layer: "east_full", color: "white" });

        const image = await composeImage(options, await createScan());

        expectColor(
            image.getPixel(CENTER),
            Array(3).fill(255 * BACKGROUND_FRAME_OPACITY)
        );
    });

    test("the loop frame covers the background frame", async () => {
        const options = await createComposerOptions();
        options.background = await createScan({ layer: "east_full", color: "white" });

        const image = await composeImage(options, await createScan({ color: "#204060" }));

        expectColor(image.getPixel(CENTER), [0x20, 0x40, 0x60]);
    });

    test.each([0, 0.3, 1])("radar is drawn at opacity %s", async (opacity) => {
        const radar = { bytes: await createSquare("red"), bounds: RADAR_BOUNDS, opacity };
        const scan = await createScan({ color: "blue" });

        const image = await composeImage(await createComposerOptions(), {
            ...scan,
            radar
        });

        expectColor(image.getPixel(CENTER), [255 * opacity, 0, 255 * (1 - opacity)]);
    });

    test("radar is not drawn outside its bounds", async () => {
        const options = await createComposerOptions();
        const radar = {
            bytes: await createSquare("red"),
            bounds: RADAR_BOUNDS,
            opacity: 1
        };

        const image = await composeImage(options, { ...(await createScan()), radar });

        const point = projectLocation(options.view, { lat: 26, lon: -96 });
        expectColor(image.getPixel(point), [0, 0, 0]);
    });

    test("the upper base map covers radar", async () => {
        const options = await createComposerOptions();
        options.baseMap.aboveBytes = await createSquare("lime");
        const radar = {
            bytes: await createSquare("red"),
            bounds: RADAR_BOUNDS,
            opacity: 1
        };

        const image = await composeImage(options, { ...(await createScan()), radar });

        expectColor(image.getPixel(CENTER), [0, 255, 0]);
    });
});

describe("caption", () => {
    const listDarkPoints = async (caption) => {
        const options = await createComposerOptions({ camera: { zoom: 5 } });
        const scan = await createScan({ color: "white" });
        const image = await composeImage(options, { ...scan, caption });
        return listPoints(image).filter((point) => image.getPixel(point)[1] < 110);
    };

    test("it has a dark plate over white cloud, near the bottom", async () => {
        const points = await listDarkPoints(CAPTION);

        expect(points.length).toBeGreaterThan(500);
        expect(Math.min(...points.map(([, y]) => y))).toBeGreaterThan(190);
    });

    test("a long title stays inside the frame", async () => {
        const points = await listDarkPoints({
            ...CAPTION,
            title: CAPTION.title.repeat(4)
        });

        expect(Math.max(...points.map(([x]) => x))).toBeLessThan(155);
    });

    test("nothing is drawn without one", async () => {
        expect(await listDarkPoints(null)).toEqual([]);
    });
});

test("composeFrame rejects after dispose", async () => {
    const composer = await renderer.createComposer(await createComposerOptions());
    await composer.dispose();

    await expect(composer.composeFrame(await createScan())).rejects.toThrow(
        "after dispose"
    );
});
