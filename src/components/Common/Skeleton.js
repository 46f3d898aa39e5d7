import { StyleSheet } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

import { colors } from "@/theme";

const PULSE_ANIMATION = {
    animationName: { from: { opacity: 0.9 }, to: { opacity: 0.4 } },
    animationDuration: 900,
    animationDirection: "alternate",
    animationIterationCount: "infinite"
};

const Skeleton = ({ width, height, style }) => {
    const isMotionReduced = useReducedMotion();

    return (
        <Animated.View
            style={[
                styles.block,
                { width, height },
                !isMotionReduced && PULSE_ANIMATION,
                style
            ]}
        />
    );
};

const styles = StyleSheet.create({
    block: { borderRadius: 8, backgroundColor: colors.selected }
});

export default Skeleton;
