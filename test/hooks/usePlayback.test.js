import usePlayback from "@/hooks/usePlayback";
import { playbackPaused, playbackStarted } from "@/state/reducers/playbackReducer";
import { selectDisplayedFrame, selectFrames } from "@/state/selectors/loopSelectors";
import { scrubByStep } from "@/state/thunks/playbackThunks";

import { advanceTime, installFakeClock } from "../support/fakeClock";
import { launchLoops } from "../support/launchLoops";

installFakeClock();

const ANIMATION_FRAME_MS = 16;

const Player = () => {
    usePlayback(true);
    return null;
};

const selectFrameIndex = (state) =>
    selectFrames(state).indexOf(selectDisplayedFrame(state));

/** Launches a loaded loop of 12 frames, paused on the newest. */
const launchPausedLoop = () =>
    launchLoops({ element: <Player />, actions: [playbackPaused()] });

test("play steps at the next animation frame", async () => {
    const app = await launchPausedLoop();

    await app.dispatch(playbackStarted(), ANIMATION_FRAME_MS);

    expect(app.select(selectFrameIndex)).toBe(0);
});

test("the newest frame stays for a second", async () => {
    const app = await launchPausedLoop();
    await app.dispatch(scrubByStep(-1), 0);

    await app.dispatch(playbackStarted(), 1000);

    expect(app.select(selectFrameIndex)).toBe(11);
});

test("no frame is skipped while the display draws none", async () => {
    const app = await launchPausedLoop();
    await app.dispatch(playbackStarted(), ANIMATION_FRAME_MS);
    jest.spyOn(globalThis, "requestAnimationFrame").mockReturnValue(0);

    await advanceTime(1000);

    expect(app.select(selectFrameIndex)).toBe(0);
});
