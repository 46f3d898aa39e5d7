import { frameShown } from "@/state/reducers/playbackReducer";
import { selectDisplayedRadarFrame } from "@/state/selectors/radarSelectors";
import { RADAR_REGIONS } from "@/utils/layers";

import { decodePixels } from "../acceptance/support/pixels";
import { getNoaaPath } from "./support/getNoaaPath";
import { createLocationGrid, readLayerPixels } from "./support/mapPixels";
import { matchSourceImage } from "./support/matchSourceImage";
import {
    closeReplayServers,
    moveCamera,
    openReplay,
    pausePlayback,
    waitForImages
} from "./support/openReplay";

const NEWEST_NAME = "CONUS_L2_CREF_QCD_20260511_231842_2048x1024.png";
// Storms from the Louisiana coast to the Florida Panhandle.
const GULF_COAST = { w: -92, e: -85, s: 27.5, n: 32.5 };
const SOURCE_SIZE = { width: 2048, height: 1024 };

const getSourcePoint = ({ lat, lon }) => {
    const { w, s, e, n } = RADAR_REGIONS.conus;
    return [
        ((lon - w) / (e - w)) * SOURCE_SIZE.width,
        ((n - lat) / (n - s)) * SOURCE_SIZE.height
    ];
};

afterEach(closeReplayServers);

test("the newest radar scan lies on the Gulf Coast, to the source pixel", async () => {
    const app = await openReplay({ layer: "conus", directory: getNoaaPath() });
    await moveCamera(app, { lat: 30, lon: -88.5, zoom: 5.5 });
    await app.page.getByText("Radar", { exact: true }).click();
    await pausePlayback(app);
    await app.dispatch(frameShown(null));
    await app.waitForState(selectDisplayedRadarFrame);
    await waitForImages(app);
    await app.saveScreenshot("captures-radar");

    const { shift, correlation } = await matchSourceImage({
        app,
        pixels: await readLayerPixels(app, ["radar-"]),
        source: await decodePixels(getNoaaPath("radar", NEWEST_NAME)),
        locations: createLocationGrid(GULF_COAST, 100),
        getSourcePoint
    });

    expect(shift).toEqual([0, 0]);
    expect(correlation).toBeGreaterThan(0.9);
});
