import { DAY_MS } from "@/utils/durations";
import { getLocalDate } from "@/utils/localTime";
import { getSunElevation, getSunTimes } from "@/utils/sunTimes";

const TOLERANCE_MS = 90 * 1000;
const STOCKHOLM = { lat: 59.32938, lon: 18.06871, timeZone: "Europe/Stockholm" };
const TROMSO = { lat: 69.6489, lon: 18.95508, timeZone: "Europe/Oslo" };
const WASHINGTON = { lat: 38.8977, lon: -77.0365, timeZone: "America/New_York" };
const FAIRBANKS = { lat: 64.84, lon: -147.72, timeZone: "America/Anchorage" };

describe.each([
    [
        "Stockholm",
        STOCKHOLM,
        "2026-01-10T12:00Z",
        {
            civilBegin: "2026-01-10T06:44Z",
            sunrise: "2026-01-10T07:37Z",
            sunset: "2026-01-10T14:14Z",
            civilEnd: "2026-01-10T15:07Z"
        }
    ],
    [
        "Tromsø",
        TROMSO,
        "2026-01-10T12:00Z",
        { civilBegin: "2026-01-10T08:10Z", civilEnd: "2026-01-10T13:34Z" }
    ],
    [
        "Washington",
        WASHINGTON,
        "2026-06-02T12:00Z",
        {
            civilBegin: "2026-06-02T09:13Z",
            sunrise: "2026-06-02T09:44Z",
            sunset: "2026-06-03T00:28Z",
            civilEnd: "2026-06-03T01:00Z"
        }
    ]
])("%s", (_, location, now, expectedTimes) => {
    test.each(Object.entries(expectedTimes))(
        "%s is within 90 s of the US Naval Observatory's %s",
        (name, expectedTime) => {
            const time = getSunTimes({ ...location, now: Date.parse(now) })[name];
            expect(
                Math.abs(Date.parse(time) - Date.parse(expectedTime))
            ).toBeLessThanOrEqual(TOLERANCE_MS);
        }
    );
});

test("polar night has no sunrise or sunset", () => {
    const now = Date.parse("2026-01-10T12:00Z");
    expect(getSunTimes({ ...TROMSO, now })).toMatchObject({
        sunrise: null,
        sunset: null
    });
});

test("polar day has no event", () => {
    const now = Date.parse("2026-06-21T12:00Z");
    expect(Object.values(getSunTimes({ ...TROMSO, now }))).toEqual([
        null,
        null,
        null,
        null
    ]);
});

test.each(["2026-06-02T00:01-04:00", "2026-06-02T23:59-04:00"])(
    "%s gives the times of its own local date",
    (time) => {
        const { sunrise } = getSunTimes({ ...WASHINGTON, now: Date.parse(time) });
        expect(getLocalDate(sunrise, WASHINGTON.timeZone)).toBe("2026-06-02");
    }
);

test("sunrise precedes sunset on every day of a year in Fairbanks", () => {
    for (let dayIndex = 0; dayIndex < 365; dayIndex++) {
        const now = Date.parse("2026-01-01T21:00Z") + dayIndex * DAY_MS;
        const { sunrise, sunset } = getSunTimes({ ...FAIRBANKS, now });
        expect(Date.parse(sunrise)).toBeLessThan(Date.parse(sunset));
    }
});

test("the zone is looked up when it is not given", () => {
    const { lat, lon } = WASHINGTON;
    const now = Date.parse("2026-06-03T02:00Z");
    expect(getSunTimes({ lat, lon, now })).toEqual(getSunTimes({ ...WASHINGTON, now }));
});

test("the elevation is zero at sunrise", () => {
    const { sunrise } = getSunTimes({
        ...WASHINGTON,
        now: Date.parse("2026-06-02T12:00Z")
    });
    expect(getSunElevation({ ...WASHINGTON, time: sunrise })).toBeCloseTo(0, 1);
});
