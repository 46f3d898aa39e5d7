import { StyleSheet, View } from "react-native";

import { MAX_OVERLAY_FONT_SCALE, TOUCH_TARGET_SIZE, colors, radii } from "@/theme";

import AppText from "./AppText";
import Touchable from "./Touchable";

const Chip = ({ label, icon: Icon, isSelected, role = "radio", ...props }) => {
    const color = isSelected ? "inverseText" : "text";

    return (
        <Touchable role={role} aria-checked={isSelected} style={styles.target} {...props}>
            <View style={[styles.chip, isSelected && styles.selected]}>
                {Icon && <Icon size={16} color={colors[color]} />}
                <AppText
                    variant="label"
                    color={color}
                    maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
                >
                    {label}
                </AppText>
            </View>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: "center" },
    chip: {
        minHeight: 36,
        flexDirection: "row",
        alignItems: "center",
        gap: 6,
        paddingHorizontal: 14,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: colors.overlayBorder,
        backgroundColor: colors.overlay
    },
    selected: { borderColor: colors.text, backgroundColor: colors.text }
});

export default Chip;
