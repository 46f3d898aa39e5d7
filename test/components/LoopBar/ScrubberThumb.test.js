import { render, screen } from "@testing-library/react-native";
import { getAnimatedStyle } from "react-native-reanimated";

import ScrubberThumb from "@/components/LoopBar/ScrubberThumb";

const SEGMENT_WIDTH = 20;
const TWO_ANIMATION_FRAMES_MS = 34;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const getOffset = () =>
    getAnimatedStyle(screen.getByTestId("scrubber-thumb")).transform[0].translateX;

/** Returns the number of segments that the thumb has moved just after the change. */
const measureMove = (fromIndex, toIndex) => {
    render(<ScrubberThumb index={fromIndex} segmentWidth={SEGMENT_WIDTH} />);
    jest.advanceTimersByTime(TWO_ANIMATION_FRAMES_MS);
    const startOffset = getOffset();

    screen.rerender(<ScrubberThumb index={toIndex} segmentWidth={SEGMENT_WIDTH} />);
    jest.advanceTimersByTime(TWO_ANIMATION_FRAMES_MS);
    return (getOffset() - startOffset) / SEGMENT_WIDTH;
};

test("the thumb reaches the next frame at once", () => {
    expect(measureMove(3, 4)).toBe(1);
});

test("the thumb jumps when the loop restarts", () => {
    expect(measureMove(11, 0)).toBe(-11);
});
