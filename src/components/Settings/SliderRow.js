import Slider from "@react-native-community/slider";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/Common/AppText";
import { TOUCH_TARGET_SIZE, colors, spacing } from "@/theme";

const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** Shows the value during a drag, and calls `onChange` once, when the drag ends. */
const SliderRow = ({ label, min, max, step, value, formatValue, onChange }) => {
    const [dragValue, setDragValue] = useState(null);

    const handleValueChange = (nextValue) =>
        setDragValue((current) => (current === null ? null : nextValue));

    const handleSlidingComplete = (finalValue) => {
        onChange(Math.round(finalValue));
        setDragValue(null);
    };

    const handleAccessibilityAction = ({ nativeEvent: { actionName } }) =>
        onChange(
            actionName === "increment"
                ? Math.min(max, value + step)
                : Math.max(min, value - step)
        );

    // A screen reader adjusts the row, because the native slider announces a percentage
    // and does not report such an adjustment as a completed drag.
    return (
        <View
            accessible
            // role="slider" does not give the adjustable trait on iOS.
            accessibilityRole="adjustable"
            aria-label={label}
            aria-valuemin={min}
            aria-valuemax={max}
            aria-valuenow={value}
            aria-valuetext={formatValue(value)}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={handleAccessibilityAction}
            style={styles.row}
        >
            <View aria-hidden style={styles.header}>
                <AppText>{label}</AppText>
                <AppText color={dragValue === null ? "secondaryText" : "accent"}>
                    {formatValue(Math.round(dragValue ?? value))}
                </AppText>
            </View>
            <View aria-hidden>
                <Slider
                    minimumValue={min}
                    maximumValue={max}
                    step={step}
                    value={value}
                    tapToSeek
                    minimumTrackTintColor={colors.accent}
                    maximumTrackTintColor={colors.overlayTrack}
                    thumbTintColor={colors.text}
                    onSlidingStart={setDragValue}
                    onValueChange={handleValueChange}
                    onSlidingComplete={handleSlidingComplete}
                    style={styles.slider}
                />
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    row: { paddingTop: spacing.gutter },
    header: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "space-between",
        columnGap: spacing.medium
    },
    slider: { height: TOUCH_TARGET_SIZE }
});

export default SliderRow;
