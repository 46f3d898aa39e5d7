import usePlayback from "@/hooks/usePlayback";
import { playbackPaused, playbackStarted } from "@/state/reducers/playbackReducer";
import {
    selectDisplayedFrame,
    selectLoadedFrames
} from "@/state/selectors/loopSelectors";
import { scrubByStep } from "@/state/thunks/playbackThunks";

import { advanceTime, installFakeClock } from "../support/fakeClock";
import { createDevice, launchLoops } from "../support/launchLoops";

installFakeClock();

const Player = () => {
    usePlayback(true);
    return null;
};

const selectFrameIndex = (state) =>
    selectLoadedFrames(state).indexOf(selectDisplayedFrame(state));

/** Launches a loop of `frameCount` frames, paused on the newest. */
const launchPausedLoop = (frameCount) => {
    const device = createDevice();
    device.feed.overrideListing = (request, frames) => frames.slice(-frameCount);
    return launchLoops({ device, element: <Player />, actions: [playbackPaused()] });
};

const listIndexesAround = async (app, durationMs) => {
    await app.dispatch(playbackStarted(), durationMs - 1);
    const indexBefore = app.select(selectFrameIndex);
    await advanceTime(1);
    return [indexBefore, app.select(selectFrameIndex)];
};

test("play steps at once", async () => {
    const app = await launchPausedLoop(12);

    await app.dispatch(playbackStarted(), 0);

    expect(app.select(selectFrameIndex)).toBe(0);
});

test.each([
    [12, 125],
    [6, 125],
    [2, 625]
])("an older frame of %i stays for %i ms", async (frameCount, durationMs) => {
    const app = await launchPausedLoop(frameCount);

    expect(await listIndexesAround(app, durationMs)).toEqual([0, 1]);
});

test("the newest frame stays for a second", async () => {
    const app = await launchPausedLoop(12);
    await app.dispatch(scrubByStep(-1), 0);

    expect(await listIndexesAround(app, 1000)).toEqual([11, 0]);
});
