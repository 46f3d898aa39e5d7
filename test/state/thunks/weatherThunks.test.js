import { setImmediate as flushPromises } from "node:timers/promises";

import env from "@/env";
import { connectivityChanged } from "@/state/reducers/networkReducer";
import { devicePlaceMoved } from "@/state/reducers/placesReducer";
import { selectRequestStatus } from "@/state/reducers/weatherReducer";
import { deletePlace } from "@/state/thunks/placeThunks";
import { MAX_CONCURRENT_PLACE_COUNT, RETRY_DELAY_MS } from "@/state/thunks/weatherThunks";

import { LYON } from "../../support/createPlaces";
import { PLACE_ID, setUpWeatherStore } from "../../support/setUpWeatherStore";

const context = setUpWeatherStore();
const { advanceClock, getCache, refresh } = context;

const dispatch = (action) => context.store.dispatch(action);
const getRequests = () => context.weatherService.requests;
const getStatus = () => selectRequestStatus(context.store.getState(), PLACE_ID);
const movePlace = (location) => dispatch(devicePlaceMoved({ id: PLACE_ID, ...location }));

/** Starts a refresh of every Place, and returns a function that completes them. */
const startAllRefreshes = async () => {
    context.weatherService.pause();
    const promises = context.places.map(({ id }) => refresh({ placeId: id }));
    await flushPromises();
    return () => {
        context.weatherService.resume();
        return Promise.all(promises);
    };
};

describe("the cache", () => {
    test.each([
        ["is used for 30 min", env.FORECAST_MAX_AGE_MS - 1, 1],
        ["expires after 30 min", env.FORECAST_MAX_AGE_MS, 2],
        ["expires when the clock is set back", -1, 2]
    ])("%s", async (_, elapsedMs, expectedCount) => {
        await refresh();
        advanceClock(elapsedMs);
        await refresh();
        expect(getRequests()).toHaveLength(expectedCount);
    });

    test("is bypassed by isForced", async () => {
        await refresh();
        await refresh({ isForced: true });
        expect(getRequests()).toHaveLength(2);
    });

    test("is passed to the service as cachedPoint", async () => {
        await refresh();
        await refresh({ isForced: true });
        expect(getRequests()[1].cachedPoint.forecastUrl).toBe(getCache().forecastUrl);
    });

    test("also holds the answer that a Place is not covered", async () => {
        movePlace(LYON);
        await refresh();
        await refresh();
        expect(getCache().isCovered).toBe(false);
        expect(getRequests()).toHaveLength(1);
    });

    test("is removed with its Place", async () => {
        await refresh();
        dispatch(deletePlace(PLACE_ID));
        expect(context.store.getState().weather.caches).toEqual({});
    });

    test("is removed when a device Place moves", async () => {
        await refresh();
        movePlace({ lat: 30, lon: -90 });
        expect(context.store.getState().weather.caches).toEqual({});
    });
});

describe("a failure", () => {
    beforeEach(async () => {
        await refresh();
        advanceClock(env.FORECAST_MAX_AGE_MS);
        context.weatherService.setFailing(true);
    });

    test("leaves the cache unchanged", async () => {
        const expectedCache = getCache();
        await refresh();
        expect(getCache()).toBe(expectedCache);
        expect(getStatus()).toBe("failed");
    });

    test.each([
        ["is not retried at once", RETRY_DELAY_MS - 1, 2],
        ["is retried after the delay", RETRY_DELAY_MS, 3]
    ])("%s", async (_, elapsedMs, expectedCount) => {
        await refresh();
        advanceClock(elapsedMs);
        await refresh();
        expect(getRequests()).toHaveLength(expectedCount);
    });

    test("is retried at once after a reconnection", async () => {
        await refresh();
        dispatch(connectivityChanged(false));
        dispatch(connectivityChanged(true));
        context.weatherService.setFailing(false);
        await refresh();
        expect(getStatus()).toBe("idle");
    });
});

describe("a partial answer", () => {
    test("keeps the cached parts that did not arrive, and their time", async () => {
        await refresh();
        const { periods, hourlyPop, fetchedAt } = getCache();
        advanceClock(env.FORECAST_MAX_AGE_MS);
        context.weatherService.setOverrides({
            current: { tempC: -5 },
            periods: [],
            hourlyPop: []
        });
        await refresh();
        expect(getCache()).toMatchObject({
            current: { tempC: -5 },
            periods,
            hourlyPop,
            fetchedAt
        });
    });

    test("is retried before the cache expires", async () => {
        context.weatherService.setOverrides({ current: null });
        await refresh();
        advanceClock(RETRY_DELAY_MS);
        context.weatherService.setOverrides({});
        await refresh();
        expect(getCache().current).not.toBeNull();
    });
});

describe("requests", () => {
    test("are not made offline", async () => {
        dispatch(connectivityChanged(false));
        await refresh({ isForced: true });
        expect(getRequests()).toHaveLength(0);
    });

    test("for the same Place are shared", async () => {
        await Promise.all([refresh(), refresh({ isForced: true })]);
        expect(getRequests()).toHaveLength(1);
    });

    test("for fifty Places run a few at a time, until all are done", async () => {
        const completeRefreshes = await startAllRefreshes();
        expect(getRequests()).toHaveLength(MAX_CONCURRENT_PLACE_COUNT);
        await completeRefreshes();
        expect(Object.keys(context.store.getState().weather.caches)).toHaveLength(50);
    });

    test("with isUrgent start ahead of the queue, and only once", async () => {
        const { id, lat, lon } = context.places[49];
        const completeRefreshes = await startAllRefreshes();
        refresh({ placeId: id, isUrgent: true });
        await flushPromises();
        expect(getRequests()[MAX_CONCURRENT_PLACE_COUNT]).toMatchObject({ lat, lon });
        await completeRefreshes();
        expect(getRequests()).toHaveLength(50);
    });

    test("are not made for a Place deleted while it was queued", async () => {
        const completeRefreshes = await startAllRefreshes();
        dispatch(deletePlace(context.places[49].id));
        await completeRefreshes();
        expect(getRequests()).toHaveLength(49);
    });

    test.each([
        ["was deleted", () => dispatch(deletePlace(PLACE_ID))],
        ["has moved", () => movePlace({ lat: 30, lon: -90 })]
    ])("leave nothing when the Place %s in the meantime", async (_, changePlace) => {
        context.weatherService.pause();
        const promise = refresh();
        await flushPromises();
        changePlace();
        context.weatherService.resume();
        await promise;
        expect(context.store.getState().weather).toEqual({ caches: {}, requests: {} });
    });
});
