import env from "@/env";

import { NOW, PATHS, createPointBody, getObservationPath } from "../../support/nwsBodies";
import { setUpWeatherApi } from "../../support/setUpWeatherApi";

const api = setUpWeatherApi();

const NULL_GRID = {
    gridId: null,
    forecast: null,
    forecastHourly: null,
    observationStations: null
};

describe("requests", () => {
    test("name the app and accept GeoJSON", async () => {
        await api.fetchWeather({}, { userAgent: "Skyspool/1.2.3" });
        for (const { headers } of api.getRequests()) {
            expect(headers).toMatchObject({
                "user-agent": "Skyspool/1.2.3",
                accept: "application/geo+json"
            });
        }
    });

    test("carry no cookie or identifier", async () => {
        const body = JSON.stringify(createPointBody());
        api.bodies[PATHS.point] = () => ({
            status: 200,
            headers: { "Set-Cookie": "id=1" },
            body
        });
        await api.fetchWeather();
        const headerNames = api
            .getRequests()
            .flatMap(({ headers }) => Object.keys(headers));
        expect(new Set(headerNames)).toEqual(
            new Set(["accept", "accept-encoding", "connection", "host", "user-agent"])
        );
    });

    test("have no query parameter but the station limit", async () => {
        await api.fetchWeather();
        expect(api.getRequests().filter(({ query }) => query)).toMatchObject([
            { path: PATHS.stations, query: "?limit=3" }
        ]);
    });

    test.each([
        [{ lat: 39.745649, lon: -97.089251 }, "/points/39.746,-97.089"],
        [{ lat: 40, lon: 263 }, "/points/40,-97"],
        [{ lat: -0.0001, lon: 10 }, "/points/0,10"]
    ])("round and wrap %j to %s", async (location, expectedPath) => {
        await api.fetchWeather(location);
        expect(api.getRequests()[0].path).toBe(expectedPath);
    });

    test("follow the path of a returned URL on the origin of baseUrl", async () => {
        api.bodies["/moved/forecast"] = api.bodies[PATHS.forecast];
        api.bodies[PATHS.point] = createPointBody({
            forecast: "http://127.0.0.1/moved/forecast"
        });
        const { periods } = await api.fetchWeather();
        expect(api.getRequests("/moved/forecast")).toHaveLength(1);
        expect(periods).not.toHaveLength(0);
    });

    test("succeed when a 500 passes on retry", async () => {
        const statuses = [500, 500, 200];
        const body = JSON.stringify(createPointBody());
        api.bodies[PATHS.point] = () => ({ status: statuses.shift(), body });
        await expect(api.fetchWeather()).resolves.toMatchObject({ isCovered: true });
    });

    test.each([500, 503])("fail after two retries of a lasting %i", async (status) => {
        api.bodies[PATHS.point] = status;
        await expect(api.fetchWeather()).rejects.toMatchObject({ response: { status } });
        expect(api.getRequests()).toHaveLength(3);
    });

    test("fail without a retry when throttled with an HTML 403", async () => {
        api.bodies[PATHS.point] = () => ({
            status: 403,
            contentType: "text/html",
            body: "<h1>Access Denied</h1>"
        });
        await expect(api.fetchWeather()).rejects.toMatchObject({
            response: { status: 403 }
        });
        expect(api.getRequests()).toHaveLength(1);
    });

    test("fail at the timeout", async () => {
        api.bodies[PATHS.point] = () => null;
        await expect(api.fetchWeather({}, { timeoutMs: 50 })).rejects.toMatchObject({
            code: "ECONNABORTED"
        });
    });

    test("refuse a body above the size limit", async () => {
        api.bodies[PATHS.point] = createPointBody({
            padding: "x".repeat(env.MAX_WEATHER_BYTES)
        });
        await expect(api.fetchWeather()).rejects.toMatchObject({
            code: "ERR_BAD_RESPONSE"
        });
    });

    test("reject when aborted after some parts have arrived", async () => {
        const controller = new AbortController();
        api.bodies[getObservationPath("KAAA")] = () => controller.abort();
        await expect(
            api.fetchWeather({ signal: controller.signal })
        ).rejects.toMatchObject({ code: "ERR_CANCELED" });
    });
});

describe("coverage", () => {
    test("is false without a retry when /points answers 404", async () => {
        api.bodies[PATHS.point] = 404;
        await expect(api.fetchWeather()).resolves.toEqual({ isCovered: false });
        expect(api.getRequests()).toHaveLength(1);
    });

    test("is false without a further request when the grid is null", async () => {
        api.bodies[PATHS.point] = createPointBody(NULL_GRID);
        await expect(api.fetchWeather()).resolves.toMatchObject({ isCovered: false });
        expect(api.getRequests()).toHaveLength(1);
    });

    test("is false when the forecast of a new point answers 404", async () => {
        api.bodies[PATHS.forecast] = 404;
        await expect(api.fetchWeather()).resolves.toMatchObject({ isCovered: false });
        expect(api.getRequests(PATHS.point)).toHaveLength(1);
    });

    test("is not decided by a body that is no point", async () => {
        api.bodies[PATHS.point] = { properties: {} };
        await expect(api.fetchWeather()).rejects.toThrow();
    });
});

describe("cachedPoint", () => {
    test("saves the /points request", async () => {
        await api.fetchWeather({ cachedPoint: await api.fetchWeather() });
        expect(api.getRequests(PATHS.point)).toHaveLength(1);
    });

    test("expires after 24 h, however often it was reused", async () => {
        const firstResult = await api.fetchWeather();
        Date.now.mockReturnValue(NOW + env.POINT_MAX_AGE_MS - 1);
        const secondResult = await api.fetchWeather({ cachedPoint: firstResult });
        Date.now.mockReturnValue(NOW + env.POINT_MAX_AGE_MS);
        await api.fetchWeather({ cachedPoint: secondResult });
        expect(api.getRequests(PATHS.point)).toHaveLength(2);
    });

    test("is replaced when its forecast URL answers 404", async () => {
        const cachedPoint = {
            ...(await api.fetchWeather()),
            forecastUrl: "/gridpoints/OLD/1,1/forecast"
        };
        const { forecastUrl } = await api.fetchWeather({ cachedPoint });
        expect(forecastUrl).toContain(PATHS.forecast);
    });

    test("is replaced only once when the new URL answers 404 too", async () => {
        const cachedPoint = await api.fetchWeather();
        api.bodies[PATHS.forecast] = 404;
        await expect(api.fetchWeather({ cachedPoint })).resolves.toMatchObject({
            isCovered: false
        });
        expect(api.getRequests(PATHS.point)).toHaveLength(2);
    });
});

describe("timeZone", () => {
    test.each([
        ["a covered point", {}],
        ["a point without a grid", NULL_GRID]
    ])("comes from /points for %s", async (_, overrides) => {
        api.bodies[PATHS.point] = createPointBody({
            ...overrides,
            timeZone: "America/Denver"
        });
        expect((await api.fetchWeather()).timeZone).toBe("America/Denver");
    });

    test.each([null, "Mars/Olympus"])(
        "comes from the coordinates when /points has %s",
        async (timeZone) => {
            api.bodies[PATHS.point] = createPointBody({ timeZone });
            expect((await api.fetchWeather()).timeZone).toBe("America/Chicago");
        }
    );
});
