import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { StyleSheet } from "react-native";

import { colors, fonts, radii, spacing, typography } from "@/theme";

/** Keep its state inside the Sheet's children: the portal delivers props a render late. */
const SheetTextInput = ({ style, ...props }) => (
    <BottomSheetTextInput
        keyboardAppearance="dark"
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.accent}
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
