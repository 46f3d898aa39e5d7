import uuid from "react-native-uuid";

import env from "@/env";
import { noticeDismissed, noticeShown } from "@/state/reducers/noticesReducer";
import {
    canInsertPlace,
    devicePlaceMoved,
    isListFull,
    placeAdded,
    placeRemoved,
    provisionalPinCleared,
    provisionalPinDropped,
    removalUndone,
    selectDevicePlace,
    selectPlaceById,
    selectPlaces
} from "@/state/reducers/placesReducer";
import { wrapLongitude } from "@/utils/geometry/longitude";
import { normalizePlaceName } from "@/utils/placeName";

const DEVICE_PLACE_NAME = "My location";
const LIMIT_MESSAGE = `You can keep up to ${env.MAX_PLACE_COUNT} places. Delete one to add another.`;

// About 500 m. A smaller move is position noise, and would discard the cached weather.
const MIN_MOVE_DEGREES = 0.005;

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
