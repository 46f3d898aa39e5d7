import { StyleSheet, View } from "react-native";

import { TOUCH_TARGET_SIZE, colors, radii, spacing } from "@/theme";

import AppText from "./AppText";
import Touchable from "./Touchable";

/** `options` is a list of `{ value, label, accessibilityLabel? }`. */
const SegmentedControl = ({ label, options, value, onChange }) => (
    <View role="radiogroup" aria-label={label} style={styles.control}>
        {options.map((option) => (
            <Touchable
                key={option.value}
                role="radio"
                aria-label={option.accessibilityLabel}
                aria-checked={option.value === value}
                onPress={() => onChange(option.value)}
                style={styles.target}
            >
                <View style={[styles.segment, option.value === value && styles.selected]}>
                    <AppText
                        variant="label"
                        color={option.value === value ? "text" : "secondaryText"}
                    >
                        {option.label}
                    </AppText>
                </View>
            </Touchable>
        ))}
    </View>
);

const styles = StyleSheet.create({
    control: {
        flexDirection: "row",
        borderRadius: radii.control,
        backgroundColor: colors.sheet
    },
    target: { minWidth: 54, minHeight: TOUCH_TARGET_SIZE, padding: 3 },
    segment: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        paddingHorizontal: spacing.small,
        borderRadius: radii.control - 3
    },
    selected: { backgroundColor: colors.selected }
});

export default SegmentedControl;
