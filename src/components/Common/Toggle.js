import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import { TOUCH_TARGET_SIZE, colors, radii } from "@/theme";

import Touchable from "./Touchable";

const Toggle = ({ label, value, onChange }) => (
    <Touchable
        role="switch"
        aria-label={label}
        aria-checked={value}
        onPress={() => onChange(!value)}
        style={styles.target}
    >
        <View style={[styles.track, value && styles.checkedTrack]}>
            <Animated.View
                style={[
                    styles.thumb,
                    {
                        transform: [{ translateX: value ? 20 : 0 }],
                        transitionProperty: "transform",
                        transitionDuration: 150
                    }
                ]}
            />
        </View>
    </Touchable>
);

const styles = StyleSheet.create({
    target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: "center" },
    track: {
        width: 50,
        padding: 2,
        borderRadius: radii.pill,
        backgroundColor: colors.selected
    },
    checkedTrack: { backgroundColor: colors.accent },
    thumb: { width: 26, height: 26, borderRadius: 13, backgroundColor: colors.text }
});

export default Toggle;
