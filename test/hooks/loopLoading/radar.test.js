import { cameraStopped, layerSelected } from "@/state/reducers/globeReducer";
import { radarToggled } from "@/state/reducers/loopsReducer";
import { settingsChanged } from "@/state/reducers/settingsReducer";
import { selectMountedImages } from "@/state/selectors/imageSelectors";
import { selectLoadedFrames } from "@/state/selectors/loopSelectors";
import {
    selectDisplayedRadarFrame,
    selectShownRadarFrames
} from "@/state/selectors/radarSelectors";
import { MINUTE_MS } from "@/utils/durations";

import { advanceTime, installFakeClock } from "../../support/fakeClock";
import { launchLoops } from "../../support/launchLoops";

installFakeClock();

const launchWithRadar = (...actions) =>
    launchLoops({ actions: [radarToggled(), ...actions] });

const getRadarUrls = (app) =>
    app.feed.downloadedUrls.filter((url) => url.includes("radar"));

const getRadarImages = (app) =>
    app.select(selectMountedImages).filter((image) => image.role === "radar");

test("every satellite frame shows a radar scan from within a minute of it", async () => {
    const app = await launchWithRadar();

    const radarFrames = app.select(selectShownRadarFrames);
    const offsets = app
        .select(selectLoadedFrames)
        .map(
            (frame, index) =>
                Date.parse(frame.scanTime) - Date.parse(radarFrames[index].scanTime)
        );

    expect(Math.max(...offsets.map(Math.abs))).toBeLessThanOrEqual(MINUTE_MS);
});

test("the newest frame shows a new scan as it arrives", async () => {
    const app = await launchWithRadar();

    await advanceTime(2 * MINUTE_MS);

    expect(app.select(selectDisplayedRadarFrame).scanTime).toBe(
        "2026-10-07T18:02:00.000Z"
    );
});

test("scans that no frame shows are unmounted", async () => {
    const app = await launchWithRadar();

    await advanceTime(30 * MINUTE_MS);

    expect(getRadarImages(app)).toHaveLength(12);
});

test("turning radar off unmounts every scan", async () => {
    const app = await launchWithRadar();

    await app.dispatch(radarToggled());

    expect(getRadarImages(app)).toEqual([]);
});

test("an opacity change downloads nothing", async () => {
    const app = await launchWithRadar();
    const downloadCount = app.feed.downloadedUrls.length;

    await app.dispatch(settingsChanged({ radarOpacity: 30 }));

    expect(app.feed.downloadedUrls).toHaveLength(downloadCount);
});

test("zooming in replaces each scan with an image of a smaller box", async () => {
    const app = await launchWithRadar();

    await app.dispatch(cameraStopped({ lat: 37.5, lon: -97.5, zoom: 8, bearing: 0 }));

    expect(getRadarImages(app).map((image) => image.bounds)).toEqual(
        Array(12).fill({ n: 40, s: 35, e: -95, w: -100 })
    );
});

test("the region follows the camera", async () => {
    const app = await launchWithRadar();

    await app.dispatch(cameraStopped({ lat: 21, lon: -157, zoom: 5, bearing: 0 }));

    expect(app.select(selectDisplayedRadarFrame).url).toContain("hawaii");
});

test("a frame older than the radar's history shows no scan", async () => {
    const app = await launchWithRadar(
        layerSelected({ layer: "east_full" }),
        settingsChanged({ loopLength: 24 })
    );

    expect(app.select(selectShownRadarFrames)[0]).toBeNull();
});

test("a time that the server may have dropped is never requested", async () => {
    const app = await launchWithRadar();
    app.feed.overrideListing = () => Promise.reject(new Error("Status 503"));
    app.setIsEnabled(false);
    jest.setSystemTime(Date.now() + 180 * MINUTE_MS);
    const requestCount = getRadarUrls(app).length;

    app.setIsEnabled(true);
    await app.dispatch(cameraStopped({ lat: 37.5, lon: -97.5, zoom: 8, bearing: 0 }));

    expect(getRadarUrls(app)).toHaveLength(requestCount);
});
