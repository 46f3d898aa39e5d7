import env from "@/env";
import { layerSelected } from "@/state/reducers/globeReducer";
import { radarToggled } from "@/state/reducers/loopsReducer";
import { selectMountedImages } from "@/state/selectors/imageSelectors";
import { selectLoadedFrames } from "@/state/selectors/loopSelectors";
import { HOUR_MS, MINUTE_MS } from "@/utils/durations";

import { advanceTime, installFakeClock } from "../../support/fakeClock";
import { launchLoops } from "../../support/launchLoops";

// The stub feed's files have 8 to 20 bytes, so this holds about three loops.
const MAX_CACHE_BYTES = 1500;

installFakeClock();

const measureResources = async (app) => {
    const { fileSystem } = app;
    const listFiles = (name) =>
        fileSystem.listFiles(`${fileSystem.cacheDirectory}/${name}`);
    const files = [...(await listFiles("frames")), ...(await listFiles("reprojections"))];
    return {
        timerCount: jest.getTimerCount(),
        imageCount: app.select(selectMountedImages).length,
        stateLength: JSON.stringify(app.select((state) => state)).length,
        cacheByteCount: files.reduce((sum, file) => sum + file.byteCount, 0)
    };
};

test("twelve hours on a mesoscale layer with radar leave every resource bounded", async () => {
    jest.replaceProperty(env, "MAX_CACHE_BYTES", MAX_CACHE_BYTES);
    const app = await launchLoops({
        actions: [layerSelected({ layer: "meso1" }), radarToggled()]
    });

    // The list of saved radar scans reaches its full length after six hours.
    await advanceTime(7 * HOUR_MS, MINUTE_MS);
    const earlier = await measureResources(app);
    await advanceTime(5 * HOUR_MS, MINUTE_MS);
    const later = await measureResources(app);

    expect(app.select(selectLoadedFrames).at(-1).scanTime).toBe(
        "2026-10-08T06:00:00.000Z"
    );
    expect(later.timerCount).toBeLessThanOrEqual(earlier.timerCount);
    expect(later.imageCount).toBeLessThanOrEqual(earlier.imageCount);
    expect(later.stateLength).toBeLessThanOrEqual(earlier.stateLength * 1.01);
    expect(later.cacheByteCount).toBeLessThanOrEqual(MAX_CACHE_BYTES);
    expect(app.getPeakPixelCount()).toBeLessThanOrEqual(env.MAX_MOUNTED_PIXEL_COUNT);
}, 300000);
