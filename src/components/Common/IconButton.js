import { StyleSheet } from "react-native";

import { TOUCH_TARGET_SIZE, colors, radii } from "@/theme";

import Touchable from "./Touchable";

/** `variant` is "card", "overlay" (over imagery), "inverse" or "plain". */
const IconButton = ({ icon: Icon, label, variant = "card", style, ...props }) => (
    <Touchable
        aria-label={label}
        style={[styles.button, styles[variant], style]}
        {...props}
    >
        <Icon
            size={20}
            color={variant === "inverse" ? colors.inverseText : colors.text}
        />
    </Touchable>
);

const styles = StyleSheet.create({
    button: {
        width: TOUCH_TARGET_SIZE,
        height: TOUCH_TARGET_SIZE,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radii.pill
    },
    card: { backgroundColor: colors.card },
    overlay: {
        backgroundColor: colors.overlay,
        borderWidth: 1,
        borderColor: colors.overlayBorder
    },
    inverse: { backgroundColor: colors.text },
    plain: { backgroundColor: "transparent" }
});

export default IconButton;
