import env from "@/env";
import { noticeShown } from "@/state/reducers/noticesReducer";
import { selectPlaceById } from "@/state/reducers/placesReducer";
import {
    hasSameCoordinates,
    isCachePartial,
    selectRequestStatus,
    selectWeather,
    weatherFailed,
    weatherReceived,
    weatherRequested
} from "@/state/reducers/weatherReducer";
import { createRequestQueue } from "@/utils/createRequestQueue";
import { MINUTE_MS } from "@/utils/durations";

export const MAX_CONCURRENT_PLACE_COUNT = 3;
export const RETRY_DELAY_MS = 5 * MINUTE_MS;

// A time in the future means that the device clock has changed.
const isRecent = (time, maxAgeMs) => {
    const ageMs = Date.now() - Date.parse(time);
    return ageMs >= 0 && ageMs < maxAgeMs;
};

const isRefreshDue = (state, placeId) => {
    const request = state.weather.requests[placeId];
    if (request) return !isRecent(request.failedAt, RETRY_DELAY_MS);

    const cache = selectWeather(state, placeId);
    return (
        !cache ||
        isCachePartial(cache) ||
        !isRecent(cache.fetchedAt, env.FORECAST_MAX_AGE_MS)
    );
};

const requestQueues = new WeakMap();

const getRequestQueue = (services) => {
    if (!requestQueues.has(services)) {
        requestQueues.set(services, createRequestQueue(MAX_CONCURRENT_PLACE_COUNT));
    }
    return requestQueues.get(services);
};

const loadWeather = (place) => async (dispatch, getState, services) => {
    const isPlaceUnchanged = () =>
        hasSameCoordinates(place, selectPlaceById(getState(), place.id));
    if (!isPlaceUnchanged()) return;

    const weather = await services.weatherService
        .fetchWeather({
            lat: place.lat,
            lon: place.lon,
            cachedPoint: selectWeather(getState(), place.id) ?? undefined
        })
        .catch(() => null);
    if (!isPlaceUnchanged()) return;

    const time = new Date(Date.now()).toISOString();
    dispatch(
        weather
            ? weatherReceived({ place, weather, time })
            : weatherFailed({ placeId: place.id, time })
    );
};

/**
 * Loads a Place's weather when its cache has expired, or with `isForced`. With
 * `isUrgent` the request does not wait behind those of other Places. Never rejects.
 */
export const refreshWeather =
    ({ placeId, isForced = false, isUrgent = false }) =>
    async (dispatch, getState, services) => {
        const state = getState();
        const place = selectPlaceById(state, placeId);
        if (!place || !state.network.isOnline) return;
        if (!isForced && !isRefreshDue(state, placeId)) return;

        dispatch(weatherRequested(placeId));
        await getRequestQueue(services).enqueue({
            key: [placeId, place.lat, place.lon].join(),
            task: () => dispatch(loadWeather(place)),
            isUrgent
        });
    };

/** Reloads the weather of `placeIds` regardless of its age, and reports a failure. */
export const refreshPlaces = (placeIds) => async (dispatch, getState) => {
    if (!getState().network.isOnline) {
        dispatch(
            noticeShown({ message: "You’re offline. Connect to update the weather." })
        );
        return;
    }

    await Promise.all(
        placeIds.map((placeId) => dispatch(refreshWeather({ placeId, isForced: true })))
    );
    if (placeIds.some((id) => selectRequestStatus(getState(), id) === "failed")) {
        dispatch(
            noticeShown({
                message: "Couldn’t update every place. Try again in a moment."
            })
        );
    }
};

/** Loads expired weather for one Place at a time, until `signal` is aborted. */
export const refreshPlacesInSeries = (placeIds, signal) => async (dispatch) => {
    for (const placeId of placeIds) {
        if (signal.aborted) return;
        await dispatch(refreshWeather({ placeId }));
    }
};
