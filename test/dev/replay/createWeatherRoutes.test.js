import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { createWeatherRoutes } from "../../../dev/replay/createWeatherRoutes";
import {
    LOCATION,
    PATHS,
    createForecastBody,
    createObservationBody,
    createPointBody,
    getObservationPath
} from "../../support/nwsBodies";

const ORIGIN = "http://127.0.0.1:8150";
const FILES = {
    "points.json": {
        ...createPointBody(),
        geometry: { coordinates: [LOCATION.lon, LOCATION.lat] }
    },
    "forecast.json": createForecastBody(),
    "observation-KAAA.json": createObservationBody()
};

let directory;

const getResponse = (pathname) =>
    createWeatherRoutes({ directory })(new URL(pathname, ORIGIN), ORIGIN);

beforeAll(() => {
    directory = mkdtempSync(path.join(tmpdir(), "weather-routes-"));
    mkdirSync(path.join(directory, "kansas"));
    for (const [name, body] of Object.entries(FILES)) {
        writeFileSync(path.join(directory, "kansas", name), JSON.stringify(body));
    }
});

afterAll(() => rmSync(directory, { recursive: true }));

test("a point near a set gets links to the server's origin", () => {
    const { properties } = JSON.parse(getResponse("/points/39,-97").body);
    expect(properties.forecast).toBe(ORIGIN + PATHS.forecast);
});

test.each([
    [PATHS.forecast, 200],
    [getObservationPath("KAAA"), 200],
    [getObservationPath("KBBB"), 404],
    [PATHS.hourly, 404],
    ["/points/45.76,4.84", 404]
])("%s answers %i", (pathname, expectedStatus) => {
    expect(getResponse(pathname).status).toBe(expectedStatus);
});

test("a path of another provider is left to other routes", () => {
    expect(getResponse("/GOES19/ABI/CONUS/")).toBeNull();
});
