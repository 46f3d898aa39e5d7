import { formatCoordinates } from "@/utils/coordinateText";

test.each([
    [{ lat: 38.5, lon: -98 }, "38.50° N, 98.00° W"],
    [{ lat: -33.868, lon: 151.209 }, "33.87° S, 151.21° E"]
])("%j is formatted as %s", (location, expectedText) => {
    expect(formatCoordinates(location)).toBe(expectedText);
});
