import { decodePixels } from "../../acceptance/support/pixels";

export const IMAGERY_LAYERS = ["loop-", "pausedFrame-"];

const CANVAS_ONLY_STYLE = "body * { visibility: hidden } canvas { visibility: visible }";

// Runs in the page. A layer's zoom range hides it without touching what the app sets.
const showOnlyLayers = (prefixes) => {
    const glMap = window.skyspool.services.mapLibre.getGlMap();
    const hiddenLayers = glMap
        .getStyle()
        .layers.filter(({ id }) => !prefixes.some((prefix) => id.startsWith(prefix)));
    hiddenLayers.forEach(({ id }) => glMap.setLayerZoomRange(id, 23, 24));
    return hiddenLayers.map(({ id, minzoom = 0, maxzoom = 24 }) => [
        id,
        minzoom,
        maxzoom
    ]);
};

// Runs in the page.
const restoreLayers = (zoomRanges) => {
    const glMap = window.skyspool.services.mapLibre.getGlMap();
    zoomRanges
        .filter(([id]) => glMap.getLayer(id))
        .forEach((zoomRange) => glMap.setLayerZoomRange(...zoomRange));
};

/** Resolves the map's pixels with only the ocean and the layers whose id has a prefix. */
export const readLayerPixels = async (app, prefixes) => {
    const zoomRanges = await app.page.evaluate(showOnlyLayers, ["ocean", ...prefixes]);
    await app.waitForMap();
    const screenshot = await app.page.screenshot({ style: CANVAS_ONLY_STYLE });
    await app.page.evaluate(restoreLayers, zoomRanges);
    await app.waitForMap();
    return decodePixels(screenshot);
};

export const projectLocations = (app, locations) =>
    app.page.evaluate((values) => {
        const glMap = window.skyspool.services.mapLibre.getGlMap();
        return values.map(({ lat, lon }) => {
            const { x, y } = glMap.project([lon, lat]);
            return [x, y];
        });
    }, locations);

export const getBrightness = (pixels, [x, y]) => {
    if (x < 0 || y < 0 || x >= pixels.width || y >= pixels.height) {
        throw new Error(`Point ${x}, ${y} is outside the image`);
    }
    const [red, green, blue] = pixels.getPixel([x, y]);
    return (red + green + blue) / 3;
};

/** Returns `count` evenly spaced numbers, with both ends. */
export const createRange = (start, end, count) =>
    Array.from(
        { length: count },
        (_, index) => start + ((end - start) * index) / (count - 1)
    );

export const createLocationGrid = ({ w, s, e, n }, count) =>
    createRange(s, n, count).flatMap((lat) =>
        createRange(w, e, count).map((lon) => ({ lat, lon }))
    );

export const getMean = (values) =>
    values.reduce((sum, value) => sum + value) / values.length;
