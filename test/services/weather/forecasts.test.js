import {
    PATHS,
    createForecastBody,
    createHourlyBody,
    createQuantity
} from "../../support/nwsBodies";
import { setUpWeatherApi } from "../../support/setUpWeatherApi";

const api = setUpWeatherApi();

const fetchFirstPeriod = async (overrides) => {
    api.bodies[PATHS.forecast] = createForecastBody({ getOverrides: () => overrides });
    return (await api.fetchWeather()).periods[0];
};

const setHourlyPops = (pops) => {
    api.bodies[PATHS.hourly] = createHourlyBody({
        count: pops.length,
        getOverrides: (index) => ({
            probabilityOfPrecipitation: createQuantity("percent", pops[index])
        })
    });
};

test("a period has the PlaceCache fields in metric units", async () => {
    expect(await fetchFirstPeriod({})).toEqual({
        name: "Period 0",
        startTime: "2026-06-02T11:00:00.000Z",
        endTime: "2026-06-02T23:00:00.000Z",
        isDaytime: true,
        tempC: 25,
        pop: 10,
        icon: "partly-cloudy-day",
        shortForecast: "Mostly sunny",
        detailedForecast: "Mostly sunny, with a high near 77."
    });
});

test("periods that have ended are dropped", async () => {
    api.bodies[PATHS.forecast] = createForecastBody({ start: "2026-06-01T11:00Z" });
    expect((await api.fetchWeather()).periods[0].name).toBe("Period 2");
});

test("hours that have ended are dropped", async () => {
    api.bodies[PATHS.hourly] = createHourlyBody({ start: "2026-06-02T15:00Z" });
    expect((await api.fetchWeather()).hourlyPop[0].time).toBe("2026-06-02T19:00:00.000Z");
});

test.each([
    { temperature: 50, temperatureUnit: "F" },
    { temperature: 10, temperatureUnit: "C" },
    { temperature: createQuantity("degC", 10), temperatureUnit: undefined }
])("%j is stored as 10 °C", async (overrides) => {
    expect((await fetchFirstPeriod(overrides)).tempC).toBe(10);
});

test.each([
    { temperature: null },
    { temperature: undefined },
    { temperature: createQuantity("degC", null) },
    { temperature: 280, temperatureUnit: "K" },
    { temperature: 9999 }
])("%j is stored as no temperature", async (overrides) => {
    expect((await fetchFirstPeriod(overrides)).tempC).toBeNull();
});

test("an hour's null probability stays null", async () => {
    setHourlyPops([0, null, 30]);
    const { hourlyPop } = await api.fetchWeather();
    expect(hourlyPop.map(({ pop }) => pop)).toEqual([0, null, 30]);
});

test("a period's null probability is the maximum of its own hours", async () => {
    // The first period has four hours left.
    setHourlyPops([5, null, 35, 20, 90]);
    const period = await fetchFirstPeriod({
        probabilityOfPrecipitation: createQuantity("percent", null)
    });
    expect(period.pop).toBe(35);
});

test("an invalid period does not discard the others", async () => {
    api.bodies[PATHS.forecast] = createForecastBody({
        getOverrides: (index) => index === 0 && { startTime: "soon" }
    });
    expect((await api.fetchWeather()).periods[0].name).toBe("Period 1");
});

test("the observation is returned when both forecasts fail", async () => {
    Object.assign(api.bodies, { [PATHS.forecast]: 503, [PATHS.hourly]: 503 });
    await expect(api.fetchWeather()).resolves.toMatchObject({
        current: { tempC: 21 },
        periods: [],
        hourlyPop: []
    });
});

test("the periods are returned when all else fails", async () => {
    Object.assign(api.bodies, { [PATHS.stations]: 403, [PATHS.hourly]: 403 });
    const { current, periods } = await api.fetchWeather();
    expect(current).toBeNull();
    expect(periods).toHaveLength(10);
});

test("the request fails when no part arrives", async () => {
    Object.assign(api.bodies, {
        [PATHS.forecast]: 403,
        [PATHS.hourly]: 403,
        [PATHS.stations]: 403
    });
    await expect(api.fetchWeather()).rejects.toMatchObject({ response: { status: 403 } });
});

test("the request fails when every period has ended", async () => {
    Date.now.mockReturnValue(Date.parse("2026-07-01T00:00Z"));
    await expect(api.fetchWeather()).rejects.toThrow("has no current periods");
});
