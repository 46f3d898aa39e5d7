import { selectLoadedFrames } from "@/state/selectors/loopSelectors";

import { getNoaaPath } from "./support/getNoaaPath";
import { measureBorderOffsets } from "./support/measureBorderOffsets";
import {
    closeReplayServers,
    collectShownTimes,
    moveCamera,
    openReplay,
    pausePlayback,
    waitForImages
} from "./support/openReplay";

const CROP_CENTER = { x: -0.04088, y: 0.11088 };
const BORDERS = [
    { name: "Kansas and Nebraska", lat: 40, lon: [-97, -95.6] },
    { name: "Kansas and Missouri", lat: [37.8, 38.9], lon: -94.612 }
];

const openCrops = () =>
    openReplay({
        layer: "meso1",
        directory: getNoaaPath("mesoscale"),
        mesoscale: { center: CROP_CENTER }
    });

afterEach(closeReplayServers);

test("the mesoscale crops play through every frame", async () => {
    const app = await openCrops();
    const frames = selectLoadedFrames(await waitForImages(app));

    expect(await collectShownTimes(app, 6)).toEqual(
        frames.map((frame) => frame.scanTime)
    );
    await app.saveScreenshot("captures-mesoscale");
});

test("the burned-in state lines lie within one source pixel of the base map's", async () => {
    const app = await openCrops();
    await moveCamera(app, { lat: 39, lon: -95.6, zoom: 7 });
    await pausePlayback(app);
    await app.saveScreenshot("captures-mesoscale-state-lines");

    const offsets = await measureBorderOffsets(app, BORDERS);

    expect(Math.max(...offsets)).toBeLessThan(1);
});
