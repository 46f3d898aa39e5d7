import { selectLoadedFrames } from "@/state/selectors/loopSelectors";
import { getScanLocation } from "@/utils/geometry/fixedGrid";
import { getFixedExtent } from "@/utils/layers";

import { getNoaaPath } from "./support/getNoaaPath";
import {
    IMAGERY_LAYERS,
    createRange,
    getBrightness,
    projectLocations,
    readLayerPixels
} from "./support/mapPixels";
import { measureBorderOffsets } from "./support/measureBorderOffsets";
import {
    closeReplayServers,
    collectShownTimes,
    moveCamera,
    openReplay,
    pausePlayback
} from "./support/openReplay";

const HELENE_EYE = { lat: 24.6, lon: -85.6 };
const BORDERS = [
    { name: "Kansas and Nebraska", lat: 40, lon: [-101, -96.5] },
    { name: "Kansas and Oklahoma", lat: 37, lon: [-99.5, -95.5] },
    { name: "Colorado and Kansas", lat: [37.6, 39.4], lon: -102.048 },
    { name: "New Mexico and Texas", lat: [32.7, 35.8], lon: -103.05 }
];

const openHelene = () =>
    openReplay({ layer: "conus", directory: getNoaaPath("conus-east") });

/** Returns the locations of a grid over a rectangle of the 625x375 source. */
const listSourceLocations = ({ columns, rows }) => {
    const { left, right, top } = getFixedExtent("conus", "east");
    const pixelAngle = (right - left) / 625;
    return createRange(...rows, 8).flatMap((row) =>
        createRange(...columns, 20).map((column) =>
            getScanLocation(
                { x: left + column * pixelAngle, y: top - row * pixelAngle },
                "east"
            )
        )
    );
};

/** Resolves how many of the rectangle's 160 grid points the loop draws on. */
const countDrawnPoints = async (app, rectangle) => {
    const points = await projectLocations(app, listSourceLocations(rectangle));
    const loopPixels = await readLayerPixels(app, IMAGERY_LAYERS);
    const oceanPixels = await readLayerPixels(app, []);
    return points.filter(
        (point) => getBrightness(loopPixels, point) !== getBrightness(oceanPixels, point)
    ).length;
};

afterEach(closeReplayServers);

test("Hurricane Helene plays through every frame", async () => {
    const app = await openHelene();
    const frames = selectLoadedFrames(await moveCamera(app, { ...HELENE_EYE, zoom: 4 }));

    expect(await collectShownTimes(app, 6)).toEqual(
        frames.map((frame) => frame.scanTime)
    );
    await app.saveScreenshot("captures-helene");
});

test("the burned-in state lines lie within one source pixel of the base map's", async () => {
    const app = await openHelene();
    await moveCamera(app, { lat: 37, lon: -99.5, zoom: 4.8 });
    await pausePlayback(app);
    await app.saveScreenshot("captures-helene-state-lines");

    const offsets = await measureBorderOffsets(app, BORDERS);

    expect(Math.max(...offsets)).toBeLessThan(1);
});

test("the caption and the logo are masked, and the rows above them are not", async () => {
    const app = await openHelene();
    await moveCamera(app, { lat: 20, lon: -88, zoom: 2.6 });
    await pausePlayback(app);
    await app.saveScreenshot("captures-helene-masks");

    expect({
        caption: await countDrawnPoints(app, { columns: [1, 624], rows: [359, 375] }),
        logo: await countDrawnPoints(app, { columns: [12, 52], rows: [318, 359] }),
        imagery: await countDrawnPoints(app, { columns: [100, 250], rows: [320, 345] })
    }).toEqual({ caption: 0, logo: 0, imagery: 160 });
});
