import CircleAlert from "lucide-react-native/icons/circle-alert";
import Radar from "lucide-react-native/icons/radar";
import ScanSearch from "lucide-react-native/icons/scan-search";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useDispatch } from "react-redux";

import AppText from "@/components/Common/AppText";
import Touchable from "@/components/Common/Touchable";
import useAnnouncement from "@/hooks/useAnnouncement";
import { MAX_OVERLAY_FONT_SCALE, TOUCH_TARGET_SIZE, colors, spacing } from "@/theme";

const ICONS = {
    offline: WifiOff,
    error: CircleAlert,
    coverage: ScanSearch,
    radar: Radar
};

const Banner = ({ type, message, actionLabel, action }) => {
    const dispatch = useDispatch();
    const Icon = ICONS[type];

    useAnnouncement(message);

    return (
        <Animated.View entering={FadeIn} style={styles.banner}>
            <View accessible role="alert" style={styles.content}>
                <Icon size={16} color={colors.caution} />
                <AppText
                    variant="secondary"
                    maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
                    style={styles.message}
                >
                    {message}
                </AppText>
            </View>
            {action && (
                <Touchable onPress={() => dispatch(action)} style={styles.action}>
                    <AppText
                        variant="secondaryLabel"
                        color="accent"
                        maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
                    >
                        {actionLabel}
                    </AppText>
                </Touchable>
            )}
        </Animated.View>
    );
};

const styles = StyleSheet.create({
    banner: {
        maxWidth: "100%",
        flexShrink: 1,
        flexDirection: "row",
        alignItems: "center",
        borderRadius: TOUCH_TARGET_SIZE / 2,
        borderWidth: 1,
        borderColor: colors.overlayBorder,
        backgroundColor: colors.overlay
    },
    content: {
        flexShrink: 1,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.small,
        paddingHorizontal: 14,
        paddingVertical: spacing.small
    },
    message: { flexShrink: 1 },
    action: { minHeight: TOUCH_TARGET_SIZE, justifyContent: "center", paddingRight: 14 }
});

export default Banner;
