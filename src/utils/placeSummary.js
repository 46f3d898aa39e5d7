import { formatLocalTime, formatPastTime } from "./localTime.js";
import { formatTemperature } from "./units.js";

const getCondition = ({ weather, status, isOnline }) => {
    if (status === "uncovered") return "Forecast not available here";
    if (status === "failed") return isOnline ? "Couldn’t load the weather" : "Offline";
    return weather?.current?.text;
};

/** Returns the current temperature such as "78°", or null when `weather` has none. */
export const formatCurrentTemperature = (weather, tempUnit) =>
    Number.isFinite(weather?.current?.tempC)
        ? formatTemperature(weather.current.tempC, tempUnit)
        : null;

/** Returns the texts of a Place's row from the result of usePlaceWeather. */
export const summarizePlace = ({ place, tempUnit, now, ...placeWeather }) => {
    const { weather, status, timeZone, isOutdated } = placeWeather;
    const isLoading = status === "loading";
    const localTime = formatLocalTime(now, timeZone);
    const condition = getCondition(placeWeather);
    const temperature = formatCurrentTemperature(weather, tempUnit);
    const lastUpdated = isOutdated
        ? `Last updated ${formatPastTime({ time: weather.fetchedAt, timeZone, now })}`
        : null;

    return {
        isLoading,
        temperature,
        icon: weather?.current?.icon ?? null,
        detail: [localTime, condition].filter(Boolean).join(" · "),
        lastUpdated,
        accessibilityLabel: [
            place.name,
            temperature,
            isLoading ? "Loading the weather" : condition,
            `local time ${localTime}`,
            lastUpdated
        ]
            .filter(Boolean)
            .join(", ")
    };
};
