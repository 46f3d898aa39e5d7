import { getSunOutlook, getSunPath } from "@/utils/sunOutlook";
import { getSunTimes } from "@/utils/sunTimes";

const WASHINGTON = { lat: 38.8977, lon: -77.0365, timeZone: "America/New_York" };
const FAIRBANKS = { lat: 64.84, lon: -147.72, timeZone: "America/Anchorage" };
const UTQIAGVIK = { lat: 71.29, lon: -156.79, timeZone: "America/Anchorage" };

const createSolarDay = (location, time) => {
    const now = Date.parse(time);
    return { ...location, now, sun: getSunTimes({ ...location, now }) };
};

test.each([
    ["before sunrise", WASHINGTON, "2026-06-02T05:00-04:00", /^Rises in 4\d min$/],
    ["by day", WASHINGTON, "2026-06-02T16:00-04:00", /^Sets in 4 h 2\d min$/],
    ["after sunset", WASHINGTON, "2026-06-02T22:00-04:00", /^Rises in 7 h 4\d min$/],
    [
        "before yesterday's sunset",
        FAIRBANKS,
        "2026-06-21T00:10-08:00",
        /^Sets in 3\d min$/
    ],
    ["in polar day", UTQIAGVIK, "2026-06-21T02:00-08:00", /^Midnight sun/],
    ["in polar night", UTQIAGVIK, "2026-12-21T13:00-09:00", /^Polar night/]
])("the summary %s", (_, location, time, expectedPattern) => {
    expect(getSunOutlook(createSolarDay(location, time)).summary).toMatch(
        expectedPattern
    );
});

test("a sunset after midnight is marked as tomorrow's", () => {
    const { events } = getSunOutlook(createSolarDay(FAIRBANKS, "2026-06-21T12:00-08:00"));
    expect(events[2]).toMatchObject({ label: "Sunset", dayNote: "tomorrow" });
});

test("the first day of the midnight sun has a sunrise and no sunset", () => {
    const { events } = getSunOutlook(createSolarDay(UTQIAGVIK, "2026-05-10T12:00-08:00"));
    expect(events[1].text).toMatch(/AM$/);
    expect(events[2].text).toBe("None");
});

test("the sentence has the summary and all four events", () => {
    const { sentence } = getSunOutlook(
        createSolarDay(UTQIAGVIK, "2026-12-21T13:00-09:00")
    );
    expect(sentence).toMatch(
        /Polar night.*First light 11:\d\d AM, Sunrise None, Sunset None, Last light 2:\d\d PM/
    );
});

test.each(["2026-06-02T00:01-04:00", "2026-06-02T23:59-04:00"])(
    "the path includes the current position at %s",
    (time) => {
        const { samples, current } = getSunPath(createSolarDay(WASHINGTON, time));
        expect(samples).toContainEqual(current);
    }
);
