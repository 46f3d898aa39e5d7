import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import BottomControls from "./BottomControls";
import TopControls from "./TopControls";

const FADE_TIMING = { duration: 200 };

const GlobeControls = ({ isHidden, onShare }) => {
    const animatedStyle = useAnimatedStyle(() => ({
        opacity: withTiming(isHidden ? 0 : 1, FADE_TIMING)
    }));

    return (
        <Animated.View
            aria-hidden={isHidden}
            pointerEvents={isHidden ? "none" : "box-none"}
            style={[StyleSheet.absoluteFill, animatedStyle]}
        >
            <TopControls />
            <BottomControls onShare={onShare} />
        </Animated.View>
    );
};

export default GlobeControls;
