import {
    PATHS,
    createObservationBody,
    createQuantity,
    createStationsBody,
    getObservationPath
} from "../../support/nwsBodies";
import { setUpWeatherApi } from "../../support/setUpWeatherApi";

const api = setUpWeatherApi();

const NEAREST_PATH = getObservationPath("KAAA");

const fetchCurrent = async () => (await api.fetchWeather()).current;

const fetchObservation = (overrides) => {
    api.bodies[NEAREST_PATH] = createObservationBody(overrides);
    return fetchCurrent();
};

test("the nearest station gives the current conditions", async () => {
    expect(await fetchCurrent()).toEqual({
        tempC: 21,
        windKph: 18,
        windDirection: 180,
        humidity: 62,
        text: "Light rain",
        icon: "rain",
        isForecast: false,
        stationName: "KAAA Airport",
        time: "2026-06-02T19:15:00.000Z"
    });
});

test("a usable nearest station ends the search, and pagination is not followed", async () => {
    await fetchCurrent();
    const paths = api.getRequests().map(({ path }) => path);
    expect(paths.filter((path) => path.startsWith("/stations"))).toEqual([NEAREST_PATH]);
});

test("a temperature of 0 is a valid reading", async () => {
    const current = await fetchObservation({
        temperature: createQuantity("degC", 0, "V")
    });
    expect(current).toMatchObject({ tempC: 0, stationName: "KAAA Airport" });
});

test.each([
    [
        "a null temperature",
        createObservationBody({ temperature: createQuantity("degC", null, "Z") })
    ],
    [
        "quality control X",
        createObservationBody({ temperature: createQuantity("degC", 9, "X") })
    ],
    [
        "quality control B",
        createObservationBody({ temperature: createQuantity("degC", 9, "B") })
    ],
    [
        "a reading older than 2 h",
        createObservationBody({ timestamp: "2026-06-02T17:29:00Z" })
    ],
    ["a 404", 404],
    ["a truncated body", '{"properties":{']
])("the next station is used after %s", async (_, body) => {
    api.bodies[NEAREST_PATH] = body;
    expect((await fetchCurrent()).stationName).toBe("KBBB Airport");
});

test("no fourth station is tried", async () => {
    for (const stationId of ["KAAA", "KBBB", "KCCC"])
        api.bodies[getObservationPath(stationId)] = 404;
    await fetchCurrent();
    expect(api.getRequests(getObservationPath("KDDD"))).toHaveLength(0);
});

test.each([
    ["is empty", createStationsBody([])],
    ["has no usable station", createStationsBody(["KZZZ"])],
    ["fails", 403]
])("the current hour is used as a forecast when the station list %s", async (_, body) => {
    api.bodies[PATHS.stations] = body;
    expect(await fetchCurrent()).toMatchObject({
        tempC: 25,
        windKph: expect.closeTo(16.09),
        windDirection: 225,
        humidity: 40,
        text: "Mostly sunny",
        isForecast: true,
        stationName: null
    });
});

test("an empty description is replaced by the current hour's", async () => {
    const current = await fetchObservation({ textDescription: "", icon: null });
    expect(current).toMatchObject({
        tempC: 21,
        text: "Mostly sunny",
        icon: "partly-cloudy-day"
    });
});

test("a null icon is derived from the station's description", async () => {
    expect(await fetchObservation({ icon: null })).toMatchObject({
        text: "Light rain",
        icon: "rain"
    });
});

test("null wind and humidity stay null", async () => {
    const current = await fetchObservation({
        windSpeed: createQuantity("km_h-1", null),
        relativeHumidity: createQuantity("percent", null)
    });
    expect(current).toMatchObject({ tempC: 21, windKph: null, humidity: null });
});

test("the icon shows the sun after 18:00 while it is still up", async () => {
    Date.now.mockReturnValue(Date.parse("2026-06-02T19:30:00-05:00"));
    api.bodies[PATHS.stations] = createStationsBody([]);
    expect((await fetchCurrent()).icon).toBe("partly-cloudy-day");
});
