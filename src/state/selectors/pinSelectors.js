import { createSelector } from "@reduxjs/toolkit";

import { selectView } from "@/state/reducers/globeReducer";
import { selectPlaces } from "@/state/reducers/placesReducer";
import { isLocationInView } from "@/utils/geometry/camera";
import { createPointFeatures, formatPinLabel } from "@/utils/pinFeatures";
import { formatCurrentTemperature } from "@/utils/placeSummary";

import { selectHasLoop, selectLoop } from "./loopSelectors";

const createOptionalPoint = (location) => createPointFeatures(location ? [location] : []);

export const selectLocationFeatures = createSelector(
    [(state) => state.location.position],
    createOptionalPoint
);

export const selectProvisionalPinFeatures = createSelector(
    [(state) => state.places.provisionalPin],
    createOptionalPoint
);

export const selectPinFeatures = createSelector(
    [selectPlaces, (state) => state.weather.caches, (state) => state.settings.tempUnit],
    (places, caches, tempUnit) =>
        createPointFeatures(
            places.map(({ id, name, lat, lon }) => ({
                lat,
                lon,
                placeId: id,
                label: formatPinLabel(
                    name,
                    formatCurrentTemperature(caches[id], tempUnit)
                )
            }))
        )
);

export const selectPlacesInView = createSelector(
    [selectPlaces, selectView],
    (places, view) =>
        places.filter((place) => view !== null && isLocationInView(view, place))
);

/** True while the satellite loop still waits for its listing or its first two frames. */
export const selectIsLoopStarting = (state) => {
    const { lastPoll, frames } = selectLoop(state);
    return (
        !selectHasLoop(state) &&
        (lastPoll === null || frames.some(({ status }) => status === "pending"))
    );
};
