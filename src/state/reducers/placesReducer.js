import { createSlice } from "@reduxjs/toolkit";
import uuid from "react-native-uuid";

import env from "@/env";
import { wrapLongitude } from "@/utils/geometry/longitude";
import { normalizePlaceName } from "@/utils/placeName";

import { noticeDismissed, noticeShown } from "./noticesReducer";

const DEVICE_PLACE_NAME = "My location";
const LIMIT_MESSAGE = `You can keep up to ${env.MAX_PLACE_COUNT} places. Delete one to add another.`;

// About 500 m. A smaller move is position noise, and would discard the cached weather.
const MIN_MOVE_DEGREES = 0.005;

const isDevicePlace = (place) => place.source === "device";
const isListFull = (items) => items.length >= env.MAX_PLACE_COUNT;
const findPlace = (items, id) => items.find((place) => place.id === id);

const canInsertPlace = (items, place) =>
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
        renamePlace(state, { payload: { id, name } }) {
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
    renamePlace,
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

/** Returns whether another Place fits, and tells the user when none does. */
export const checkPlaceLimit = () => (dispatch, getState) => {
    if (!isListFull(selectPlaces(getState()))) return true;
    dispatch(noticeShown({ message: LIMIT_MESSAGE }));
    return false;
};

const addPlace =
    ({ name, lat, lon, order, source }) =>
    (dispatch, getState) => {
        if (!dispatch(checkPlaceLimit())) return;
        dispatch(
            placeAdded({
                id: uuid.v4(),
                name: normalizePlaceName(name),
                lat,
                lon: wrapLongitude(lon),
                order,
                createdAt: new Date(Date.now()).toISOString(),
                source
            })
        );

        // Withdraw an Undo that the new Place has made impossible.
        const undoAction = getState().notices.current?.action;
        if (
            removalUndone.match(undoAction) &&
            !canInsertPlace(selectPlaces(getState()), undoAction.payload)
        ) {
            dispatch(noticeDismissed());
        }
    };

/** Drops a provisional pin, which opens the name sheet, unless the list is full. */
export const requestPin = (location) => (dispatch) => {
    if (dispatch(checkPlaceLimit())) dispatch(provisionalPinDropped(location));
};

/** Saves the provisional pin as the last Place. */
export const savePin = (name) => (dispatch, getState) => {
    const { items, provisionalPin } = getState().places;
    if (!provisionalPin) return;
    dispatch(provisionalPinCleared());
    dispatch(addPlace({ ...provisionalPin, name, order: items.length, source: "pin" }));
};

/** Saves `position` as the first Place, unless a device Place exists. */
export const addDevicePlace = (position) => (dispatch, getState) => {
    if (selectDevicePlace(getState())) return;
    dispatch(
        addPlace({ ...position, name: DEVICE_PLACE_NAME, order: 0, source: "device" })
    );
};

/** Moves the device Place, if there is one, to `position`. */
export const moveDevicePlace = (position) => (dispatch, getState) => {
    const place = selectDevicePlace(getState());
    if (!place) return;
    const lon = wrapLongitude(position.lon);
    const offset = Math.hypot(position.lat - place.lat, wrapLongitude(lon - place.lon));
    if (offset < MIN_MOVE_DEGREES) return;
    dispatch(devicePlaceMoved({ id: place.id, lat: position.lat, lon }));
};

export const deletePlace = (id) => (dispatch, getState) => {
    const place = selectPlaceById(getState(), id);
    if (!place) return;
    dispatch(placeRemoved(id));
    dispatch(
        noticeShown({
            message: `Deleted “${place.name}”`,
            actionLabel: "Undo",
            action: removalUndone(place)
        })
    );
};

export default slice.reducer;
