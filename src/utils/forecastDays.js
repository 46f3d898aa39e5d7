import { getLocalDate, toLocalMoment } from "./localTime.js";
import { MIN_MENTIONED_POP } from "./rainOutlook.js";
import { formatTemperature } from "./units.js";

const DAY_COUNT = 3;
const DAY_START_HOUR = 6;

// A night belongs to the date on which it began, also when the period starts after midnight.
const getForecastDate = ({ startTime, isDaytime }, timeZone) => {
    const start = toLocalMoment(startTime, timeZone);
    if (!isDaytime && start.hour() < DAY_START_HOUR) start.subtract(1, "day");
    return start.format("YYYY-MM-DD");
};

const getDayLabel = ({ date, day, night }, today, timeZone) => {
    if (date < today) return "Overnight";
    if (date === today) return day ? "Today" : "Tonight";
    return toLocalMoment((day ?? night).startTime, timeZone).format("dddd");
};

/**
 * Groups the periods that have not ended into three { date, label, day, night } records,
 * where `day` or `night` can be null. The rest of last night precedes them.
 */
export const getForecastDays = ({ periods, timeZone, now }) => {
    const daysByDate = new Map();
    for (const period of periods.filter(({ endTime }) => Date.parse(endTime) > now)) {
        const date = getForecastDate(period, timeZone);
        if (!daysByDate.has(date)) daysByDate.set(date, { date, day: null, night: null });
        daysByDate.get(date)[period.isDaytime ? "day" : "night"] ??= period;
    }

    const today = getLocalDate(now, timeZone);
    const days = [...daysByDate.values()];
    const overnightCount = days[0]?.date < today ? 1 : 0;
    return days
        .slice(0, overnightCount + DAY_COUNT)
        .map((day) => ({ ...day, label: getDayLabel(day, today, timeZone) }));
};

/** Returns the { minC, maxC } of the periods of `days`, or null when none has a value. */
export const getTemperatureRange = (days) => {
    const temperatures = days
        .flatMap(({ day, night }) => [day?.tempC, night?.tempC])
        .filter(Number.isFinite);
    if (temperatures.length === 0) return null;
    return { minC: Math.min(...temperatures), maxC: Math.max(...temperatures) };
};

const hasMentionedPop = (period) => period?.pop >= MIN_MENTIONED_POP;

/** Returns a day's one-line `summary`, and its highest `pop` or null when it is dry. */
export const summarizeForecastDay = ({ day, night }) => {
    const wetPeriods = [day, night].filter(hasMentionedPop);
    const isWetOnlyAtNight = day && !hasMentionedPop(day) && hasMentionedPop(night);
    return {
        summary: isWetOnlyAtNight
            ? `${night.shortForecast} at night`
            : (day ?? night).shortForecast,
        pop: wetPeriods.length > 0 ? Math.max(...wetPeriods.map(({ pop }) => pop)) : null
    };
};

/** Returns "high 81°" or "low 64°", or null without a temperature. */
export const formatPeriodTemperature = ({ isDaytime, tempC }, tempUnit) =>
    tempC === null
        ? null
        : `${isDaytime ? "high" : "low"} ${formatTemperature(tempC, tempUnit)}`;

const describePeriod = (period, tempUnit) => {
    const parts = [
        period.shortForecast,
        formatPeriodTemperature(period, tempUnit),
        hasMentionedPop(period) && `${Math.round(period.pop)}% chance of precipitation`
    ];
    return `${period.isDaytime ? "Day" : "Night"}: ${parts.filter(Boolean).join(", ")}.`;
};

/** Returns what a screen reader says for one record of `getForecastDays`. */
export const describeForecastDay = ({ label, day, night }, tempUnit) => {
    const periods = [day, night].filter(Boolean);
    return [
        `${label}.`,
        ...periods.map((period) => describePeriod(period, tempUnit))
    ].join(" ");
};
