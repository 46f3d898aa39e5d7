import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDispatch, useSelector } from "react-redux";

import { noticeDismissed } from "@/state/reducers/noticesReducer";
import { TAB_BAR_HEIGHT, TOUCH_TARGET_SIZE, colors, radii, spacing } from "@/theme";

import AppText from "./AppText";
import Touchable from "./Touchable";

const DISPLAY_DURATION_MS = 7000;

/** `bottomOffset` raises the toast over controls that lie above the tab bar. */
const Toast = ({ bottomOffset = 0 }) => {
    const dispatch = useDispatch();
    const insets = useSafeAreaInsets();
    const notice = useSelector((state) => state.notices.current);

    useEffect(() => {
        if (!notice) return;
        AccessibilityInfo.announceForAccessibility(notice.message);
        const timer = setTimeout(() => dispatch(noticeDismissed()), DISPLAY_DURATION_MS);
        return () => clearTimeout(timer);
    }, [dispatch, notice]);

    if (!notice) return null;

    const handleAction = () => {
        dispatch(noticeDismissed());
        if (notice.action) dispatch(notice.action);
    };

    return (
        <Animated.View
            entering={FadeInDown}
            style={[
                styles.position,
                { bottom: insets.bottom + TAB_BAR_HEIGHT + spacing.medium + bottomOffset }
            ]}
        >
            <View role="alert" style={styles.toast}>
                <AppText style={styles.message}>{notice.message}</AppText>
                <Touchable onPress={handleAction} style={styles.action}>
                    <AppText variant="label" color="accent">
                        {notice.actionLabel ?? "OK"}
                    </AppText>
                </Touchable>
            </View>
        </Animated.View>
    );
};

const styles = StyleSheet.create({
    position: { position: "absolute", left: spacing.gutter, right: spacing.gutter },
    toast: {
        flexDirection: "row",
        alignItems: "center",
        paddingLeft: spacing.gutter,
        paddingVertical: spacing.tiny,
        borderRadius: radii.card,
        borderWidth: 1,
        borderColor: colors.overlayBorder,
        backgroundColor: colors.selected,
        boxShadow: `0 4px 16px ${colors.scrimMiddle}`
    },
    message: { flex: 1, paddingVertical: spacing.small },
    action: {
        minHeight: TOUCH_TARGET_SIZE,
        justifyContent: "center",
        paddingHorizontal: spacing.gutter
    }
});

export default Toast;
