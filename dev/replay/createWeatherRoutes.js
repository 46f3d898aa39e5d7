import { existsSync, readFileSync, readdirSync } from "node:fs";
import path from "node:path";

import env from "../../env.js";

// A pin within this distance of a set's location gets that set's weather.
const MAX_DISTANCE_DEGREES = 2;
const POINT_PATTERN = /^\/points\/(-?[\d.]+),(-?[\d.]+)$/;
const OBSERVATION_PATTERN = /^\/stations\/([\w-]+)\/observations\/latest$/;
const API_PATTERN = /^\/(points|gridpoints|stations)\//;

const NOT_FOUND_RESPONSE = {
    status: 404,
    contentType: "application/problem+json",
    body: JSON.stringify({ title: "Not Found", status: 404 })
};

const readSet = (directory) => {
    const { geometry, properties } = JSON.parse(
        readFileSync(path.join(directory, "points.json"), "utf8")
    );
    const [lon, lat] = geometry.coordinates;
    const fileNamesByPath = {
        [new URL(properties.forecast).pathname]: "forecast.json",
        [new URL(properties.forecastHourly).pathname]: "forecast-hourly.json",
        [new URL(properties.observationStations).pathname]: "stations.json"
    };
    return { directory, lat, lon, fileNamesByPath };
};

// Of two sets for the same location, the one with more files is served.
const readSets = (directory) => {
    if (!existsSync(directory)) return [];
    return [".", ...readdirSync(directory)]
        .map((name) => path.join(directory, name))
        .filter((setDirectory) => existsSync(path.join(setDirectory, "points.json")))
        .sort((first, second) => readdirSync(second).length - readdirSync(first).length)
        .map(readSet);
};

const getFileName = (set, pathname) => {
    const [, lat, lon] = pathname.match(POINT_PATTERN) ?? [];
    if (Math.hypot(lat - set.lat, lon - set.lon) <= MAX_DISTANCE_DEGREES) {
        return "points.json";
    }
    const [, stationId] = pathname.match(OBSERVATION_PATTERN) ?? [];
    return stationId ? `observation-${stationId}.json` : set.fileNamesByPath[pathname];
};

const findFile = (sets, pathname) =>
    sets
        .filter((set) => getFileName(set, pathname))
        .map((set) => path.join(set.directory, getFileName(set, pathname)))
        .find(existsSync);

/**
 * Returns `(url, origin) => { status, contentType, body }`, or null for a path outside
 * the weather API. `directory` is one captured set, or has one subdirectory per set.
 */
export const createWeatherRoutes = ({ directory }) => {
    const sets = readSets(directory);

    return (url, origin) => {
        const { pathname } = new URL(url, origin);
        if (!API_PATTERN.test(pathname)) return null;

        const filePath = findFile(sets, pathname);
        if (!filePath) return NOT_FOUND_RESPONSE;
        return {
            status: 200,
            contentType: "application/geo+json",
            body: readFileSync(filePath, "utf8").replaceAll(env.WEATHER_BASE_URL, origin)
        };
    };
};
