import { HOUR_MS, MINUTE_MS } from "../../src/utils/durations.js";
import { resolveTimeZone, toLocalMoment } from "../../src/utils/localTime.js";
import { isSunUp } from "../../src/utils/sunTimes.js";
import { getIconName } from "../../src/utils/weatherConditions.js";

// Rough boxes as [south, north, west, east], with the mean temperature at their south edge.
const COVERED_REGIONS = [
    { box: [24.4, 49.1, -125, -66.9], southTempC: 29 },
    { box: [51, 71.6, -180, -140], southTempC: 8 },
    { box: [18.8, 22.3, -160.3, -154.7], southTempC: 26 },
    { box: [17.6, 18.6, -67.4, -64.5], southTempC: 27 },
    { box: [13.2, 13.7, 144.6, 145], southTempC: 28 }
];

const CLEAR = { day: "Sunny", night: "Clear", pop: 1 };
const PARTLY_CLOUDY = { day: "Partly cloudy", night: "Partly cloudy", pop: 6 };
const MOSTLY_CLOUDY = { day: "Mostly cloudy", night: "Mostly cloudy", pop: 12 };
const SHOWERS = { day: "Chance rain showers", night: "Chance rain showers", pop: 40 };
const STORMS = { day: "Thunderstorms likely", night: "Thunderstorms likely", pop: 70 };
const SNOW = { day: "Light snow likely", night: "Light snow likely", pop: 60 };

// Each pattern lists the conditions of consecutive 12-hour periods, and repeats.
const WEATHER_PATTERNS = {
    stormy: [PARTLY_CLOUDY, STORMS, SHOWERS, MOSTLY_CLOUDY, CLEAR, CLEAR],
    showery: [SHOWERS, MOSTLY_CLOUDY, PARTLY_CLOUDY, SHOWERS, STORMS, PARTLY_CLOUDY],
    dry: [CLEAR, CLEAR, PARTLY_CLOUDY, CLEAR, MOSTLY_CLOUDY, PARTLY_CLOUDY],
    snowy: [MOSTLY_CLOUDY, SNOW, SNOW, MOSTLY_CLOUDY, PARTLY_CLOUDY, CLEAR]
};
const DAILY_TEMPERATURE_OFFSETS_C = [1, -3, 2, 0, -1];

const toIso = (time) => new Date(time).toISOString();

const findRegion = ({ lat, lon }) =>
    COVERED_REGIONS.find(
        ({ box: [south, north, west, east] }) =>
            lat >= south && lat <= north && lon >= west && lon <= east
    );

const getPatternName = ({ lon, meanTempC }) => {
    if (meanTempC < 0) return "snowy";
    if (lon > -122 && lon < -103) return "dry";
    return lon >= -103 && lon < -85 ? "stormy" : "showery";
};

const createPeriods = ({ pattern, meanTempC, timeZone, now }) => {
    const firstStart = toLocalMoment(now, timeZone).subtract(6, "hours");
    const firstHour = firstStart.hour() < 12 ? 6 : 18;
    const getBoundary = (index) =>
        firstStart
            .clone()
            .startOf("day")
            .hour(firstHour + 12 * index);

    return Array.from({ length: 10 }, (_, index) => {
        const start = getBoundary(index);
        const isDaytime = start.hour() === 6;
        const { day, night, pop } = pattern[index % pattern.length];
        const shortForecast = isDaytime ? day : night;
        const tempC =
            meanTempC +
            DAILY_TEMPERATURE_OFFSETS_C[Math.floor(index / 2)] +
            (isDaytime ? 5 : -5);
        const tempF = Math.round((tempC * 9) / 5 + 32);
        return {
            name: start.format(isDaytime ? "dddd" : "dddd [Night]"),
            startTime: start.toISOString(),
            endTime: getBoundary(index + 1).toISOString(),
            isDaytime,
            tempC,
            pop,
            icon: getIconName({ description: shortForecast, isDaytime }),
            shortForecast,
            detailedForecast: `${shortForecast}, with a ${isDaytime ? "high" : "low"} near ${tempF}. South wind 5 to 15 mph.`
        };
    });
};

// Each period's probability is the peak of a bell curve around its middle.
const getHourPop = (periods, time) => {
    const pops = periods.map(({ startTime, pop }) => {
        const hourOffset = (time - Date.parse(startTime)) / HOUR_MS - 6;
        return pop * Math.exp(-((hourOffset / 4.5) ** 2));
    });
    return Math.round(Math.max(...pops));
};

const createWeather = ({ lat, lon, region, patternName }) => {
    const now = Date.now();
    const timeZone = resolveTimeZone({ lat, lon });
    const meanTempC = region.southTempC - 0.65 * (lat - region.box[0]);
    const pattern = WEATHER_PATTERNS[patternName ?? getPatternName({ lon, meanTempC })];
    const periods = createPeriods({ pattern, meanTempC, timeZone, now });
    const hourStart = Math.floor(now / HOUR_MS) * HOUR_MS;
    const hoursFromWarmest = toLocalMoment(now, timeZone).hour() - 15;
    const isDaytime = isSunUp({ lat, lon, time: now });
    const text = pattern[0] === SHOWERS ? "Light rain" : pattern[0].night;

    return {
        isCovered: true,
        timeZone,
        gridId: "SAMPLE",
        forecastUrl: "/gridpoints/SAMPLE/1,1/forecast",
        hourlyUrl: "/gridpoints/SAMPLE/1,1/forecast/hourly",
        stationsUrl: "/gridpoints/SAMPLE/1,1/stations",
        pointFetchedAt: toIso(now),
        current: {
            tempC: meanTempC + 1 + 4 * Math.cos((hoursFromWarmest * Math.PI) / 12),
            windKph: 8 + (Math.round(Math.abs(lat + lon)) % 18),
            windDirection: Math.round(Math.abs(lon) * 2) % 360,
            humidity: Math.min(92, 28 + pattern[0].pop + pattern[1].pop / 2),
            text,
            icon: getIconName({ description: text, isDaytime }),
            isForecast: false,
            stationName: "Sample station",
            time: toIso(now - 12 * MINUTE_MS)
        },
        periods,
        hourlyPop: Array.from({ length: 48 }, (_, index) => {
            const time = hourStart + index * HOUR_MS;
            return { time: toIso(time), pop: getHourPop(periods, time) };
        })
    };
};

/**
 * Returns a WeatherService with invented weather that depends only on the coordinates
 * and the clock. Coordinates outside the US are not covered. `patternName` is a key of
 * WEATHER_PATTERNS, and `overrides` replaces fields of every covered result.
 */
export const createFakeWeatherService = ({
    isFailing = false,
    isPaused = false,
    patternName,
    overrides = {}
} = {}) => {
    const requests = [];
    const resumeCallbacks = [];

    const fetchWeather = async ({ lat, lon, cachedPoint }) => {
        requests.push({ lat, lon, cachedPoint });
        if (isPaused) await new Promise((resolve) => resumeCallbacks.push(resolve));
        if (isFailing) throw new Error("The fake weather service is set to fail");

        const region = findRegion({ lat, lon });
        if (!region) return { isCovered: false };
        return { ...createWeather({ lat, lon, region, patternName }), ...overrides };
    };

    return {
        fetchWeather,
        requests,
        setFailing: (value) => {
            isFailing = value;
        },
        setOverrides: (value) => {
            overrides = value;
        },
        /** Requests stay pending until `resume` is called. */
        pause: () => {
            isPaused = true;
        },
        resume: () => {
            isPaused = false;
            resumeCallbacks.splice(0).forEach((resolve) => resolve());
        }
    };
};
