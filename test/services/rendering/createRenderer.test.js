import { createRenderer } from "@/services/rendering/createRenderer";
import { getFootprintBounds } from "@/utils/geometry/footprint";

import { createTestRenderer } from "../../support/rendering/createTestRenderer";
import {
    createImage,
    createScan,
    decodeImage,
    getMercatorPoint,
    listPoints
} from "../../support/rendering/testImages";

const renderer = createTestRenderer();

const KANSAS = { bounds: { n: 40, s: 37, e: -95, w: -102 }, width: 40, height: 20 };

const reprojectScan = async (scan, plan) =>
    decodeImage((await renderer.reprojectFrame({ ...scan, ...plan })).bytes);

const planFootprint = (scan) => ({
    bounds: getFootprintBounds(scan),
    width: 240,
    height: 240
});

const getMaxVisibleRed = (image) =>
    Math.max(
        ...listPoints(image)
            .map(image.getPixel)
            .map(([red, , , alpha]) => (red * alpha) / 255)
    );

describe("masks", () => {
    test.each([
        ["caption of a sector", "conus", 625, 'y="359" width="625" height="16"'],
        ["logo of a sector", "conus", 625, 'x="12" y="318" width="39" height="40"'],
        ["caption of a full disk", "east_full", 678, 'y="662" width="678" height="16"']
    ])("the %s is not drawn", async (_, layer, width, attributes) => {
        const shapes = `<rect ${attributes} fill="white"/>`;
        const scan = await createScan({ layer, width, shapes });

        const image = await reprojectScan(scan, planFootprint(scan));

        expect(getMaxVisibleRed(image)).toBeLessThan(5);
    });

    test("a sector's edge fades from opaque to transparent", async () => {
        const scan = await createScan({ color: "white" });
        const bounds = { n: 30.1, s: 30, e: -58, w: -63 };

        const image = await reprojectScan(scan, { bounds, width: 50, height: 1 });

        const alphas = listPoints(image).map((point) => image.getPixel(point)[3]);
        expect([alphas[0], alphas.at(-1)]).toEqual([255, 0]);
        expect(alphas.filter((alpha) => alpha > 0 && alpha < 255).length).toBeGreaterThan(
            5
        );
    });

    test("a full disk fades out 75° from the point below the satellite", async () => {
        const scan = await createScan({ layer: "east_full", color: "white" });
        const plan = { bounds: { n: 1, s: -1, e: 20, w: -20 }, width: 80, height: 4 };

        const image = await reprojectScan(scan, plan);

        const getAlpha = (lon) =>
            image.getPixel(getMercatorPoint(plan, { lat: 0, lon }))[3];
        expect([-7, 1, 19].map(getAlpha)).toEqual([255, 0, 0]);
        expect(Math.abs(getAlpha(-3) - 128)).toBeLessThan(30);
    });
});

describe("antimeridian", () => {
    const createGradientScan = () =>
        createScan({
            layer: "west_full",
            satellite: "west",
            color: "url(#ramp)",
            shapes: '<linearGradient id="ramp"><stop/><stop offset="1" stop-color="white"/></linearGradient>'
        });
    const readRow = async (w, e) => {
        const plan = { bounds: { n: 1, s: 0, e, w }, width: 60, height: 1 };
        const image = await reprojectScan(await createGradientScan(), plan);
        return listPoints(image).map((point) => image.getPixel(point)[0]);
    };

    test("an image is continuous across it", async () => {
        const row = await readRow(-190, -160);

        const steps = row.slice(1).map((value, index) => Math.abs(value - row[index]));
        expect(Math.max(...steps)).toBeLessThanOrEqual(3);
        expect(row.at(-1) - row[0]).toBeGreaterThan(40);
    });

    test("bounds on either side of it give the same image", async () => {
        expect(await readRow(165, 185)).toEqual(await readRow(-195, -175));
    });
});

describe("output", () => {
    test("it has the requested size", async () => {
        const image = await reprojectScan(await createScan(), KANSAS);

        expect(image).toMatchObject({ width: 40, height: 20 });
    });

    test("it is a JPEG file inside the sector", async () => {
        const result = await renderer.reprojectFrame({
            ...(await createScan()),
            ...KANSAS
        });

        expect(result.extension).toBe("jpg");
        expect([...result.bytes.subarray(0, 2)]).toEqual([0xff, 0xd8]);
    });

    test("it is a WebP file where it needs alpha", async () => {
        const scan = await createScan();

        const result = await renderer.reprojectFrame({ ...scan, ...planFootprint(scan) });

        expect(result.extension).toBe("webp");
        expect(Buffer.from(result.bytes).toString("latin1", 8, 12)).toBe("WEBP");
    });
});

describe("dither", () => {
    /** Returns how far each opaque channel of a gray scan's WebP file is from `level`. */
    const listOffsets = async (level) => {
        const scan = await createScan({ color: `rgb(${level},${level},${level})` });
        const image = await reprojectScan(scan, planFootprint(scan));
        return listPoints(image)
            .map(image.getPixel)
            .filter(([, , , alpha]) => alpha === 255)
            .flatMap((pixel) => pixel.slice(0, 3))
            .map((value) => value - level);
    };

    const getMean = (values) =>
        values.reduce((sum, value) => sum + value) / values.length;

    test("it changes a channel by up to 2 levels", async () => {
        expect(new Set(await listOffsets(128))).toEqual(new Set([-2, -1, 0, 1, 2]));
    });

    test("it keeps the mean brightness", async () => {
        expect(getMean(await listOffsets(128))).toBeCloseTo(0, 1);
    });

    test("it is the same in different scans, so a loop does not flicker", async () => {
        const darkOffsets = await listOffsets(64);
        const lightOffsets = await listOffsets(192);

        const differences = darkOffsets.map((offset, index) =>
            Math.abs(offset - lightOffsets[index])
        );
        expect(getMean(differences)).toBeCloseTo(0, 1);
    });
});

describe("bad input", () => {
    const reprojectBytes = async (sourceBytes) =>
        renderer.reprojectFrame({ ...(await createScan()), ...KANSAS, sourceBytes });

    test.each(["jpeg", "png"])("a truncated %s file rejects", async (format) => {
        const bytes = await createImage({
            width: 625,
            height: 375,
            color: "red",
            format
        });

        await expect(reprojectBytes(bytes.slice(0, -100))).rejects.toThrow("truncated");
    });

    test.each([
        ["an empty file", ""],
        ["an HTML page", "<html><body>Service unavailable</body></html>"]
    ])("%s rejects", async (_, text) => {
        const bytes = new Uint8Array(Buffer.from(text));

        await expect(reprojectBytes(bytes)).rejects.toThrow("Cannot decode");
    });

    test("a failed frame does not affect the frame queued after it", async () => {
        const { sourceBytes } = await createScan();

        const results = await Promise.allSettled([
            reprojectBytes(new Uint8Array(100)),
            reprojectBytes(sourceBytes)
        ]);

        expect(results.map(({ status }) => status)).toEqual(["rejected", "fulfilled"]);
    });
});

test("the drawing thread gets one call at a time", async () => {
    const request = { ...(await createScan()), ...KANSAS };
    const events = [];
    const { reprojectFrame } = createRenderer(async () => {
        events.push("start");
        await new Promise((resolve) => setImmediate(resolve));
        events.push("end");
    });

    await Promise.all([reprojectFrame(request), reprojectFrame(request)]);

    expect(events).toEqual(["start", "end", "start", "end"]);
});

test("the drawing thread gets bytes that cover their whole buffer", async () => {
    const scan = await createScan();
    const sourceBytes = Uint8Array.of(0, ...scan.sourceBytes).subarray(1);
    const callWorklet = jest.fn();

    await createRenderer(callWorklet).reprojectFrame({ ...scan, ...KANSAS, sourceBytes });

    const { pass } = callWorklet.mock.calls[0][1];
    expect(new Uint8Array(pass.bytes.buffer)).toEqual(scan.sourceBytes);
});

test("warmUp draws an image", async () => {
    expect(await renderer.warmUp()).toBe(true);
});

test("warmUp resolves when the GPU is unavailable", async () => {
    const { warmUp } = createRenderer(() => Promise.reject(new Error("No GPU context")));

    expect(await warmUp()).toBe(false);
});
