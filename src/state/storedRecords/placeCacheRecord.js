import * as z from "zod/mini";

import { weatherRestored } from "@/state/reducers/weatherReducer";

const time = z.iso.datetime();
const optionalTime = z.nullable(time);
const optionalNumber = z.nullable(z.number());
const optionalText = z.nullable(z.string());

const currentSchema = z.object({
    tempC: z.number(),
    windKph: optionalNumber,
    windDirection: optionalNumber,
    humidity: optionalNumber,
    text: z.string(),
    icon: z.string(),
    isForecast: z.boolean(),
    stationName: optionalText,
    time
});

const periodSchema = z.object({
    name: z.string(),
    startTime: time,
    endTime: time,
    isDaytime: z.boolean(),
    tempC: optionalNumber,
    pop: optionalNumber,
    icon: z.string(),
    shortForecast: z.string(),
    detailedForecast: z.string()
});

const sunSchema = z.object({
    sunrise: optionalTime,
    sunset: optionalTime,
    civilBegin: optionalTime,
    civilEnd: optionalTime
});

const placeCacheSchema = z.object({
    placeId: z.string(),
    lat: z.number(),
    lon: z.number(),
    isCovered: z.boolean(),
    timeZone: optionalText,
    gridId: optionalText,
    forecastUrl: optionalText,
    hourlyUrl: optionalText,
    stationsUrl: optionalText,
    pointFetchedAt: optionalTime,
    fetchedAt: time,
    current: z.nullable(currentSchema),
    periods: z.array(periodSchema),
    hourlyPop: z.array(z.object({ time, pop: optionalNumber })),
    sun: z.nullable(sunSchema),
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
            placeCacheSchema.safeParse(cache)
        );
        const caches = results.filter(({ success }) => success).map(({ data }) => data);
        return {
            data: Object.fromEntries(caches.map((cache) => [cache.placeId, cache])),
            isIntact: caches.length === results.length
        };
    }
};
