import env from "@/env";
import { MAX_RUNNING_JOB_COUNT } from "@/state/imageJobs/createImageScheduler";
import { cameraStopped, layerSelected } from "@/state/reducers/globeReducer";
import { radarToggled } from "@/state/reducers/loopsReducer";
import { playbackPaused, playbackStarted } from "@/state/reducers/playbackReducer";
import { settingsChanged } from "@/state/reducers/settingsReducer";
import {
    selectMountedImages,
    selectVisibleImage
} from "@/state/selectors/imageSelectors";
import { selectFrames, selectLoadedFrames } from "@/state/selectors/loopSelectors";
import { scrubByStep } from "@/state/thunks/playbackThunks";
import { waitForDelay } from "@/utils/abort";
import { MINUTE_MS } from "@/utils/durations";
import { getFootprintBounds } from "@/utils/geometry/footprint";
import { getMesoscaleExtent } from "@/utils/layers";

import { waitForAbort } from "../../support/createStubFeed";
import { advanceTime, installFakeClock } from "../../support/fakeClock";
import { createDevice, launchLoops } from "../../support/launchLoops";

installFakeClock();

const KANSAS_CLOSE_UP = cameraStopped({ lat: 38, lon: -98, zoom: 6, bearing: 0 });

const getSourceWidth = (image) => Number(image.url.split("/").at(-1));

const hasBlankState = (states) => {
    const visibleImages = states.map((state) => selectVisibleImage(state, "loop"));
    return visibleImages.slice(visibleImages.findIndex(Boolean)).some((image) => !image);
};

test("the newest frame loads first, in a small size", async () => {
    const app = await launchLoops();

    expect(app.feed.downloadedUrls[0]).toBe(
        "stub://conus/east/2026-10-07T18:00:00.000Z/625"
    );
});

test("the second frame is small too, so that the loop moves early", async () => {
    const app = await launchLoops();

    expect(app.feed.downloadedUrls.slice(1, 3)).toContain(
        "stub://conus/east/2026-10-07T17:55:00.000Z/625"
    );
});

test("only the first frame downloads until it completes", async () => {
    const device = createDevice();
    device.feed.overrideDownload = (url, signal) => waitForAbort(signal);

    const app = await launchLoops({ device, loadingDurationMs: 1000 });

    expect(app.feed.downloadedUrls).toHaveLength(1);
});

test("later frames download while the first is being reprojected", async () => {
    const device = createDevice();
    device.frameRenderer.reprojectFrame = () => new Promise(() => {});

    const app = await launchLoops({ device });

    expect(app.feed.downloadedUrls).toHaveLength(MAX_RUNNING_JOB_COUNT);
});

test("an interrupted start shows the small size that it has downloaded", async () => {
    const device = createDevice();
    device.feed.overrideDownload = (url, signal) =>
        url.endsWith("/625") ? undefined : waitForAbort(signal);
    const { reprojectFrame } = device.frameRenderer;
    device.frameRenderer.reprojectFrame = async () => {
        await waitForDelay(2000);
        return reprojectFrame();
    };
    const app = await launchLoops({ device, loadingDurationMs: 1000 });

    app.setIsEnabled(false);
    await advanceTime(2000);
    app.setIsEnabled(true);
    await advanceTime(2000);

    expect(app.select(selectLoadedFrames).map(getSourceWidth)).toEqual([625]);
});

test("the older frames load from newest to oldest", async () => {
    const app = await launchLoops();

    const scanTimes = app.feed.downloadedUrls
        .filter((url) => /conus.*T17/.test(url))
        .map((url) => url.split("/").at(-2));
    const loadingOrder = [...new Set(scanTimes)];

    expect(loadingOrder).toHaveLength(11);
    expect(loadingOrder).toEqual([...loadingOrder].sort().reverse());
});

test("the small images are replaced by the loop's size", async () => {
    const app = await launchLoops();

    expect(new Set(app.select(selectLoadedFrames).map(getSourceWidth)).size).toBe(1);
});

test("the background frame loads after the loop", async () => {
    const app = await launchLoops();

    expect(app.feed.downloadedUrls.at(-1)).toContain("east_full");
    expect(app.select((state) => selectVisibleImage(state, "background"))).not.toBeNull();
});

test("the background frame is renewed by the first poll that finds it 10 min old", async () => {
    const app = await launchLoops();

    await advanceTime(10 * MINUTE_MS);

    expect(app.select((state) => state.surroundings.backgroundFrame.scanTime)).toBe(
        "2026-10-07T18:10:00.000Z"
    );
});

test("a playing loop stops at the layer's playing size after zooming in", async () => {
    const app = await launchLoops();

    await app.dispatch(KANSAS_CLOSE_UP);

    expect(app.select(selectLoadedFrames).map(getSourceWidth)).toEqual(
        Array(12).fill(2500)
    );
});

test("a paused frame gets the full-resolution source", async () => {
    const app = await launchLoops({ actions: [KANSAS_CLOSE_UP] });

    await app.dispatch(playbackPaused());

    const image = app.select((state) => selectVisibleImage(state, "pausedFrame"));
    expect(getSourceWidth(image)).toBe(5000);
});

test("playing again unmounts the paused frame's image", async () => {
    const app = await launchLoops({ actions: [KANSAS_CLOSE_UP, playbackPaused()] });

    await app.dispatch(playbackStarted());

    const roles = app.select(selectMountedImages).map((image) => image.role);
    expect(roles).not.toContain("pausedFrame");
});

test("scrubbing downloads full resolution only for the frame where it stops", async () => {
    const app = await launchLoops({ actions: [KANSAS_CLOSE_UP] });

    await app.dispatch(scrubByStep(-1), 100);
    await app.dispatch(scrubByStep(-1), 100);
    await app.dispatch(scrubByStep(-1));

    expect(app.feed.downloadedUrls.filter((url) => url.endsWith("/5000"))).toEqual([
        "stub://conus/east/2026-10-07T17:45:00.000Z/5000"
    ]);
});

test.each([
    ["a detail change", KANSAS_CLOSE_UP],
    ["a layer change", layerSelected({ layer: "west_full" })],
    ["a shorter loop", settingsChanged({ loopLength: 6 })]
])("a frame stays visible throughout %s", async (name, action) => {
    const app = await launchLoops();

    await app.dispatch(action);

    expect(hasBlankState(app.states)).toBe(false);
});

test("24 frames with radar stay within the pixel budget through detail changes", async () => {
    const app = await launchLoops({ actions: [radarToggled()] });

    await app.dispatch(settingsChanged({ loopLength: 24 }));
    await app.dispatch(playbackPaused());
    await app.dispatch(cameraStopped({ lat: 38, lon: -90, zoom: 3.5, bearing: 40 }));
    await app.dispatch(cameraStopped({ lat: 33, lon: -80, zoom: 4, bearing: 0 }));

    expect(app.select(selectFrames).filter((frame) => frame.hasFailed)).toEqual([]);
    expect(app.getPeakPixelCount()).toBeLessThanOrEqual(env.MAX_MOUNTED_PIXEL_COUNT);
});

test("a return to a layer downloads no image again", async () => {
    const app = await launchLoops();
    await app.dispatch(layerSelected({ layer: "meso1" }));

    await app.dispatch(layerSelected({ layer: "conus" }));

    const { downloadedUrls } = app.feed;
    expect(new Set(downloadedUrls).size).toBe(downloadedUrls.length);
});

test("each frame of a sector that moves in mid-loop has its own bounds", async () => {
    const [firstCenter, secondCenter] = [
        { x: -0.04, y: 0.1 },
        { x: -0.02, y: 0.08 }
    ];
    const device = createDevice();
    device.feed.getSectorCenter = ({ scanTime }) =>
        scanTime < "2026-10-07T17:55" ? firstCenter : secondCenter;
    const getBounds = (center) =>
        getFootprintBounds({ satellite: "east", extent: getMesoscaleExtent(center) });

    const app = await launchLoops({
        device,
        actions: [layerSelected({ layer: "meso1" })]
    });

    expect(app.select(selectFrames).map((frame) => frame.bounds)).toEqual([
        ...Array(6).fill(getBounds(firstCenter)),
        ...Array(6).fill(getBounds(secondCenter))
    ]);
});
