import { useCallback, useMemo, useRef, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";
import { useDispatch } from "react-redux";

import { triggerHaptic } from "@/services/device/haptics";
import { placeReordered } from "@/state/reducers/placesReducer";

export const LONG_PRESS_DELAY_MS = 400;

const PAN_DELAY_MS = LONG_PRESS_DELAY_MS + 80;
const DROP_DURATION_MS = 200;
const DROP_TIMEOUT_MS = 2 * DROP_DURATION_MS;
const CELL_ANIMATIONS = { opacity: 1 };

const handleIndexChange = () => {
    "worklet";
    scheduleOnRN(triggerHaptic);
};

/** Returns `isDragging`, and the `listProps` that let a ReorderableList reorder Places. */
const usePlaceReordering = (places) => {
    const dispatch = useDispatch();
    const [isDragging, setIsDragging] = useState(false);
    const [keyVersion, setKeyVersion] = useState(0);
    const pendingMoveRef = useRef(null);

    // Until it activates, the pan leaves touches to scroll, swipe and pull to refresh.
    const panGesture = useMemo(
        () => Gesture.Pan().activateAfterLongPress(PAN_DELAY_MS),
        []
    );

    const applyPendingMove = useCallback(() => {
        if (pendingMoveRef.current) dispatch(placeReordered(pendingMoveRef.current));
        pendingMoveRef.current = null;
    }, [dispatch]);

    const handleDrop = useCallback(
        (fromIndex, toIndex) => {
            setIsDragging(false);
            if (fromIndex === toIndex) return;
            const move = { id: places[fromIndex].id, toIndex };
            pendingMoveRef.current = move;

            // The list (0.18) never calls onReorder for a row that is released exactly on
            // its new position. New keys then reset the rows that it has shifted.
            setTimeout(() => {
                if (pendingMoveRef.current !== move) return;
                applyPendingMove();
                setKeyVersion((version) => version + 1);
            }, DROP_TIMEOUT_MS);
        },
        [places, applyPendingMove]
    );

    const handleDragStart = useCallback(() => {
        "worklet";
        scheduleOnRN(triggerHaptic);
        scheduleOnRN(setIsDragging, true);
    }, []);

    const handleDragEnd = useCallback(
        ({ from, to }) => {
            "worklet";
            scheduleOnRN(handleDrop, from, to);
        },
        [handleDrop]
    );

    return {
        isDragging,
        listProps: {
            panGesture,
            keyExtractor: (place) => `${place.id}:${keyVersion}`,
            animationDuration: DROP_DURATION_MS,
            cellAnimations: CELL_ANIMATIONS,
            shouldUpdateActiveItem: true,
            onDragStart: handleDragStart,
            onIndexChange: handleIndexChange,
            onDragEnd: handleDragEnd,
            onReorder: applyPendingMove
        }
    };
};

export default usePlaceReordering;
