import { convertFahrenheitToCelsius, convertMphToKph } from "./units.js";

const WIND_PATTERN = /\b(?:(\d+) to )?(\d+) mph/g;
const TEMPERATURE_PATTERN =
    /\b((?:high|low|temperatures?|chill|heat index) [a-z ]{0,30}?)(-?\d+)\b(?! (?:mph|to \d|inch|feet)|%)/gi;

const convertWinds = (text) =>
    text.replace(WIND_PATTERN, (match, minMph, maxMph) => {
        const speeds = [minMph, maxMph]
            .filter(Boolean)
            .map((speedMph) => Math.round(convertMphToKph(Number(speedMph))));
        return `${speeds.join(" to ")} km/h`;
    });

const convertTemperatures = (text) =>
    text.replace(
        TEMPERATURE_PATTERN,
        (match, prefix, tempF) =>
            `${prefix}${Math.round(convertFahrenheitToCelsius(Number(tempF)))}`
    );

/** The service writes its descriptions in °F and mph. Returns `text` in the given units. */
export const convertForecastText = (text, { tempUnit, windUnit }) => {
    const result = tempUnit === "C" ? convertTemperatures(text) : text;
    return windUnit === "kmh" ? convertWinds(result) : result;
};
