import { createSlice, isAnyOf } from "@reduxjs/toolkit";

import { connectivityChanged } from "./networkReducer";
import { devicePlaceMoved, placeRemoved, selectPlaceById } from "./placesReducer";

const EMPTY_CACHE = {
    timeZone: null,
    gridId: null,
    forecastUrl: null,
    hourlyUrl: null,
    stationsUrl: null,
    pointFetchedAt: null,
    current: null,
    periods: [],
    hourlyPop: [],
    sun: null,
    sunFetchedDate: null
};
const PART_NAMES = ["current", "periods", "hourlyPop"];

const isPartMissing = (part) => part === null || part.length === 0;

export const isCachePartial = (cache) =>
    cache.isCovered && PART_NAMES.some((name) => isPartMissing(cache[name]));

const slice = createSlice({
    name: "weather",
    // Both map a Place id: to its PlaceCache, and to { status, failedAt } of its request.
    initialState: { caches: {}, requests: {} },
    reducers: {
        weatherRestored(state, { payload: caches }) {
            state.caches = caches;
        },
        weatherRequested(state, { payload: placeId }) {
            state.requests[placeId] = { status: "pending" };
        },
        weatherReceived(state, { payload: { place, weather, time } }) {
            const previous = state.caches[place.id];
            const cache = {
                ...EMPTY_CACHE,
                ...weather,
                placeId: place.id,
                lat: place.lat,
                lon: place.lon,
                fetchedAt: time
            };

            if (isCachePartial(cache)) {
                state.requests[place.id] = { status: "failed", failedAt: time };
                for (const name of PART_NAMES) {
                    if (!previous || isPartMissing(previous[name])) continue;
                    if (!isPartMissing(cache[name])) continue;
                    cache[name] = previous[name];
                    // "Last updated" names the oldest part that is shown.
                    cache.fetchedAt = previous.fetchedAt;
                }
            } else {
                delete state.requests[place.id];
            }
            cache.sun = previous?.sun ?? null;
            cache.sunFetchedDate = previous?.sunFetchedDate ?? null;
            state.caches[place.id] = cache;
        },
        weatherFailed(state, { payload: { placeId, time } }) {
            state.requests[placeId] = { status: "failed", failedAt: time };
        },
        sunTimesComputed(state, { payload: { placeId, sun, localDate } }) {
            const cache = state.caches[placeId];
            if (!cache) return;
            cache.sun = sun;
            cache.sunFetchedDate = localDate;
        }
    },
    extraReducers: (builder) =>
        builder
            // A request that failed with the old connection needs no retry delay.
            .addCase(connectivityChanged, (state) => {
                Object.values(state.requests).forEach(
                    (request) => delete request.failedAt
                );
            })
            .addMatcher(isAnyOf(placeRemoved, devicePlaceMoved), (state, { payload }) => {
                const placeId = payload.id ?? payload;
                delete state.caches[placeId];
                delete state.requests[placeId];
            })
});

export const {
    weatherRestored,
    weatherRequested,
    weatherReceived,
    weatherFailed,
    sunTimesComputed
} = slice.actions;

export const hasSameCoordinates = (first, second) =>
    first?.lat === second?.lat && first?.lon === second?.lon;

/** Returns the PlaceCache, or null when there is none for the Place's coordinates. */
export const selectWeather = (state, placeId) => {
    const cache = state.weather.caches[placeId];
    return cache && hasSameCoordinates(cache, selectPlaceById(state, placeId))
        ? cache
        : null;
};

/** Returns "pending", "failed" (also after a partial answer) or "idle". */
export const selectRequestStatus = (state, placeId) =>
    state.weather.requests[placeId]?.status ?? "idle";

export default slice.reducer;
