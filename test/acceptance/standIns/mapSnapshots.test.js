import { FIXTURE_STYLE, openMapFixture } from "../support/openMapFixture";
import { decodePixels } from "../support/pixels";

const createSnapshot = (fixture, options) =>
    fixture.page.evaluate(
        (value) =>
            window.skyspool.services.mapLibre.StaticMapImageManager.createImage(value),
        {
            mapStyle: FIXTURE_STYLE,
            center: [0, 0],
            zoom: 0,
            width: 300,
            height: 400,
            ...options
        }
    );

const decodeDataUrl = (dataUrl) =>
    decodePixels(Buffer.from(dataUrl.split(",")[1], "base64"));

describe("snapshots of the map stand-in", () => {
    test("have the device's density", async () => {
        const fixture = await openMapFixture({ deviceScaleFactor: 2.5 });

        const pixels = await decodeDataUrl(
            await createSnapshot(fixture, { output: "base64" })
        );

        expect(pixels).toMatchObject({ width: 750, height: 1000 });
    });

    test("leave space transparent", async () => {
        const fixture = await openMapFixture();

        const pixels = await decodeDataUrl(
            await createSnapshot(fixture, { output: "base64" })
        );

        expect(pixels.getPixel([150, 200])).toEqual([0, 0, 255, 255]);
        expect(pixels.getPixel([5, 5])[3]).toBe(0);
    });

    test("are written to the cache for the file output", async () => {
        const fixture = await openMapFixture();

        const uri = await createSnapshot(fixture, { output: "file" });

        expect(uri).toMatch(/^file:\/\/\/cache\/.*\.png$/);
        expect(await fixture.callService("fileSystem", "exists", uri)).toBe(true);
    });

    test("fail when an image source is out of view", async () => {
        const fixture = await openMapFixture();
        const url = "file:///cache/frame.png";
        const coordinates = [
            [100, 10],
            [110, 10],
            [110, 0],
            [100, 0]
        ];
        const mapStyle = {
            ...FIXTURE_STYLE,
            sources: { frame: { type: "image", url, coordinates } },
            layers: [{ id: "frame", type: "raster", source: "frame" }]
        };
        await fixture.writeImage(url);

        const snapshot = createSnapshot(fixture, { mapStyle, zoom: 5, output: "base64" });

        await expect(snapshot).rejects.toThrow("out of view");
    });
});
