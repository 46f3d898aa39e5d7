import { frameShown, playbackPaused } from "@/state/reducers/playbackReducer";
import {
    selectDisplayedFrame,
    selectLoadedFrames,
    selectTimelineFrames
} from "@/state/selectors/loopSelectors";
import { isLoaded } from "@/utils/frameList";
import { clampValue } from "@/utils/geometry/math";

const showFrame = (frame) => (dispatch, getState) => {
    const isNewest = frame === selectLoadedFrames(getState()).at(-1);
    dispatch(frameShown(isNewest ? null : frame.scanTime));
};

/** Shows the next loaded frame, or the oldest after the newest. */
export const advanceFrame = () => (dispatch, getState) => {
    const frames = selectLoadedFrames(getState());
    if (frames.length === 0) return;
    const index = frames.indexOf(selectDisplayedFrame(getState()));
    dispatch(showFrame(frames[(index + 1) % frames.length]));
};

/** Pauses on the loaded frame that is `step` frames away, or on the nearest end. */
export const scrubByStep = (step) => (dispatch, getState) => {
    const frames = selectLoadedFrames(getState());
    if (frames.length === 0) return;
    const index = frames.indexOf(selectDisplayedFrame(getState()));
    dispatch(playbackPaused());
    dispatch(showFrame(frames[clampValue(index + step, 0, frames.length - 1)]));
};

/**
 * Pauses on the timeline's frame at `fraction` (0 to 1), unless it has not loaded.
 * Returns true when the displayed frame changed.
 */
export const scrubToFraction = (fraction) => (dispatch, getState) => {
    const frames = selectTimelineFrames(getState());
    const index = clampValue(Math.floor(fraction * frames.length), 0, frames.length - 1);
    const frame = frames[index];
    if (!frame || !isLoaded(frame)) return false;

    const hasFrameChanged = frame !== selectDisplayedFrame(getState());
    dispatch(playbackPaused());
    dispatch(showFrame(frame));
    return hasFrameChanged;
};
