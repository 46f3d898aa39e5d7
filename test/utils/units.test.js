import fc from "fast-check";

import {
    convertFahrenheitToCelsius,
    convertMphToKph,
    formatTemperature,
    formatWind
} from "@/utils/units";

const OPTIONS = { seed: 451, numRuns: 500 };

describe("formatTemperature", () => {
    test.each([
        [25.6, "F", "78°"],
        [25.6, "C", "26°"],
        [0, "C", "0°"],
        [-0.4, "C", "0°"],
        [-17.9, "F", "0°"],
        [null, "F", "–"],
        [undefined, "C", "–"]
    ])("shows %s °C in °%s as %s", (tempC, tempUnit, expectedText) => {
        expect(formatTemperature(tempC, tempUnit)).toBe(expectedText);
    });

    test("shows a stored whole °F value as the same whole °F", () => {
        fc.assert(
            fc.property(fc.integer({ min: -100, max: 140 }), (tempF) => {
                const storedTempC = JSON.parse(
                    JSON.stringify(convertFahrenheitToCelsius(tempF))
                );
                expect(formatTemperature(storedTempC, "F")).toBe(`${tempF}°`);
            }),
            OPTIONS
        );
    });

    test("never shows -0°", () => {
        const tempArbitrary = fc.double({ min: -19, max: 1, noNaN: true });
        fc.assert(
            fc.property(tempArbitrary, fc.constantFrom("F", "C"), (tempC, tempUnit) => {
                expect(formatTemperature(tempC, tempUnit)).toMatch(/^(0|-?[1-9]\d*)°$/);
            }),
            OPTIONS
        );
    });
});

describe("formatWind", () => {
    test.each([
        [22.5, "mph", 180, "S 14 mph"],
        [22.4, "kmh", 350, "N 22 km/h"],
        [22.5, "mph", null, "14 mph"],
        [0, "mph", 0, "Calm"],
        [null, "mph", 90, null]
    ])(
        "shows %s km/h in %s from %s° as %s",
        (windKph, windUnit, direction, expectedText) => {
            expect(formatWind(windKph, windUnit, direction)).toBe(expectedText);
        }
    );

    test("shows a stored whole mph value as the same whole mph", () => {
        fc.assert(
            fc.property(fc.integer({ min: 1, max: 250 }), (speedMph) => {
                expect(formatWind(convertMphToKph(speedMph), "mph")).toBe(
                    `${speedMph} mph`
                );
            }),
            OPTIONS
        );
    });
});
