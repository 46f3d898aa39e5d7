import MapPinPlus from "lucide-react-native/icons/map-pin-plus";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import AppText from "@/components/Common/AppText";
import IconButton from "@/components/Common/IconButton";
import { pinHintDismissed } from "@/state/reducers/placesReducer";
import { MAX_OVERLAY_FONT_SCALE, TOUCH_TARGET_SIZE, colors, spacing } from "@/theme";

const PinHint = () => {
    const dispatch = useDispatch();
    const isDismissed = useSelector((state) => state.places.isPinHintDismissed);

    if (isDismissed) return null;
    return (
        <View style={styles.hint}>
            <MapPinPlus size={16} color={colors.accent} style={styles.icon} />
            <AppText
                variant="secondaryLabel"
                maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
                style={styles.text}
            >
                Long-press to pin a place
            </AppText>
            <IconButton
                icon={X}
                label="Dismiss tip"
                variant="plain"
                onPress={() => dispatch(pinHintDismissed())}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    hint: {
        alignSelf: "flex-start",
        maxWidth: "100%",
        flexDirection: "row",
        alignItems: "center",
        paddingLeft: 14,
        borderRadius: TOUCH_TARGET_SIZE / 2,
        borderWidth: 1,
        borderColor: colors.overlayBorder,
        backgroundColor: colors.overlay
    },
    icon: { flexShrink: 0 },
    text: { flexShrink: 1, marginLeft: spacing.small, paddingVertical: spacing.tiny }
});

export default PinHint;
