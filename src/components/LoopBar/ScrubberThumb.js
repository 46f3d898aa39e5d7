import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { colors } from "@/theme";

const MAX_WIDTH = 16;
const SLIDE_DURATION_MS = 70;

const ScrubberThumb = ({ index, segmentWidth }) => {
    const width = Math.min(segmentWidth, MAX_WIDTH);
    const offset = (index + 0.5) * segmentWidth - width / 2;
    const animatedStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(offset, { duration: SLIDE_DURATION_MS }) }]
    }));

    return <Animated.View style={[styles.thumb, { width }, animatedStyle]} />;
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
