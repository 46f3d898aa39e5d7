import { useRouter } from "expo-router";
import { memo } from "react";
import { AccessibilityInfo, Pressable, StyleSheet } from "react-native";
import { useIsActive, useReorderableDrag } from "react-native-reorderable-list";
import { useDispatch, useSelector } from "react-redux";

import { LONG_PRESS_DELAY_MS } from "@/hooks/usePlaceReordering";
import usePlaceWeather from "@/hooks/usePlaceWeather";
import { placeReordered } from "@/state/reducers/placesReducer";
import { deletePlace } from "@/state/thunks/placeThunks";
import { colors, radii, spacing } from "@/theme";
import { summarizePlace } from "@/utils/placeSummary";

import PlaceSummary from "./PlaceSummary";
import SwipeToDelete from "./SwipeToDelete";

const PlaceRow = ({ place, isLast, isVisible, isSwiped, now, onSwipedChange }) => {
    const dispatch = useDispatch();
    const router = useRouter();
    const startDrag = useReorderableDrag();
    const isDragged = useIsActive();
    const tempUnit = useSelector((state) => state.settings.tempUnit);
    const placeWeather = usePlaceWeather(place, { isEnabled: isVisible });
    const summary = summarizePlace({ ...placeWeather, place, tempUnit, now });

    const openCard = () =>
        router.navigate({ pathname: "/place/[id]", params: { id: place.id } });

    const handleDelete = () => dispatch(deletePlace(place.id));

    const moveTo = (toIndex) => {
        dispatch(placeReordered({ id: place.id, toIndex }));
        AccessibilityInfo.announceForAccessibility(`Moved to position ${toIndex + 1}`);
    };

    const actionHandlers = {
        moveUp: () => moveTo(place.order - 1),
        moveDown: () => moveTo(place.order + 1),
        delete: handleDelete
    };
    const actions = [
        place.order > 0 && { name: "moveUp", label: "Move up" },
        !isLast && { name: "moveDown", label: "Move down" },
        { name: "delete", label: "Delete" }
    ].filter(Boolean);

    return (
        <SwipeToDelete
            isSwiped={isSwiped}
            isEnabled={!isDragged}
            onSwipedChange={(value) => onSwipedChange(place.id, value)}
            onDelete={handleDelete}
        >
            <Pressable
                role="button"
                aria-label={summary.accessibilityLabel}
                accessibilityActions={actions}
                onAccessibilityAction={({ nativeEvent }) =>
                    actionHandlers[nativeEvent.actionName]?.()
                }
                delayLongPress={LONG_PRESS_DELAY_MS}
                onPress={isSwiped ? undefined : openCard}
                onLongPress={isSwiped ? undefined : startDrag}
                style={({ pressed }) => [
                    styles.row,
                    pressed && styles.pressed,
                    isDragged && styles.dragged
                ]}
            >
                <PlaceSummary place={place} summary={summary} />
            </Pressable>
        </SwipeToDelete>
    );
};

const styles = StyleSheet.create({
    row: {
        minHeight: 84,
        justifyContent: "center",
        paddingHorizontal: spacing.gutter,
        paddingVertical: spacing.medium,
        borderRadius: radii.card,
        backgroundColor: colors.card
    },
    pressed: { backgroundColor: colors.separator },
    dragged: {
        backgroundColor: colors.separator,
        boxShadow: `0 8px 24px ${colors.scrim}`
    }
});

export default memo(PlaceRow);
