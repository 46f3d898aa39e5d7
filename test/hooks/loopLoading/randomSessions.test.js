import fc from "fast-check";

import { cameraStopped, layerSelected } from "@/state/reducers/globeReducer";
import { radarToggled } from "@/state/reducers/loopsReducer";
import { playbackStarted } from "@/state/reducers/playbackReducer";
import { settingsChanged } from "@/state/reducers/settingsReducer";
import { selectLoopBanner } from "@/state/selectors/bannerSelectors";
import { selectVisibleImage } from "@/state/selectors/imageSelectors";
import {
    selectDisplayedFrame,
    selectLoadedFrames
} from "@/state/selectors/loopSelectors";
import { selectIsRadarImageLoading } from "@/state/selectors/radarSelectors";
import { scrubToFraction } from "@/state/thunks/playbackThunks";
import { waitForDelay } from "@/utils/abort";
import { MINUTE_MS } from "@/utils/durations";
import { LAYERS } from "@/utils/layers";

import { waitForAbort } from "../../support/createStubFeed";
import { advanceTime, installFakeClock } from "../../support/fakeClock";
import { launchLoops } from "../../support/launchLoops";

installFakeClock();

const rejectRequest = () => Promise.reject(new Error("Network error"));

const HEALTHY_FEED = {
    overrideListing: () => undefined,
    overrideDownload: () => undefined
};

const FEEDS = [
    HEALTHY_FEED,
    { overrideListing: (request, frames) => waitForDelay(700).then(() => frames) },
    { overrideListing: rejectRequest },
    { overrideDownload: rejectRequest },
    { overrideDownload: (url, signal) => waitForAbort(signal) }
];

const LOCATIONS = [
    { lat: 38, lon: -98 },
    { lat: 37, lon: -121 },
    { lat: 18, lon: -66 },
    { lat: 55, lon: 179 }
];

const actionArbitrary = fc.oneof(
    fc.constantFrom(...Object.keys(LAYERS)).map((layer) => layerSelected({ layer })),
    fc.constantFrom(6, 12, 24).map((loopLength) => settingsChanged({ loopLength })),
    fc.constantFrom(
        radarToggled(),
        playbackStarted(),
        scrubToFraction(0),
        scrubToFraction(1)
    ),
    fc
        .tuple(fc.constantFrom(...LOCATIONS), fc.constantFrom(1, 4, 8))
        .map(([location, zoom]) => cameraStopped({ ...location, zoom, bearing: 0 }))
);

const stepArbitrary = fc.record({
    action: actionArbitrary,
    feed: fc.constantFrom(HEALTHY_FEED, ...FEEDS),
    isVisible: fc.constantFrom(true, true, true, false),
    durationMs: fc.constantFrom(0, 200, 1000, 20000, 3 * MINUTE_MS)
});

const SESSIONS = fc
    .sample(fc.array(stepArbitrary, { minLength: 12, maxLength: 12 }), {
        seed: 7,
        numRuns: 8
    })
    .map((steps, index) => ({ steps, index }));

const runSession = async (steps) => {
    const app = await launchLoops({ actions: [radarToggled()] });
    for (const { action, feed, isVisible, durationMs } of steps) {
        app.setIsEnabled(isVisible);
        Object.assign(app.feed, HEALTHY_FEED, feed);
        await app.dispatch(action, durationMs);
    }
    return app;
};

const findMismatchedImages = (state) => {
    const frame = selectDisplayedFrame(state);
    if (!frame) return [];
    const expectedPath = `${frame.layer}/${frame.satellite}/${frame.scanTime}`;
    return ["loop", "pausedFrame"]
        .map((role) => selectVisibleImage(state, role))
        .filter((image) => image?.localPath && !image.url.includes(expectedPath));
};

const waitForRecovery = (app) => {
    Object.assign(app.feed, HEALTHY_FEED);
    app.setIsEnabled(true);
    return advanceTime(11 * MINUTE_MS);
};

describe.each(SESSIONS)("in random session $index", ({ steps }) => {
    test("every visible image belongs to the frame whose time is shown", async () => {
        const { states } = await runSession(steps);

        expect(states.flatMap(findMismatchedImages)).toEqual([]);
    });

    test("no image is refused for the pixel budget", async () => {
        await runSession(steps);

        expect(console.warn).not.toHaveBeenCalledWith(
            expect.stringContaining("pixelCount")
        );
    });

    test("the loop is complete once the feed is healthy", async () => {
        const app = await runSession(steps);

        await waitForRecovery(app);

        expect(app.select(selectLoadedFrames)).toHaveLength(
            app.select((state) => state.settings.loopLength)
        );
        expect(app.select(selectLoopBanner)).toBeNull();
        expect(app.select(selectIsRadarImageLoading)).toBe(false);
    });
});
