import { StyleSheet } from "react-native";

import { colors, radii, spacing } from "@/theme";

import AppText from "./AppText";
import Touchable from "./Touchable";

const VARIANTS = {
    primary: { backgroundColor: colors.accent, color: "inverseText" },
    secondary: { backgroundColor: colors.selected, color: "text" },
    destructive: { backgroundColor: colors.destructive, color: "destructiveLabel" },
    plain: { backgroundColor: "transparent", color: "accent" }
};

const Button = ({ label, icon: Icon, variant = "primary", style, ...props }) => {
    const { backgroundColor, color } = VARIANTS[variant];

    return (
        <Touchable style={[styles.button, { backgroundColor }, style]} {...props}>
            {Icon && <Icon size={20} color={colors[color]} />}
            <AppText variant="heading" color={color} style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    button: {
        minHeight: 52,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.small,
        paddingHorizontal: spacing.large,
        paddingVertical: spacing.small,
        borderRadius: radii.pill
    },
    label: { flexShrink: 1, textAlign: "center" }
});

export default Button;
