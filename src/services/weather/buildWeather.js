import { isSunUp } from "../../utils/sunTimes.js";
import { getIconName, toSentenceCase } from "../../utils/weatherConditions.js";

// More than the card shows, so that a stored forecast fills it a day later.
const MAX_PERIOD_COUNT = 10;
const MAX_HOUR_COUNT = 48;

const dropEnded = (periods, now) =>
    periods.filter(({ endTime }) => Date.parse(endTime) > now);

const getMaxPop = (hours, period) => {
    const pops = hours
        .filter(({ startTime }) => startTime >= period.startTime)
        .filter(({ startTime, pop }) => startTime < period.endTime && pop !== null)
        .map(({ pop }) => pop);
    return pops.length > 0 ? pops.reduce((max, pop) => Math.max(max, pop)) : null;
};

const buildPeriod = (period, hours) => ({
    name: period.name,
    startTime: period.startTime,
    endTime: period.endTime,
    isDaytime: period.isDaytime,
    tempC: period.tempC,
    pop: period.pop ?? getMaxPop(hours, period),
    icon: getIconName({
        iconUrl: period.iconUrl,
        description: period.shortForecast,
        isDaytime: period.isDaytime
    }),
    shortForecast: toSentenceCase(period.shortForecast),
    detailedForecast: period.detailedForecast
});

const buildCurrent = ({ observation, currentHour, isDaylight }) => {
    const reading = observation ?? currentHour;
    if (!reading || reading.tempC === null) return null;

    const description = observation?.text || currentHour?.shortForecast || "";
    const iconUrl = observation?.text
        ? observation.iconUrl
        : (currentHour?.iconUrl ?? reading.iconUrl);
    return {
        tempC: reading.tempC,
        windKph: reading.windKph,
        windDirection: reading.windDirection,
        humidity: reading.humidity,
        text: toSentenceCase(description),
        icon: getIconName({ iconUrl, description, isDaytime: isDaylight }),
        isForecast: !observation,
        stationName: observation?.stationName ?? null,
        time: observation?.observedAt ?? currentHour.startTime
    };
};

/** Combines the parsed responses into the `current`, `periods` and `hourlyPop` records. */
export const buildWeather = ({ lat, lon, now, observation, periods, hours }) => {
    const remainingHours = dropEnded(hours, now);
    return {
        current: buildCurrent({
            observation,
            currentHour: remainingHours.find((hour) => Date.parse(hour.startTime) <= now),
            // The service's `isDaytime` means 06:00 to 18:00, whatever the sun does.
            isDaylight: isSunUp({ lat, lon, time: now })
        }),
        periods: dropEnded(periods, now)
            .slice(0, MAX_PERIOD_COUNT)
            .map((period) => buildPeriod(period, remainingHours)),
        hourlyPop: remainingHours
            .slice(0, MAX_HOUR_COUNT)
            .map(({ startTime, pop }) => ({ time: startTime, pop }))
    };
};
