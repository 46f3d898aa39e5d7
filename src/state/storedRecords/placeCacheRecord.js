import * as z from "zod/mini";

import { weatherRestored } from "@/state/reducers/weatherReducer";

const TIME_SCHEMA = z.iso.datetime();
const OPTIONAL_TIME_SCHEMA = z.nullable(TIME_SCHEMA);
const OPTIONAL_NUMBER_SCHEMA = z.nullable(z.number());
const OPTIONAL_TEXT_SCHEMA = z.nullable(z.string());

const CURRENT_SCHEMA = z.object({
    tempC: z.number(),
    windKph: OPTIONAL_NUMBER_SCHEMA,
    windDirection: OPTIONAL_NUMBER_SCHEMA,
    humidity: OPTIONAL_NUMBER_SCHEMA,
    text: z.string(),
    icon: z.string(),
    isForecast: z.boolean(),
    stationName: OPTIONAL_TEXT_SCHEMA,
    time: TIME_SCHEMA
});

const PERIOD_SCHEMA = z.object({
    name: z.string(),
    startTime: TIME_SCHEMA,
    endTime: TIME_SCHEMA,
    isDaytime: z.boolean(),
    tempC: OPTIONAL_NUMBER_SCHEMA,
    pop: OPTIONAL_NUMBER_SCHEMA,
    icon: z.string(),
    shortForecast: z.string(),
    detailedForecast: z.string()
});

const SUN_SCHEMA = z.object({
    sunrise: OPTIONAL_TIME_SCHEMA,
    sunset: OPTIONAL_TIME_SCHEMA,
    civilBegin: OPTIONAL_TIME_SCHEMA,
    civilEnd: OPTIONAL_TIME_SCHEMA
});

const PLACE_CACHE_SCHEMA = z.object({
    placeId: z.string(),
    lat: z.number(),
    lon: z.number(),
    isCovered: z.boolean(),
    timeZone: OPTIONAL_TEXT_SCHEMA,
    gridId: OPTIONAL_TEXT_SCHEMA,
    forecastUrl: OPTIONAL_TEXT_SCHEMA,
    hourlyUrl: OPTIONAL_TEXT_SCHEMA,
    stationsUrl: OPTIONAL_TEXT_SCHEMA,
    pointFetchedAt: OPTIONAL_TIME_SCHEMA,
    fetchedAt: TIME_SCHEMA,
    current: z.nullable(CURRENT_SCHEMA),
    periods: z.array(PERIOD_SCHEMA),
    hourlyPop: z.array(z.object({ time: TIME_SCHEMA, pop: OPTIONAL_NUMBER_SCHEMA })),
    sun: z.nullable(SUN_SCHEMA),
    sunFetchedDate: z.nullable(z.iso.date())
});

export default {
    key: "placeCache",
    label: "forecasts",
    version: 1,
    isCache: true,
    selectData: (state) => state.weather.caches,
    createRestoreAction: weatherRestored,
    parseData(storedData) {
        const results = Object.values(storedData).map((cache) =>
            PLACE_CACHE_SCHEMA.safeParse(cache)
        );
        const caches = results.filter(({ success }) => success).map(({ data }) => data);
        return {
            data: Object.fromEntries(caches.map((cache) => [cache.placeId, cache])),
            isIntact: caches.length === results.length
        };
    }
};
