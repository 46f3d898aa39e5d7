import env from "../../../env.js";
import { wrapLongitude } from "../../utils/geometry/longitude.js";
import { resolveTimeZone } from "../../utils/localTime.js";
import { createHttpClient } from "../http/createHttpClient.js";
import { buildWeather } from "./buildWeather.js";
import {
    parseObservation,
    parsePeriods,
    parsePoint,
    parseStations
} from "./parseResponses.js";

const RETRY_COUNT = 2;
const MAX_STATION_COUNT = 3;

const isNotFound = (error) => error?.response?.status === 404;

// The API redirects a coordinate that has trailing zeros.
const formatCoordinate = (degrees) => String(Number(degrees.toFixed(3)));

const isPointReusable = (point) => {
    const ageMs = Date.now() - Date.parse(point?.pointFetchedAt);
    return Boolean(point?.forecastUrl) && ageMs >= 0 && ageMs < env.POINT_MAX_AGE_MS;
};

const isObservationUsable = ({ tempC, observedAt }) =>
    tempC !== null && Date.now() - Date.parse(observedAt) <= env.OBSERVATION_MAX_AGE_MS;

/** Returns a client of the National Weather Service API. See docs/weather.md. */
export const createWeatherService = ({
    baseUrl = env.WEATHER_BASE_URL,
    userAgent = "Skyspool",
    timeoutMs
} = {}) => {
    const httpClient = createHttpClient({
        headers: { Accept: "application/geo+json", "User-Agent": userAgent },
        retryCount: RETRY_COUNT,
        timeoutMs
    });
    const { origin } = new URL(baseUrl);

    // Only the path of a link is used, so that no response can name another host.
    const fetchJson = async ({ link, query = "", signal }) => {
        const { data } = await httpClient.fetchResource({
            url: `${origin}${new URL(link, origin).pathname}${query}`,
            responseType: "json",
            maxByteCount: env.MAX_WEATHER_BYTES,
            signal
        });
        return data;
    };

    const fetchPoint = async ({ lat, lon, signal }) => {
        const coordinates = [lat, wrapLongitude(lon)].map(formatCoordinate).join(",");
        try {
            const body = await fetchJson({ link: `/points/${coordinates}`, signal });
            return {
                ...parsePoint(body),
                pointFetchedAt: new Date(Date.now()).toISOString()
            };
        } catch (error) {
            if (isNotFound(error)) return null;
            throw error;
        }
    };

    const fetchPeriods = async (link, signal) =>
        link ? parsePeriods(await fetchJson({ link, signal })) : [];

    const fetchStationObservation = async (station, signal) => {
        const link = `/stations/${station.id}/observations/latest`;
        const observation = parseObservation(await fetchJson({ link, signal }));
        return { ...observation, stationName: station.name };
    };

    const fetchObservation = async (stationsUrl, signal) => {
        if (!stationsUrl) return null;
        const query = `?limit=${MAX_STATION_COUNT}`;
        const stations = parseStations(
            await fetchJson({ link: stationsUrl, query, signal })
        );

        for (const station of stations.slice(0, MAX_STATION_COUNT)) {
            try {
                const observation = await fetchStationObservation(station, signal);
                if (isObservationUsable(observation)) return observation;
            } catch (error) {
                // After a timeout, further stations would delay the forecast as long again.
                if (error.code === "ECONNABORTED" || signal?.aborted) throw error;
            }
        }
        return null;
    };

    /** Resolves null when the point's forecast URL answers 404. */
    const fetchPointWeather = async ({ lat, lon, point, signal }) => {
        const results = await Promise.allSettled([
            fetchPeriods(point.forecastUrl, signal),
            fetchPeriods(point.hourlyUrl, signal),
            fetchObservation(point.stationsUrl, signal)
        ]);
        const [forecast, hourly, observation] = results;
        const firstError = results.find(({ reason }) => reason)?.reason;
        if (signal?.aborted && firstError) throw firstError;
        if (isNotFound(forecast.reason)) return null;

        const { current, periods, hourlyPop } = buildWeather({
            lat,
            lon,
            now: Date.now(),
            periods: forecast.value ?? [],
            hours: hourly.value ?? [],
            observation: observation.value ?? null
        });
        if (!current && periods.length === 0 && hourlyPop.length === 0) {
            throw firstError ?? new Error(`${point.forecastUrl} has no current periods`);
        }
        return {
            isCovered: true,
            timeZone: resolveTimeZone({ lat, lon, timeZone: point.timeZone }),
            gridId: point.gridId,
            forecastUrl: point.forecastUrl,
            hourlyUrl: point.hourlyUrl,
            stationsUrl: point.stationsUrl,
            pointFetchedAt: point.pointFetchedAt,
            current,
            periods,
            hourlyPop
        };
    };

    /**
     * Resolves { isCovered: false } outside coverage, and rejects when no part arrives.
     * A part that did not arrive is null (`current`) or empty (`periods`, `hourlyPop`).
     * `cachedPoint` is an earlier result for the same coordinates.
     */
    const fetchWeather = async ({ lat, lon, cachedPoint, signal }) => {
        if (isPointReusable(cachedPoint)) {
            const weather = await fetchPointWeather({
                lat,
                lon,
                point: cachedPoint,
                signal
            });
            if (weather) return weather;
        }

        const point = await fetchPoint({ lat, lon, signal });
        if (!point) return { isCovered: false };

        const weather = point.forecastUrl
            ? await fetchPointWeather({ lat, lon, point, signal })
            : null;
        return (
            weather ?? {
                isCovered: false,
                timeZone: resolveTimeZone({ lat, lon, timeZone: point.timeZone })
            }
        );
    };

    return { fetchWeather };
};
