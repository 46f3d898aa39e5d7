import { useIsFocused } from "expo-router";
import { useCallback, useState } from "react";
import { RefreshControl, StyleSheet } from "react-native";
import { LinearTransition } from "react-native-reanimated";
import ReorderableList from "react-native-reorderable-list";
import { useDispatch } from "react-redux";

import useNow from "@/hooks/useNow";
import usePlaceReordering from "@/hooks/usePlaceReordering";
import { refreshPlaces } from "@/state/thunks/weatherThunks";
import { colors, spacing } from "@/theme";

import PlaceListFooter from "./PlaceListFooter";
import PlaceRow from "./PlaceRow";

const CLOCK_INTERVAL_MS = 10000;
// The delay keeps a fling from requesting the weather of every row that it passes.
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 1, minimumViewTime: 100 };

const PlaceList = ({ places }) => {
    const dispatch = useDispatch();
    const isFocused = useIsFocused();
    const now = useNow(CLOCK_INTERVAL_MS);
    const { isDragging, listProps } = usePlaceReordering(places);
    const [visibleIds, setVisibleIds] = useState([]);
    const [swipedId, setSwipedId] = useState(null);
    const [isRefreshing, setIsRefreshing] = useState(false);

    const handleViewableItemsChanged = useCallback(
        ({ viewableItems }) => setVisibleIds(viewableItems.map(({ item }) => item.id)),
        []
    );

    const handleSwipedChange = useCallback((id, isSwiped) => {
        if (isSwiped) setSwipedId(id);
        else setSwipedId((currentId) => (currentId === id ? null : currentId));
    }, []);

    const handleRefresh = async () => {
        setIsRefreshing(true);
        await dispatch(refreshPlaces(visibleIds));
        setIsRefreshing(false);
    };

    return (
        <ReorderableList
            {...listProps}
            testID="place-list"
            data={places}
            renderItem={({ item: place }) => (
                <PlaceRow
                    place={place}
                    isLast={place.order === places.length - 1}
                    isVisible={isFocused && visibleIds.includes(place.id)}
                    isSwiped={isFocused && !isDragging && swipedId === place.id}
                    now={now}
                    onSwipedChange={handleSwipedChange}
                />
            )}
            ListFooterComponent={<PlaceListFooter placeCount={places.length} />}
            contentContainerStyle={styles.content}
            viewabilityConfig={VIEWABILITY_CONFIG}
            onViewableItemsChanged={handleViewableItemsChanged}
            onScrollBeginDrag={() => setSwipedId(null)}
            itemLayoutAnimation={LinearTransition}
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
