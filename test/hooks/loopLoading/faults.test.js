import { cameraStopped, layerSelected } from "@/state/reducers/globeReducer";
import { radarToggled } from "@/state/reducers/loopsReducer";
import { selectVisibleImage } from "@/state/selectors/imageSelectors";
import { selectFrames, selectLoadedFrames } from "@/state/selectors/loopSelectors";
import { selectShownRadarFrames } from "@/state/selectors/radarSelectors";
import { MINUTE_MS } from "@/utils/durations";

import { JPEG_BYTES, createResponse, waitForAbort } from "../../support/createStubFeed";
import { advanceTime, installFakeClock } from "../../support/fakeClock";
import { createDevice, launchLoops } from "../../support/launchLoops";

installFakeClock();

const NEWEST_SCAN_TIME = "2026-10-07T18:00:00.000Z";

const disconnectFeed = (feed) => {
    feed.overrideListing = () => Promise.reject(new Error("Network error"));
    feed.overrideDownload = () => Promise.reject(new Error("Network error"));
};

const relaunchOffline = (app, actions) => {
    app.unmount();
    disconnectFeed(app.feed);
    return launchLoops({ device: app.device, actions });
};

test.each([
    ["truncated", () => createResponse(JPEG_BYTES.slice(0, 5))],
    ["empty", () => createResponse(new Uint8Array())],
    ["an HTML page", () => createResponse(Uint8Array.from(Buffer.from("<html/>\n")))],
    ["a 404", () => createResponse(JPEG_BYTES, 404)],
    ["stalled", (url, signal) => waitForAbort(signal)]
])(
    "the held frames stay while each new download is %s",
    async (name, overrideDownload) => {
        const app = await launchLoops();
        const initialTimes = app.getScanTimes();
        app.feed.overrideDownload = overrideDownload;

        await advanceTime(15 * MINUTE_MS);

        expect(app.getScanTimes()).toEqual(initialTimes);
    }
);

test("the held frames stay while the disk is full", async () => {
    const app = await launchLoops();
    const initialTimes = app.getScanTimes();
    app.fileSystem.setIsDiskFull(true);

    await advanceTime(15 * MINUTE_MS);

    expect(app.getScanTimes()).toEqual(initialTimes);
});

test("a failed frame is loaded at the next poll", async () => {
    const device = createDevice();
    device.feed.overrideDownload = (url) =>
        url.includes(NEWEST_SCAN_TIME) ? createResponse(JPEG_BYTES, 500) : undefined;
    const app = await launchLoops({ device });
    expect(app.getScanTimes()).not.toContain(NEWEST_SCAN_TIME);

    device.feed.overrideDownload = () => undefined;
    await advanceTime(5 * MINUTE_MS);

    expect(app.getScanTimes()).toContain(NEWEST_SCAN_TIME);
});

test("a frame keeps its image when the more detailed one fails", async () => {
    const app = await launchLoops();
    const getPaths = () => app.select(selectLoadedFrames).map((frame) => frame.localPath);
    const initialPaths = getPaths();
    app.fileSystem.setIsDiskFull(true);

    await app.dispatch(cameraStopped({ lat: 38, lon: -98, zoom: 6, bearing: 0 }));

    expect(getPaths()).toEqual(initialPaths);
});

test("a mesoscale frame with an unknown position is not drawn", async () => {
    const device = createDevice();
    device.feed.getSectorCenter = ({ scanTime }) => {
        if (scanTime === NEWEST_SCAN_TIME) throw new Error("The archive has no key yet");
        return { x: -0.04, y: 0.1 };
    };

    const app = await launchLoops({
        device,
        actions: [layerSelected({ layer: "meso1" })]
    });

    expect(app.select(selectFrames).at(-1)).toMatchObject({
        status: "failed",
        localPath: null
    });
    expect(app.getScanTimes()).toHaveLength(11);
});

test("the previous layer's image is hidden when the new layer is unavailable", async () => {
    const app = await launchLoops();
    disconnectFeed(app.feed);

    await app.dispatch(layerSelected({ layer: "meso2" }));

    expect(app.select((state) => selectVisibleImage(state, "loop"))).toBeNull();
});

test("a radar failure does not stop the satellite loop", async () => {
    const device = createDevice();
    device.feed.overrideListing = ({ layer }) =>
        layer === "radar" ? Promise.reject(new Error("Status 503")) : undefined;
    const app = await launchLoops({ device, actions: [radarToggled()] });

    await advanceTime(10 * MINUTE_MS);

    expect(app.getScanTimes().at(-1)).toBe("2026-10-07T18:10:00.000Z");
});

describe("after a relaunch offline", () => {
    test("the saved loop loads", async () => {
        const app = await launchLoops();

        const relaunchedApp = await relaunchOffline(app);

        expect(relaunchedApp.getScanTimes()).toEqual(app.getScanTimes());
    });

    test("a closer view uses the size that was saved", async () => {
        const app = await launchLoops();

        const relaunchedApp = await relaunchOffline(app, [
            cameraStopped({ lat: 38, lon: -98, zoom: 6, bearing: 0 })
        ]);

        expect(relaunchedApp.getScanTimes()).toHaveLength(12);
    });

    test("the saved background frame loads", async () => {
        const relaunchedApp = await relaunchOffline(await launchLoops());

        expect(
            relaunchedApp.select((state) => state.surroundings.backgroundFrame)
        ).toMatchObject({
            localPath: expect.stringMatching(/^file:/)
        });
    });

    test("the saved radar loads, although it was saved for another view", async () => {
        const app = await launchLoops({
            actions: [
                radarToggled(),
                cameraStopped({ lat: 38, lon: -98, zoom: 6, bearing: 0 })
            ]
        });

        const relaunchedApp = await relaunchOffline(app);

        expect(relaunchedApp.select(selectShownRadarFrames).filter(Boolean)).toHaveLength(
            12
        );
    });
});
