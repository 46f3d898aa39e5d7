import sharp from "sharp";

import { openApp } from "../support/openApp";

const SIZE = { width: 200, height: 250 };

// Runs in the page.
const downloadRadarImage = async (image) => {
    const { fileSystem, imageryService } = window.skyspool.services;
    const url = imageryService.getRadarImageUrl(image);
    const uri = `${fileSystem.cacheDirectory}/radar.png`;
    await fileSystem.download({ url, uri });
    return [...(await fileSystem.readBytes(uri))];
};

const readRadarImage = async (bounds) => {
    const { page } = await openApp({ options: { rendersApp: false } });
    const image = {
        ...SIZE,
        bounds,
        region: "conus",
        scanTime: "2026-06-01T18:00:00.000Z"
    };
    return sharp(Buffer.from(await page.evaluate(downloadRadarImage, image)));
};

const getEchoRatio = async (image) => (await image.stats()).channels[3].mean / 255;

test("a radar URL downloads as a PNG of the requested size", async () => {
    const image = await readRadarImage({ w: -130, s: 20, e: -60, n: 55 });

    expect(await image.metadata()).toMatchObject({ format: "png", ...SIZE });
});

test("the box around the squall line is mostly echoes", async () => {
    const image = await readRadarImage({ w: -100, s: 35, e: -95, n: 40 });

    expect(await getEchoRatio(image)).toBeGreaterThan(0.5);
});

test("a box outside the mosaic is empty", async () => {
    const image = await readRadarImage({ w: 140, s: 10, e: 150, n: 20 });

    expect(await getEchoRatio(image)).toBe(0);
});
