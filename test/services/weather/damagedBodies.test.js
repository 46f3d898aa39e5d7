import fc from "fast-check";

import placeCacheRecord from "@/state/storedRecords/placeCacheRecord";
import { getForecastDays } from "@/utils/forecastDays";
import { getRainOutlook } from "@/utils/rainOutlook";

import {
    LOCATION,
    NOW,
    PATHS,
    createBodies,
    getObservationPath
} from "../../support/nwsBodies";
import { setUpWeatherApi } from "../../support/setUpWeatherApi";

const api = setUpWeatherApi();

const OPTIONS = { seed: 20260602, numRuns: 120 };
const pathArbitrary = fc.constantFrom(
    ...Object.values(PATHS),
    getObservationPath("KAAA")
);
const valueArbitrary = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.constantFrom(undefined, null, "", -1, 1e300)
);

// Only the first two elements of an array are visited, so that they do not dominate.
const listFields = (parent) =>
    Object.keys(parent)
        .slice(0, Array.isArray(parent) ? 2 : undefined)
        .flatMap((key) => [
            { parent, key },
            ...(parent[key] && typeof parent[key] === "object"
                ? listFields(parent[key])
                : [])
        ]);

const expectUsableWeather = (weather) => {
    const fetchedAt = new Date(NOW).toISOString();
    const cache = {
        ...weather,
        ...LOCATION,
        placeId: "a",
        fetchedAt,
        sun: null,
        sunFetchedDate: null
    };
    expect(placeCacheRecord.parseData({ a: cache }).isIntact).toBe(true);
    expect(() => getForecastDays({ ...weather, now: NOW })).not.toThrow();
    expect(() => getRainOutlook({ ...weather, now: NOW })).not.toThrow();
};

test("a truncated point fails, and any other truncated body leaves a usable result", () =>
    fc.assert(
        fc.asyncProperty(pathArbitrary, fc.nat(), async (path, length) => {
            api.bodies = createBodies();
            const text = JSON.stringify(api.bodies[path]);
            api.bodies[path] = text.slice(0, length % text.length);

            if (path === PATHS.point) await expect(api.fetchWeather()).rejects.toThrow();
            else expectUsableWeather(await api.fetchWeather());
        }),
        OPTIONS
    ));

test("a body with an altered field never gives an unusable result", () =>
    fc.assert(
        fc.asyncProperty(
            pathArbitrary,
            fc.nat(),
            valueArbitrary,
            async (path, index, value) => {
                api.bodies = createBodies();
                const fields = listFields(api.bodies[path]);
                const { parent, key } = fields[index % fields.length];
                parent[key] = value;

                const weather = await api.fetchWeather().catch(() => null);
                // Only the point can make the request fail or end the coverage.
                if (path !== PATHS.point || weather?.isCovered)
                    expectUsableWeather(weather);
            }
        ),
        { ...OPTIONS, numRuns: 250 }
    ));
