import { useIsFocused } from "expo-router";
import { useCallback, useMemo, useState } from "react";
import { RefreshControl, StyleSheet } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import { LinearTransition } from "react-native-reanimated";
import ReorderableList from "react-native-reorderable-list";
import { scheduleOnRN } from "react-native-worklets";
import { useDispatch } from "react-redux";

import useNow from "@/hooks/useNow";
import { triggerHaptic } from "@/services/device/haptics";
import { placeReordered } from "@/state/reducers/placesReducer";
import { refreshPlaces } from "@/state/thunks/placeWeatherThunks";
import { colors, spacing } from "@/theme";

import PlaceListFooter from "./PlaceListFooter";
import PlaceRow, { LONG_PRESS_DELAY_MS } from "./PlaceRow";

const CLOCK_INTERVAL_MS = 10000;
const CELL_ANIMATIONS = { opacity: 1 };
// The delay keeps a fling from requesting the weather of every row that it passes.
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 1, minimumViewTime: 100 };

// Until it activates, the list's pan leaves touches to scroll, swipe and pull to refresh.
const createDragGesture = () =>
    Gesture.Pan().activateAfterLongPress(LONG_PRESS_DELAY_MS + 80);

const getPlaceId = (place) => place.id;

const PlaceList = ({ places }) => {
    const dispatch = useDispatch();
    const isFocused = useIsFocused();
    const now = useNow(CLOCK_INTERVAL_MS);
    const dragGesture = useMemo(() => createDragGesture(), []);
    const [visibleIds, setVisibleIds] = useState([]);
    const [swipedId, setSwipedId] = useState(null);
    const [isDragging, setIsDragging] = useState(false);
    const [isRefreshing, setIsRefreshing] = useState(false);

    const handleViewableItemsChanged = useCallback(
        ({ viewableItems }) => setVisibleIds(viewableItems.map(({ key }) => key)),
        []
    );

    const handleDragStart = useCallback(() => {
        "worklet";
        scheduleOnRN(triggerHaptic);
        scheduleOnRN(setIsDragging, true);
        scheduleOnRN(setSwipedId, null);
    }, []);

    const handleIndexChange = useCallback(() => {
        "worklet";
        scheduleOnRN(triggerHaptic);
    }, []);

    const handleDragEnd = useCallback(() => {
        "worklet";
        scheduleOnRN(setIsDragging, false);
    }, []);

    const handleReorder = ({ from, to }) =>
        dispatch(placeReordered({ id: places[from].id, toIndex: to }));

    const handleRefresh = async () => {
        setIsRefreshing(true);
        await dispatch(refreshPlaces(visibleIds));
        setIsRefreshing(false);
    };

    return (
        <ReorderableList
            testID="place-list"
            data={places}
            keyExtractor={getPlaceId}
            renderItem={({ item: place }) => (
                <PlaceRow
                    place={place}
                    isLast={place.order === places.length - 1}
                    isVisible={isFocused && visibleIds.includes(place.id)}
                    isSwiped={isFocused && swipedId === place.id}
                    now={now}
                    onSwipeStart={setSwipedId}
                />
            )}
            ListFooterComponent={<PlaceListFooter placeCount={places.length} />}
            contentContainerStyle={styles.content}
            viewabilityConfig={VIEWABILITY_CONFIG}
            onViewableItemsChanged={handleViewableItemsChanged}
            onScrollBeginDrag={() => setSwipedId(null)}
            panGesture={dragGesture}
            cellAnimations={CELL_ANIMATIONS}
            itemLayoutAnimation={LinearTransition}
            shouldUpdateActiveItem
            onDragStart={handleDragStart}
            onIndexChange={handleIndexChange}
            onDragEnd={handleDragEnd}
            onReorder={handleReorder}
            refreshControl={
                <RefreshControl
                    // Android would otherwise pull the indicator down with a dragged row.
                    enabled={isRefreshing || !isDragging}
                    refreshing={isRefreshing}
                    onRefresh={handleRefresh}
                    tintColor={colors.secondaryText}
                    colors={[colors.accent]}
                    progressBackgroundColor={colors.selected}
                />
            }
        />
    );
};

const styles = StyleSheet.create({
    content: { paddingBottom: spacing.gutter }
});

export default PlaceList;
