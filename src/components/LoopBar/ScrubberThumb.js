import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { colors } from "@/theme";

import { SEGMENT_GAP } from "./ScrubberTrack";

const MAX_WIDTH = 18;

// The thumb jumps. A slide restarts at each step, so at a low frame rate it would fall
// behind the clock.
const ScrubberThumb = ({ index, segmentWidth }) => {
    const width = Math.min(segmentWidth - SEGMENT_GAP, MAX_WIDTH);
    const offset = (index + 0.5) * segmentWidth - width / 2;
    const animatedStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: offset }]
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
