import { createWeatherService } from "@/services/weather/createWeatherService";

import { LOCATION, NOW, createBodies } from "./nwsBodies";
import { startWeatherServer } from "./startWeatherServer";

const toResponse = (value) => {
    if (typeof value === "function") return value();
    if (typeof value === "number") return { status: value, body: `{"status":${value}}` };
    return {
        status: 200,
        body: typeof value === "string" ? value : JSON.stringify(value)
    };
};

/**
 * Gives each test of a file the real service, a loopback API and a clock at NOW. A value
 * of `api.bodies` is a body, an HTTP status, or a function that returns the response.
 */
export const setUpWeatherApi = () => {
    let server;
    const api = {
        bodies: {},
        getRequests: (path) =>
            server.requests.filter((request) => !path || request.path === path),
        fetchWeather: (parameters, serviceOptions) =>
            createWeatherService({
                baseUrl: server.origin,
                ...serviceOptions
            }).fetchWeather({
                ...LOCATION,
                ...parameters
            })
    };

    beforeEach(async () => {
        jest.spyOn(Date, "now").mockReturnValue(NOW);
        api.bodies = createBodies();
        server = await startWeatherServer((url) =>
            toResponse(api.bodies[url.pathname] ?? 404)
        );
    });

    afterEach(() => {
        server.close();
        jest.restoreAllMocks();
    });

    return api;
};
