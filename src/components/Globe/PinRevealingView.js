import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useSelector } from "react-redux";

import { selectView } from "@/state/reducers/globeReducer";
import { projectLocation } from "@/utils/geometry/camera";

// On a small phone, the name sheet and the keyboard cover all but the top fifth.
const PIN_HEIGHT_RATIO = 0.14;

const selectOffset = (state) => {
    const view = selectView(state);
    const pin = state.places.provisionalPin;
    const point = view && pin && projectLocation(view, pin);
    return point ? Math.min(0, view.height * PIN_HEIGHT_RATIO - point[1]) : 0;
};

/**
 * Slides the map up while a new pin is being named, so that the pin stays in view. The
 * camera does not move, which would reload the loop and lose the user's framing.
 */
const PinRevealingView = ({ children }) => {
    const offset = useSelector(selectOffset);
    const animatedStyle = useAnimatedStyle(() => ({
        transform: [{ translateY: withTiming(offset) }]
    }));

    return (
        <Animated.View
            testID="pin-revealing-view"
            style={[StyleSheet.absoluteFill, animatedStyle]}
        >
            {children}
        </Animated.View>
    );
};

export default PinRevealingView;
