import { HOUR_MS } from "@/utils/durations";
import {
    describeForecastDay,
    getForecastDays,
    getTemperatureRange,
    summarizeForecastDay
} from "@/utils/forecastDays";

const TIME_ZONE = "America/Chicago";

// Consecutive 12-hour periods from the morning of Wednesday, November 25, 2026.
const createPeriods = () =>
    Array.from({ length: 10 }, (_, index) => {
        const startTime = Date.parse("2026-11-25T06:00-06:00") + index * 12 * HOUR_MS;
        return {
            name: index === 2 ? "Thanksgiving Day" : "This Afternoon",
            startTime: new Date(startTime).toISOString(),
            endTime: new Date(startTime + 12 * HOUR_MS).toISOString(),
            isDaytime: index % 2 === 0,
            tempC: index,
            pop: index * 20,
            shortForecast: "Cloudy"
        };
    });

const getDays = (time, periods = createPeriods()) =>
    getForecastDays({ periods, timeZone: TIME_ZONE, now: Date.parse(time) });

const summarizeDays = (days) =>
    days.map(({ label, day, night }) => [label, day?.tempC, night?.tempC]);

test("three days are labelled from startTime, not from name", () => {
    expect(summarizeDays(getDays("2026-11-25T14:00-06:00"))).toEqual([
        ["Today", 0, 1],
        ["Thursday", 2, 3],
        ["Friday", 4, 5]
    ]);
});

test("the first day has no high once its day period has ended", () => {
    expect(summarizeDays(getDays("2026-11-25T19:00-06:00"))).toEqual([
        ["Tonight", undefined, 1],
        ["Thursday", 2, 3],
        ["Friday", 4, 5]
    ]);
});

test("an Overnight period does not give its date two nights", () => {
    const periods = createPeriods().slice(1);
    periods[0].startTime = "2026-11-26T08:00:00.000Z";
    expect(summarizeDays(getDays("2026-11-26T02:30-06:00", periods))).toEqual([
        ["Overnight", undefined, 1],
        ["Today", 2, 3],
        ["Friday", 4, 5],
        ["Saturday", 6, 7]
    ]);
});

test("a stored forecast drops the days that have ended", () => {
    expect(summarizeDays(getDays("2026-11-29T08:00-06:00"))).toEqual([["Today", 8, 9]]);
});

test("the temperature range ignores missing values", () => {
    const days = [
        { day: { tempC: 9 }, night: { tempC: null } },
        { day: null, night: { tempC: 4 } }
    ];
    expect(getTemperatureRange(days)).toEqual({ minC: 4, maxC: 9 });
});

test("a day's description names both periods and a notable chance", () => {
    expect(describeForecastDay(getDays("2026-11-25T14:00-06:00")[0], "C")).toBe(
        "Today. Day: Cloudy, high 0°. Night: Cloudy, low 1°, 20% chance of precipitation."
    );
});

test.each([
    [0, null, { summary: "Cloudy", pop: null }],
    [30, 70, { summary: "Cloudy", pop: 70 }],
    [10, 70, { summary: "Showers at night", pop: 70 }]
])(
    "a day with chances of %s and %s is summarized as %j",
    (dayPop, nightPop, expectedSummary) => {
        const day = { shortForecast: "Cloudy", pop: dayPop };
        const night = { shortForecast: "Showers", pop: nightPop };
        expect(summarizeForecastDay({ day, night })).toEqual(expectedSummary);
    }
);
