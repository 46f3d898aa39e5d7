import { useEffect } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { useSelector, useStore } from "react-redux";

import env from "@/env";
import { playbackPaused } from "@/state/reducers/playbackReducer";
import { selectHasLoop, selectLoadedFrames } from "@/state/selectors/loopSelectors";
import { advanceFrame } from "@/state/thunks/playbackThunks";

const FRAME_DURATION_MS = 125;
const NEWEST_FRAME_DURATION_MS = 1000;

// Two or three frames would only blink at the full rate, so a loop that is still loading
// takes as long as the shortest complete one.
const MIN_MOTION_DURATION_MS = (env.MIN_LOOP_LENGTH - 1) * FRAME_DURATION_MS;

const selectFrameDurationMs = (state) => {
    if (state.playback.scanTime === null) return NEWEST_FRAME_DURATION_MS;
    const olderFrameCount = selectLoadedFrames(state).length - 1;
    return Math.max(FRAME_DURATION_MS, MIN_MOTION_DURATION_MS / olderFrameCount);
};

/** Steps through the loop while `isEnabled` is true. Returns whether it is moving. */
const usePlayback = (isEnabled) => {
    const store = useStore();
    const isMotionReduced = useReducedMotion();
    const isMoving = useSelector(
        (state) => isEnabled && state.playback.isPlaying && selectHasLoop(state)
    );

    useEffect(() => {
        if (isMotionReduced) store.dispatch(playbackPaused());
    }, [store, isMotionReduced]);

    useEffect(() => {
        if (!isMoving) return;
        let timer;
        const showNextFrame = () => {
            store.dispatch(advanceFrame());
            timer = setTimeout(showNextFrame, selectFrameDurationMs(store.getState()));
        };
        showNextFrame();
        return () => clearTimeout(timer);
    }, [store, isMoving]);

    return isMoving;
};

export default usePlayback;
