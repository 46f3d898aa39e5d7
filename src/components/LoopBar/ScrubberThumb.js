import { useState } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { colors } from "@/theme";

import { SEGMENT_GAP } from "./ScrubberTrack";

const MAX_WIDTH = 18;
const SLIDE_TIMING = { duration: 70 };

/** Slides to an adjacent segment, and jumps to any other, as when the loop restarts. */
const ScrubberThumb = ({ index, segmentWidth }) => {
    const [step, setStep] = useState({ fromIndex: index, toIndex: index });
    if (step.toIndex !== index) setStep({ fromIndex: step.toIndex, toIndex: index });

    const isAdjacent = Math.abs(step.toIndex - step.fromIndex) === 1;
    const width = Math.min(segmentWidth - SEGMENT_GAP, MAX_WIDTH);
    const offset = (index + 0.5) * segmentWidth - width / 2;
    const animatedStyle = useAnimatedStyle(() => ({
        transform: [
            { translateX: isAdjacent ? withTiming(offset, SLIDE_TIMING) : offset }
        ]
    }));

    return (
        <Animated.View
            testID="scrubber-thumb"
            style={[styles.thumb, { width }, animatedStyle]}
        />
    );
};

const styles = StyleSheet.create({
    thumb: {
        position: "absolute",
        left: 0,
        height: 22,
        borderRadius: 5,
        backgroundColor: colors.accent
    }
});

export default ScrubberThumb;
