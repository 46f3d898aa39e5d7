import { createWeatherService } from "@/services/weather/createWeatherService";

import { KANSAS, PHOENIX, SAN_JUAN, UTQIAGVIK, serveSet } from "./support/nwsCaptures";

const OBSERVATION_404 = "problems/404-observation-not-found.json";

let server;

const fetchWeather = async ({ lat, lon, clock, ...set }) => {
    jest.spyOn(Date, "now").mockReturnValue(Date.parse(clock));
    server = await serveSet(set);
    return createWeatherService({ baseUrl: server.origin }).fetchWeather({ lat, lon });
};

afterEach(() => jest.restoreAllMocks());

test.each([
    "problems/404-points-london.json",
    "problems/404-points-toronto.json",
    "points-no-forecast-mock/points-land-null-grid.json",
    "points-no-forecast-mock/points-marine-null-grid.json"
])("%s is not covered, after one request", async (filePath) => {
    const weather = await fetchWeather({
        ...KANSAS,
        replacements: { "^/points": filePath }
    });
    expect(weather.isCovered).toBe(false);
    expect(server.requests).toHaveLength(1);
});

test("coastal water is not covered", async () => {
    const replacements = {
        "^/points": "points-no-forecast-mock/points-marine-gridded.json",
        forecast: "problems/404-marine-forecast.json"
    };
    expect(await fetchWeather({ ...KANSAS, replacements })).toEqual({
        isCovered: false,
        timeZone: "America/Los_Angeles"
    });
});

test("a lasting 500 from /points is a failure", async () => {
    const replacements = { "^/points": "problems/500-unexpected-problem.json" };
    await expect(fetchWeather({ ...KANSAS, replacements })).rejects.toMatchObject({
        response: { status: 500 }
    });
});

test.each([
    "problems/503-forecast-grid-expired.json",
    "problems/503-forecast-missing-data.json"
])("%s leaves the observation", async (filePath) => {
    const weather = await fetchWeather({
        ...KANSAS,
        replacements: { forecast: filePath }
    });
    expect(weather).toMatchObject({ current: { tempC: 22 }, periods: [], hourlyPop: [] });
});

test("a station that answers 404 is skipped", async () => {
    const { current } = await fetchWeather({
        ...KANSAS,
        replacements: { KMYZ: OBSERVATION_404 }
    });
    expect(current).toMatchObject({
        tempC: 23,
        stationName: expect.stringMatching(/^Concordia/)
    });
});

test.each([
    ["null temperatures", SAN_JUAN, { TJSJ: OBSERVATION_404 }],
    ["a reading three days old", UTQIAGVIK, { "PABR|PATQ": OBSERVATION_404 }]
])("stations with %s give way to the hourly forecast", async (_, set, replacements) => {
    expect((await fetchWeather({ ...set, replacements })).current.isForecast).toBe(true);
});

test("a reading without a description keeps its temperature", async () => {
    const replacements = { KMYZ: "observation-empty-description/observation-KSEA.json" };
    const set = {
        ...KANSAS,
        setName: "kansas-overnight-quantitative",
        clock: "2026-09-09T14:00Z"
    };
    const { current } = await fetchWeather({ ...set, replacements });
    expect(current).toMatchObject({ tempC: 13, isForecast: false });
});

test("null temperatures give no current conditions", async () => {
    const replacements = {
        forecast$: "forecast-null-temperature/forecast.json",
        hourly$: "forecast-null-temperature/forecast-hourly.json"
    };
    const weather = await fetchWeather({
        ...PHOENIX,
        clock: "2027-01-02T18:30-07:00",
        replacements
    });
    expect(weather.current).toBeNull();
    expect(weather.hourlyPop).toHaveLength(3);
});
