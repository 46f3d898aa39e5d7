import {
    SHORT_PAUSED_LOOP,
    getLoadedFrames,
    getLoop,
    waitForLoop
} from "./support/loops";
import { openApp } from "./support/openApp";
import { waitUntil } from "./support/waitUntil";

const { storedData } = SHORT_PAUSED_LOOP;

// Runs in the page. Records the visible loop images at each frame that the map draws.
const recordVisibleImages = () => {
    const { mapLibre } = window.skyspool.services;
    window.drawnFrames = [];
    mapLibre.getGlMap().on("render", () => {
        const images = mapLibre
            .getImageSources()
            .filter(({ id, isVisible }) => id.startsWith("loop-") && isVisible);
        window.drawnFrames.push(images.map(({ id }) => id));
    });
};

const waitForDrawnImageCount = (app, imageCount) =>
    waitUntil(async () => {
        const drawnFrames = await app.page.evaluate(() => window.drawnFrames);
        return new Set(drawnFrames.flat()).size >= imageCount && drawnFrames;
    });

test("the US loop plays, with exactly one of its images in every drawn frame", async () => {
    const app = await openApp({ storedData });
    await waitForLoop(app);
    await app.page.evaluate(recordVisibleImages);

    const drawnFrames = await waitForDrawnImageCount(app, 6);

    expect(drawnFrames.filter((imageIds) => imageIds.length !== 1)).toEqual([]);
});

test("with reduced motion the loop starts paused", async () => {
    const app = await openApp(SHORT_PAUSED_LOOP);

    const { playback } = await waitForLoop(app);

    expect(playback).toMatchObject({ isPlaying: false, scanTime: null });
});

test("a drag on the scrubber pauses on the frame under the finger", async () => {
    const app = await openApp({ storedData });
    await waitForLoop(app);
    const { x, y, width, height } = await app.page.getByRole("slider").boundingBox();

    await app.touch.drag([x + width * 0.9, y + height / 2], [-width * 0.65, 0]);

    const state = await app.getState();
    expect(state.playback).toMatchObject({
        isPlaying: false,
        scanTime: getLoop(state).frames[1].scanTime
    });
});

test("the Satellite West chip shows the West full disk", async () => {
    const app = await openApp(SHORT_PAUSED_LOOP);

    await app.touch.tap(app.page.getByRole("radio", { name: "Satellite West" }));

    await waitForLoop(app, "west_full");
    expect(await app.page.getByText("GOES-West · Full disk").isVisible()).toBe(true);
});

test("nothing is polled while another tab is shown", async () => {
    const app = await openApp({ ...SHORT_PAUSED_LOOP, clock: "2026-10-07T18:02:00Z" });
    await app.waitForState((state) => state.surroundings.sectors.length > 0);
    await app.touch.tap(app.page.getByRole("tab", { name: "Settings" }));
    await app.page.getByRole("heading", { name: "Settings" }).waitFor();
    const countListings = () =>
        app.page.evaluate(
            () =>
                window.skyspool.services.imageryService.calls.filter(
                    (call) => call.layer === "conus"
                ).length
        );

    await app.page.clock.fastForward("20:00");

    expect(await countListings()).toBe(1);
});

test("after a relaunch offline, the saved loop loads under the offline banner", async () => {
    const app = await openApp(SHORT_PAUSED_LOOP);
    const savedFrames = getLoadedFrames(getLoop(await waitForLoop(app)));

    await app.relaunch({
        options: {
            networkMonitor: { isOnline: false },
            imageryService: { failingTargets: ["conus", "east_full", "sectors"] }
        }
    });

    const frames = getLoop(await waitForLoop(app)).frames;
    expect(frames.map((frame) => frame.scanTime)).toEqual(
        savedFrames.map((frame) => frame.scanTime)
    );
    await app.page.getByText("You’re offline. Showing the saved loop.").waitFor();
});

test("an unknown route leads back to the globe", async () => {
    const app = await openApp({ ...SHORT_PAUSED_LOOP, route: "/no-such-route" });

    await app.touch.tap(app.page.getByRole("button", { name: "Go to the globe" }));

    expect(getLoop(await waitForLoop(app)).layer).toBe("conus");
});
