import Trash from "lucide-react-native/icons/trash";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import Animated, { useAnimatedReaction, useAnimatedStyle } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import AppText from "@/components/Common/AppText";
import Touchable from "@/components/Common/Touchable";
import { colors, radii, spacing } from "@/theme";

const BUTTON_WIDTH = 84;
const GAP = spacing.small;
const FULL_SWIPE_RATIO = 0.5;

/** The button behind a row. It fills the space that the row's `translation` uncovers. */
const DeleteAction = ({ translation, onFullSwipeChange, onPress }) => {
    const fullSwipeDistance = useWindowDimensions().width * FULL_SWIPE_RATIO;

    useAnimatedReaction(
        () => -translation.get() > fullSwipeDistance,
        (isFullSwipe, wasFullSwipe) => {
            if (isFullSwipe !== Boolean(wasFullSwipe)) {
                scheduleOnRN(onFullSwipeChange, isFullSwipe);
            }
        }
    );

    const widthStyle = useAnimatedStyle(() => ({
        width: Math.max(0, -translation.get() - GAP)
    }));

    return (
        <>
            <View style={styles.spacer} />
            {/* A screen reader uses the row's Delete action instead. */}
            <Animated.View aria-hidden style={[styles.background, widthStyle]}>
                <Touchable tabIndex={-1} onPress={onPress} style={styles.button}>
                    <Trash size={20} color={colors.destructiveLabel} />
                    <AppText
                        variant="secondaryLabel"
                        color="destructiveLabel"
                        maxFontSizeMultiplier={1.5}
                    >
                        Delete
                    </AppText>
                </Touchable>
            </Animated.View>
        </>
    );
};

const styles = StyleSheet.create({
    // Swipeable measures this to find the distance at which the row rests.
    spacer: { width: BUTTON_WIDTH + GAP },
    background: {
        position: "absolute",
        top: 0,
        bottom: 0,
        right: spacing.gutter,
        overflow: "hidden",
        borderRadius: radii.card,
        backgroundColor: colors.destructive
    },
    button: {
        flex: 1,
        width: BUTTON_WIDTH,
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.tiny
    }
});

export default DeleteAction;
