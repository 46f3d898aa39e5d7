import { Pressable, StyleSheet } from "react-native";

import { DISABLED_OPACITY, PRESSED_OPACITY } from "@/theme";

const Touchable = ({ isDisabled = false, style, ...props }) => (
    <Pressable
        role="button"
        disabled={isDisabled}
        style={({ pressed }) => [
            style,
            pressed && styles.pressed,
            isDisabled && styles.disabled
        ]}
        {...props}
    />
);

const styles = StyleSheet.create({
    pressed: { opacity: PRESSED_OPACITY },
    disabled: { opacity: DISABLED_OPACITY }
});

export default Touchable;
