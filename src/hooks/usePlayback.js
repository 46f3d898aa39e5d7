import { useEffect } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { useSelector, useStore } from "react-redux";

import { playbackPaused } from "@/state/reducers/playbackReducer";
import { selectHasLoop } from "@/state/selectors/loopSelectors";
import { advanceFrame } from "@/state/thunks/playbackThunks";

const FRAME_DURATION_MS = 125;
const NEWEST_FRAME_DURATION_MS = 1000;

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
        let animationFrameId;
        // A timer alone would step past frames that a busy display has not drawn yet.
        const requestStep = () => {
            animationFrameId = requestAnimationFrame(showNextFrame);
        };
        const showNextFrame = () => {
            store.dispatch(advanceFrame());
            const isNewest = store.getState().playback.scanTime === null;
            timer = setTimeout(
                requestStep,
                isNewest ? NEWEST_FRAME_DURATION_MS : FRAME_DURATION_MS
            );
        };
        requestStep();
        return () => {
            clearTimeout(timer);
            cancelAnimationFrame(animationFrameId);
        };
    }, [store, isMoving]);

    return isMoving;
};

export default usePlayback;
