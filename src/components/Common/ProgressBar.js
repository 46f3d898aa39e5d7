import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import { colors, radii } from "@/theme";

/** `progress` runs from 0 to 1. */
const ProgressBar = ({ progress, label }) => {
    const percentage = Math.round(progress * 100);

    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percentage}
            style={styles.track}
        >
            <Animated.View
                style={[
                    styles.fill,
                    {
                        width: `${percentage}%`,
                        transitionProperty: "width",
                        transitionDuration: 200
                    }
                ]}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    track: {
        height: 6,
        overflow: "hidden",
        borderRadius: radii.pill,
        backgroundColor: colors.selected
    },
    fill: { height: 6, borderRadius: radii.pill, backgroundColor: colors.accent }
});

export default ProgressBar;
