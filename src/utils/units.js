const KILOMETERS_PER_MILE = 1.609344;
const COMPASS_POINTS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"];
const WIND_UNIT_LABELS = { mph: "mph", kmh: "km/h" };

export const convertFahrenheitToCelsius = (tempF) => ((tempF - 32) * 5) / 9;

export const convertMphToKph = (speedMph) => speedMph * KILOMETERS_PER_MILE;

/** Returns whole degrees such as "78°", or a dash when `tempC` is missing. */
export const formatTemperature = (tempC, tempUnit) => {
    if (!Number.isFinite(tempC)) return "–";
    const degrees = tempUnit === "C" ? tempC : (tempC * 9) / 5 + 32;
    // A template literal prints negative zero as "0".
    return `${Math.round(degrees)}°`;
};

const getCompassPoint = (degrees) =>
    COMPASS_POINTS[Math.round(degrees / 45) % COMPASS_POINTS.length];

/** Returns "S 14 mph", "14 mph" without `directionDegrees`, "Calm", or null. */
export const formatWind = (windKph, windUnit, directionDegrees) => {
    if (!Number.isFinite(windKph)) return null;
    const speed = Math.round(
        windUnit === "kmh" ? windKph : windKph / KILOMETERS_PER_MILE
    );
    if (speed === 0) return "Calm";

    const text = `${speed} ${WIND_UNIT_LABELS[windUnit]}`;
    return Number.isFinite(directionDegrees)
        ? `${getCompassPoint(directionDegrees)} ${text}`
        : text;
};
