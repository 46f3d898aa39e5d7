import { geoDistance } from "d3-geo";
import fc from "fast-check";

import { createCityTable } from "@/assets/baseMap/cityTable";
import { decodeCell } from "@/utils/baseMap/cityCells";
import { findNearestCity } from "@/utils/nearestCity";

describe("findNearestCity", () => {
    test("returns the name and position of the city", () => {
        expect(findNearestCity({ lat: 41.59, lon: -93.62, maxDistanceKm: 50 })).toEqual({
            name: "Des Moines",
            lat: 41.6,
            lon: -93.61
        });
    });

    test.each([
        ["a farm in Kansas", 38.59, -97.7, "Lindsborg"],
        ["the Louvre", 48.861, 2.336, "Paris"],
        ["Lower Manhattan", 40.71, -74.01, "New York"],
        ["Waimea Bay", 21.64, -158.06, "Pupukea"],
        ["Tierra del Fuego", -54.9, -68.4, "Ushuaia"]
    ])("names a point at %s", (_, lat, lon, expectedName) => {
        expect(findNearestCity({ lat, lon, maxDistanceKm: 50 }).name).toBe(expectedName);
    });

    test("returns null when no city is within maxDistanceKm", () => {
        expect(findNearestCity({ lat: 30, lon: -45, maxDistanceKm: 500 })).toBeNull();
    });

    test("skips towns below minPopulation", () => {
        const query = {
            lat: 41.32,
            lon: -93.83,
            maxDistanceKm: 300,
            minPopulation: 100000
        };

        expect(findNearestCity(query).name).toBe("Des Moines");
    });

    test("finds a city across the antimeridian", () => {
        expect(
            findNearestCity({ lat: -16.4, lon: -179.9, maxDistanceKm: 100 }).name
        ).toBe("Labasa");
    });

    test("accepts a longitude beyond ±180", () => {
        expect(findNearestCity({ lat: 13.48, lon: -215.25, maxDistanceKm: 20 })).toEqual(
            findNearestCity({ lat: 13.48, lon: 144.75 })
        );
    });

    test("finds a city from the North Pole", () => {
        expect(findNearestCity({ lat: 90, lon: 0 }).name).toBe("Longyearbyen");
    });

    test("agrees with a search of the whole table", () => {
        const cities = Object.entries(createCityTable()).flatMap(([index, text]) =>
            decodeCell(Number(index), text)
        );
        const locations = fc.record({
            lat: fc.integer({ min: -9000, max: 9000 }).map((value) => value / 100),
            lon: fc.integer({ min: -18000, max: 18000 }).map((value) => value / 100)
        });

        fc.assert(
            fc.property(locations, ({ lat, lon }) => {
                const getDistance = (city) =>
                    geoDistance([lon, lat], [city.lon, city.lat]);
                const expectedDistance = cities
                    .map(getDistance)
                    .reduce((a, b) => (a < b ? a : b));

                expect(getDistance(findNearestCity({ lat, lon }))).toBeCloseTo(
                    expectedDistance,
                    9
                );
            }),
            { seed: 1, numRuns: 30 }
        );
    });
});
