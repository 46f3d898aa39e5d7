import { getMesoscaleExtent } from "@/utils/layers";

import {
    createScan,
    decodeImage,
    findMarker,
    getDistance,
    getMercatorPoint,
    listPoints
} from "../support/rendering/testImages";
import { openApp } from "./support/openApp";

// Skia's CPU backend, which the unit tests use, has its own arithmetic and no mipmaps in
// a runtime shader. These tests cover the GPU backend.

const reprojectOnGpu = async (scan, plan) => {
    const app = await openApp({ options: { rendersApp: false } });
    const request = { ...scan, ...plan };
    const { bytes } = await app.callService("frameRenderer", "reprojectFrame", request);
    return decodeImage(bytes);
};

test("a marker lands within one source pixel on the GPU", async () => {
    const location = { lat: 41.59, lon: -93.62 };
    const scan = await createScan({
        layer: "meso1",
        extent: getMesoscaleExtent({ x: -0.04088, y: 0.11088 }),
        width: 2000,
        markers: [location]
    });
    // A source pixel is about 5 pixels wide here.
    const bounds = { n: 41.7, s: 41.55, e: -93.5, w: -93.7 };
    const plan = { bounds, width: 150, height: 150 };

    const image = await reprojectOnGpu(scan, plan);

    expect(getDistance(findMarker(image), getMercatorPoint(plan, location))).toBeLessThan(
        3
    );
});

test("fine stripes become an even gray in a much smaller image", async () => {
    const stripes = Array.from(
        { length: 625 },
        (_, index) => `<rect x="${4 * index}" width="2" height="100%" fill="white"/>`
    );
    const scan = await createScan({ width: 2500, shapes: stripes.join("") });
    const bounds = { n: 42, s: 30, e: -80, w: -100 };

    const image = await reprojectOnGpu(scan, { bounds, width: 60, height: 40 });

    const levels = listPoints(image).map((point) => image.getPixel(point)[0]);
    expect(Math.max(...levels) - Math.min(...levels)).toBeLessThan(20);
});
