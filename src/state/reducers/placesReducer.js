import { createSlice } from "@reduxjs/toolkit";

import env from "@/env";
import { wrapLongitude } from "@/utils/geometry/longitude";
import { normalizePlaceName } from "@/utils/placeName";

const isDevicePlace = (place) => place.source === "device";
export const isListFull = (items) => items.length >= env.MAX_PLACE_COUNT;
const findPlace = (items, id) => items.find((place) => place.id === id);

export const canInsertPlace = (items, place) =>
    !isListFull(items) &&
    !findPlace(items, place.id) &&
    !(isDevicePlace(place) && items.some(isDevicePlace));

const updateOrder = (items) => {
    items.forEach((place, index) => {
        place.order = index;
    });
};

const insertPlace = (items, place) => {
    if (!canInsertPlace(items, place)) return;
    items.splice(place.order, 0, { ...place });
    updateOrder(items);
};

const slice = createSlice({
    name: "places",
    initialState: {
        items: [],
        openCardId: null,
        provisionalPin: null,
        isPinHintDismissed: false
    },
    reducers: {
        placesRestored(state, { payload: places }) {
            state.items = places.map((place, order) => ({ ...place, order }));
        },
        placeAdded(state, { payload: place }) {
            insertPlace(state.items, place);
            if (!isDevicePlace(place)) state.isPinHintDismissed = true;
        },
        placeRenamed(state, { payload: { id, name } }) {
            const place = findPlace(state.items, id);
            if (place) place.name = normalizePlaceName(name);
        },
        placeReordered(state, { payload: { id, toIndex } }) {
            const place = findPlace(state.items, id);
            if (!place || toIndex < 0 || toIndex >= state.items.length) return;
            state.items.splice(place.order, 1);
            state.items.splice(toIndex, 0, place);
            updateOrder(state.items);
        },
        placeRemoved(state, { payload: id }) {
            state.items = state.items.filter((place) => place.id !== id);
            updateOrder(state.items);
            if (state.openCardId === id) state.openCardId = null;
        },
        removalUndone(state, { payload: place }) {
            insertPlace(state.items, place);
        },
        devicePlaceMoved(state, { payload: { id, lat, lon } }) {
            Object.assign(findPlace(state.items, id), { lat, lon });
        },
        cardOpened(state, { payload: id }) {
            if (findPlace(state.items, id)) state.openCardId = id;
        },
        cardClosed(state) {
            state.openCardId = null;
        },
        provisionalPinDropped(state, { payload: { lat, lon } }) {
            state.provisionalPin = { lat, lon: wrapLongitude(lon) };
        },
        provisionalPinCleared(state) {
            state.provisionalPin = null;
        },
        pinHintDismissed(state) {
            state.isPinHintDismissed = true;
        },
        pinHintRestored(state, { payload: isDismissed }) {
            state.isPinHintDismissed = isDismissed;
        }
    }
});

export const {
    placesRestored,
    placeAdded,
    placeRenamed,
    placeReordered,
    placeRemoved,
    removalUndone,
    devicePlaceMoved,
    cardOpened,
    cardClosed,
    provisionalPinDropped,
    provisionalPinCleared,
    pinHintDismissed,
    pinHintRestored
} = slice.actions;

export const selectPlaces = (state) => state.places.items;
export const selectPlaceById = (state, id) => findPlace(state.places.items, id);
export const selectDevicePlace = (state) => state.places.items.find(isDevicePlace);

export default slice.reducer;
