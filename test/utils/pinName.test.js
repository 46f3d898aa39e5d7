import { formatCoordinates, suggestPinName } from "@/utils/pinName";

test("a pin in a city takes its name", () => {
    expect(suggestPinName({ lat: 37.69, lon: -97.34 })).toBe("Wichita");
});

test("a pin offshore is named after the nearest city", () => {
    expect(suggestPinName({ lat: 24, lon: -81.8 })).toBe("Near Key West");
});

test("a pin in the open ocean has no suggestion", () => {
    expect(suggestPinName({ lat: 30, lon: -45 })).toBe("");
});

test.each([
    [{ lat: 38.5, lon: -98 }, "38.50° N, 98.00° W"],
    [{ lat: -33.868, lon: 151.209 }, "33.87° S, 151.21° E"]
])("%j is formatted as %s", (location, expectedText) => {
    expect(formatCoordinates(location)).toBe(expectedText);
});
