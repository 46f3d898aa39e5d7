import { openMapFixture } from "../support/openMapFixture";
import { waitUntil } from "../support/waitUntil";

const CENTER = [195, 422];
const RED = [255, 0, 0, 255];
const GREEN = [0, 255, 0, 255];
const BLUE = [0, 0, 255, 255];
const COORDINATES = [
    [-10, 10],
    [10, 10],
    [10, -10],
    [-10, -10]
];

const createImageNode = (name, layerProps) => [
    "ImageSource",
    { key: name, id: name, url: `file:///cache/${name}.png`, coordinates: COORDINATES },
    ["Layer", { id: name, type: "raster", ...layerProps }]
];

const createLoopNodes = (visibleName) =>
    ["red", "green"].map((name) =>
        createImageNode(name, {
            layout: { visibility: name === visibleName ? "visible" : "none" }
        })
    );

describe("layers of the map stand-in", () => {
    let fixture;

    const waitForCenterColor = (color) =>
        waitUntil(
            async () => `${(await fixture.readPixels()).getPixel(CENTER)}` === `${color}`,
            {
                description: `the color ${color}`
            }
        );

    beforeEach(async () => {
        fixture = await openMapFixture();
        await fixture.writeImage("file:///cache/red.png", { color: "#f00" });
        await fixture.writeImage("file:///cache/green.png", { color: "#0f0", width: 32 });
    });

    test("switches visibility without drawing a blank frame", async () => {
        await fixture.renderMap({ children: createLoopNodes("red") });
        await waitForCenterColor(RED);
        await fixture.page.evaluate(([x, y]) => {
            const glMap = window.skyspool.services.mapLibre.getGlMap();
            const gl = glMap.getCanvas().getContext("webgl2");
            const pixel = new Uint8Array(4);
            window.drawnColors = new Set();
            glMap.on("render", () => {
                gl.readPixels(x, y, 1, 1, gl.RGBA, gl.UNSIGNED_BYTE, pixel);
                window.drawnColors.add(pixel.join());
            });
        }, CENTER);

        await fixture.renderMap({ children: createLoopNodes("green") });
        await waitForCenterColor(GREEN);
        await fixture.renderMap({ children: createLoopNodes("red") });
        await waitForCenterColor(RED);

        const drawnColors = await fixture.page.evaluate(() => [...window.drawnColors]);
        expect(drawnColors.sort()).toEqual([GREEN.join(), RED.join()]);
    });

    test("draws a layer below the one that beforeId names", async () => {
        await fixture.renderMap({
            children: [
                createImageNode("red"),
                createImageNode("green", { beforeId: "red" })
            ]
        });
        await fixture.waitForMap();

        const layerOrder = await fixture.page.evaluate(() =>
            window.skyspool.services.mapLibre.getGlMap().getLayersOrder()
        );
        expect(layerOrder).toEqual(["ocean", "green", "red"]);
    });

    test("removes an unmounted source and keeps the peak pixel count", async () => {
        await fixture.renderMap({ children: createLoopNodes("green") });
        await waitForCenterColor(GREEN);

        await fixture.renderMap({ children: createLoopNodes("green").slice(0, 1) });
        await waitForCenterColor(BLUE);

        expect(await fixture.callService("mapLibre", "getImageSources")).toMatchObject([
            { id: "red", width: 16, height: 16, isVisible: false }
        ]);
        expect(await fixture.callService("mapLibre", "getPeakPixelCount")).toBe(48 * 16);
    });
});
