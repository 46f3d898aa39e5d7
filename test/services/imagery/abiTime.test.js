import { getAbiTimeFields, parseAbiTime } from "@/services/imagery/abiTime";

test.each([
    ["20242701251", "2024-09-26T12:51:00Z"],
    ["2026280060028", "2026-10-07T06:00:28Z"],
    ["20243662359", "2024-12-31T23:59:00Z"],
    ["20270010000", "2027-01-01T00:00:00Z"]
])("parses %s as %s", (text, expectedTime) => {
    expect(parseAbiTime(text)).toBe(Date.parse(expectedTime));
});

test.each([
    "20260001200",
    "20263661200",
    "20261002400",
    "20261001260",
    "202610012000",
    ""
])("returns null for %j", (text) => {
    expect(parseAbiTime(text)).toBeNull();
});

test("pads the fields of a time with zeros", () => {
    expect(getAbiTimeFields(Date.parse("2027-01-02T03:04:05Z"))).toEqual({
        year: "2027",
        dayOfYear: "002",
        hour: "03",
        minute: "04",
        second: "05"
    });
});
