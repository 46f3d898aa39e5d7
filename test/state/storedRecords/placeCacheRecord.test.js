import { setImmediate as waitForWrites } from "node:timers/promises";

import env from "@/env";
import { selectWeather } from "@/state/reducers/weatherReducer";
import { deletePlace } from "@/state/thunks/placeThunks";
import { refreshWeather } from "@/state/thunks/weatherThunks";

import { createMemoryStorage } from "../../support/createMemoryStorage";
import { createPlaces } from "../../support/createPlaces";
import { launchStore } from "../../support/launchStore";
import { LOCATION, PATHS, createForecastBody } from "../../support/nwsBodies";
import { setUpWeatherApi } from "../../support/setUpWeatherApi";

const STORAGE_KEY = "skyspool.placeCache";
const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;
const [FARM, CABIN] = createPlaces([LOCATION, LOCATION]);

const api = setUpWeatherApi();
let storage;

const launchWeatherStore = () =>
    launchStore(storage, { weatherService: { fetchWeather: api.fetchWeather } });

const launchWithWeather = async (places) => {
    storage = createMemoryStorage({
        "skyspool.places": JSON.stringify({ version: 1, data: places })
    });
    const store = await launchWeatherStore();
    for (const { id } of places) await store.dispatch(refreshWeather({ placeId: id }));
    await waitForWrites();
    return store;
};

test("a relaunch restores every field", async () => {
    const store = await launchWithWeather([FARM]);
    const relaunchedStore = await launchWeatherStore();
    expect(selectWeather(relaunchedStore.getState(), FARM.id)).toEqual(
        store.getState().weather.caches[FARM.id]
    );
});

test("a deleted Place's cache leaves the storage", async () => {
    const store = await launchWithWeather([FARM, CABIN]);
    store.dispatch(deletePlace(FARM.id));
    await waitForWrites();
    expect(Object.keys(JSON.parse(storage.items.get(STORAGE_KEY)).data)).toEqual([
        CABIN.id
    ]);
});

test("an invalid cache does not discard the others", async () => {
    await launchWithWeather([FARM, CABIN]);
    const record = JSON.parse(storage.items.get(STORAGE_KEY));
    record.data[FARM.id].periods[0].startTime = 7;
    storage.items.set(STORAGE_KEY, JSON.stringify(record));
    expect(Object.keys((await launchWeatherStore()).getState().weather.caches)).toEqual([
        CABIN.id
    ]);
});

test("fifty Places with the longest texts take under a third of Android's row limit", async () => {
    const text = "x".repeat(5000);
    api.bodies[PATHS.forecast] = createForecastBody({
        getOverrides: () => ({ name: text, shortForecast: text, detailedForecast: text })
    });
    await launchWithWeather([FARM]);
    const byteCount = Buffer.byteLength(storage.items.get(STORAGE_KEY));
    expect(byteCount * env.MAX_PLACE_COUNT).toBeLessThan(ANDROID_ROW_LIMIT_BYTES / 3);
});
