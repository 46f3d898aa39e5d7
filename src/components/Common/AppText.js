import { StyleSheet, Text } from "react-native";

import { MAX_FONT_SCALE, colors, typography } from "@/theme";

// Display sizes are already large, so they grow less with the system text size.
const VARIANT_FONT_SCALES = {
    temperature: 1.2,
    clock: 1.2,
    title: 1.4,
    figure: 1.3,
    sheetTitle: 1.6
};

/** `variant` is a key of `typography`; `color` is a key of `colors`. */
const AppText = ({ variant = "body", color = "text", style, ...props }) => (
    <Text
        maxFontSizeMultiplier={VARIANT_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
        style={[styles.text, typography[variant], { color: colors[color] }, style]}
        {...props}
    />
);

const styles = StyleSheet.create({
    text: { fontVariant: ["tabular-nums"] }
});

export default AppText;
