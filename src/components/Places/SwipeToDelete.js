import { useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { triggerHaptic } from "@/services/device/haptics";
import { spacing } from "@/theme";

import DeleteAction from "./DeleteAction";

/**
 * A short swipe to the left reveals a Delete button, and a long one deletes on release.
 * The row closes when `isSwiped` becomes false.
 */
const SwipeToDelete = ({ isSwiped, isEnabled, onSwipedChange, onDelete, children }) => {
    const swipeableRef = useRef(null);
    const isFullSwipeRef = useRef(false);

    useEffect(() => {
        if (!isSwiped) swipeableRef.current.close();
    }, [isSwiped]);

    const handleFullSwipeChange = (isFullSwipe) => {
        isFullSwipeRef.current = isFullSwipe;
        if (isFullSwipe) triggerHaptic();
    };

    return (
        <Swipeable
            ref={swipeableRef}
            enabled={isEnabled}
            containerStyle={styles.container}
            childrenContainerStyle={styles.content}
            onSwipeableOpenStartDrag={() => onSwipedChange(true)}
            onSwipeableWillClose={() => onSwipedChange(false)}
            onSwipeableWillOpen={() => isFullSwipeRef.current && onDelete()}
            renderRightActions={(_, translation) => (
                <DeleteAction
                    translation={translation}
                    onFullSwipeChange={handleFullSwipeChange}
                    onPress={onDelete}
                />
            )}
        >
            {children}
        </Swipeable>
    );
};

const styles = StyleSheet.create({
    // The default, "hidden", would clip the shadow of a dragged row.
    container: { marginBottom: 10, overflow: "visible" },
    content: { marginHorizontal: spacing.gutter }
});

export default SwipeToDelete;
