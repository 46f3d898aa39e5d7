import { HOUR_MS, MINUTE_MS } from "@/utils/durations";
import {
    formatLocalTime,
    formatPastTime,
    formatReadingAge,
    isKnownTimeZone,
    resolveTimeZone
} from "@/utils/localTime";

test.each([
    ["America/Chicago", "3:07 PM"],
    ["America/Phoenix", "1:07 PM"],
    ["Europe/Paris", "10:07 PM"]
])("formatLocalTime shows a summer time in %s as %s", (timeZone, expectedText) => {
    expect(formatLocalTime("2026-07-01T20:07:00Z", timeZone)).toBe(expectedText);
});

describe("resolveTimeZone", () => {
    test("prefers the given zone", () => {
        expect(resolveTimeZone({ lat: 39, lon: -97, timeZone: "America/Denver" })).toBe(
            "America/Denver"
        );
    });

    test("wraps a longitude beyond 180°", () => {
        expect(resolveTimeZone({ lat: 45.76, lon: 364.84 })).toBe("Europe/Paris");
    });

    test("finds a zone that the bundled data has, everywhere on a 5° grid", () => {
        for (let lat = -90; lat <= 90; lat += 5) {
            for (let lon = -180; lon <= 180; lon += 5) {
                expect(isKnownTimeZone(resolveTimeZone({ lat, lon }))).toBe(true);
            }
        }
    });
});

test.each([
    ["2026-06-02T00:05:00-05:00", "12:05 AM"],
    ["2026-06-01T23:55:00-05:00", "Mon 11:55 PM"],
    ["2026-05-20T09:00:00-05:00", "May 20, 9:00 AM"]
])("formatPastTime shows %s as %s on June 2", (time, expectedText) => {
    const now = Date.parse("2026-06-02T21:00:00-05:00");
    expect(formatPastTime({ time, timeZone: "America/Chicago", now })).toBe(expectedText);
});

test.each([
    [-MINUTE_MS, "just now"],
    [12 * MINUTE_MS, "12 min ago"],
    [HOUR_MS, "1 h ago"],
    [75 * MINUTE_MS, "1 h 15 min ago"],
    [30.5 * HOUR_MS, "30 h ago"],
    [80 * HOUR_MS, "3 days ago"]
])("formatReadingAge shows %i ms as %s", (ageMs, expectedText) => {
    expect(formatReadingAge(ageMs)).toBe(expectedText);
});
