import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useEffect, useRef } from "react";
import { Keyboard, Pressable, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, radii, spacing } from "@/theme";

import AppText from "./AppText";

const SheetPanel = ({
    isOpen,
    isDraggable = true,
    onClose,
    title,
    subtitle,
    children
}) => {
    const insets = useSafeAreaInsets();
    const sheetRef = useRef(null);
    const animatedIndex = useSharedValue(-1);
    const backdropStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

    useEffect(() => {
        if (isOpen) return;
        Keyboard.dismiss();
        sheetRef.current.forceClose();
    }, [isOpen]);

    return (
        <View
            role="dialog"
            // A native View ignores aria-modal.
            accessibilityViewIsModal={isOpen}
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
        >
            <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
                <Pressable
                    role="button"
                    aria-label="Close"
                    onPress={onClose}
                    style={styles.backdrop}
                />
            </Animated.View>
            <BottomSheet
                ref={sheetRef}
                accessible={false}
                accessibilityRole={null}
                accessibilityLabel={null}
                animatedIndex={animatedIndex}
                topInset={insets.top + spacing.small}
                enablePanDownToClose={isDraggable}
                keyboardBlurBehavior="restore"
                onClose={() => isOpen && onClose()}
                backgroundComponent={null}
                handleComponent={Handle}
                style={styles.sheet}
            >
                <BottomSheetScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={[
                        styles.content,
                        { paddingBottom: insets.bottom + spacing.gutter }
                    ]}
                >
                    {Boolean(title) && (
                        <View>
                            <AppText role="heading" variant="sheetTitle">
                                {title}
                            </AppText>
                            {Boolean(subtitle) && (
                                <AppText variant="secondary" color="secondaryText">
                                    {subtitle}
                                </AppText>
                            )}
                        </View>
                    )}
                    {children}
                </BottomSheetScrollView>
            </BottomSheet>
        </View>
    );
};

const Handle = () => <View style={styles.handle} />;

const styles = StyleSheet.create({
    closing: { pointerEvents: "none" },
    backdrop: { flex: 1, backgroundColor: colors.backdrop },
    sheet: {
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
        backgroundColor: colors.sheet
    },
    handle: {
        width: 36,
        height: 4,
        alignSelf: "center",
        marginTop: spacing.small,
        marginBottom: spacing.medium,
        borderRadius: radii.pill,
        backgroundColor: colors.overlayTrack
    },
    content: { gap: spacing.medium, paddingHorizontal: spacing.gutter }
});

export default SheetPanel;
