import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { Platform, StyleSheet } from "react-native";

import { colors, fonts, radii, spacing, typography } from "@/theme";

// iOS makes the highlight translucent itself. Android paints it in the given color.
const SELECTION_COLOR = Platform.OS === "android" ? colors.textSelection : colors.accent;

/** Keep its state inside the Sheet's children: the portal delivers props a render late. */
const SheetTextInput = ({ style, ...props }) => (
    <BottomSheetTextInput
        keyboardAppearance="dark"
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.secondaryText}
        selectionColor={SELECTION_COLOR}
        cursorColor={colors.accent}
        selectionHandleColor={colors.accent}
        style={[styles.input, style]}
        {...props}
    />
);

const styles = StyleSheet.create({
    input: {
        minHeight: 52,
        paddingHorizontal: spacing.gutter,
        borderRadius: radii.control,
        borderWidth: 1,
        borderColor: colors.accent,
        outlineWidth: 0,
        backgroundColor: colors.card,
        color: colors.text,
        fontFamily: fonts.regular,
        fontSize: typography.heading.fontSize
    }
});

export default SheetTextInput;
