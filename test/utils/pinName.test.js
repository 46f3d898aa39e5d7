import { suggestPinName } from "@/utils/pinName";

test("a pin in a city takes its name", () => {
    expect(suggestPinName({ lat: 37.69, lon: -97.34 })).toBe("Wichita");
});

test("a pin offshore is named after the nearest city", () => {
    expect(suggestPinName({ lat: 24, lon: -81.8 })).toBe("Near Key West");
});

test("a pin in the open ocean has no suggestion", () => {
    expect(suggestPinName({ lat: 30, lon: -45 })).toBe("");
});
