import { HOUR_MS } from "@/utils/durations";

// Builders of response bodies in the format of api.weather.gov.
const API_ORIGIN = "https://api.weather.gov";

// A Tuesday, 2:30 PM in Kansas.
export const NOW = Date.parse("2026-06-02T14:30:00-05:00");
export const LOCATION = { lat: 39.5, lon: -97.25 };

export const PATHS = {
    point: "/points/39.5,-97.25",
    forecast: "/gridpoints/TOP/1,2/forecast",
    hourly: "/gridpoints/TOP/1,2/forecast/hourly",
    stations: "/gridpoints/TOP/1,2/stations"
};

export const getObservationPath = (stationId) =>
    `/stations/${stationId}/observations/latest`;

export const createQuantity = (unit, value, qualityControl) => ({
    unitCode: `wmoUnit:${unit}`,
    value,
    qualityControl
});

export const createPointBody = (overrides) => ({
    properties: {
        gridId: "TOP",
        forecast: API_ORIGIN + PATHS.forecast,
        forecastHourly: API_ORIGIN + PATHS.hourly,
        observationStations: API_ORIGIN + PATHS.stations,
        timeZone: "America/Chicago",
        ...overrides
    }
});

const createPeriodsBody = ({ start, hourCount, count, getOverrides }) => ({
    properties: {
        periods: Array.from({ length: count }, (_, index) => {
            const startTime = Date.parse(start) + index * hourCount * HOUR_MS;
            const localHour = new Date(startTime - 5 * HOUR_MS).getUTCHours();
            return {
                name: `Period ${index}`,
                startTime: new Date(startTime).toISOString(),
                endTime: new Date(startTime + hourCount * HOUR_MS).toISOString(),
                isDaytime: localHour >= 6 && localHour < 18,
                temperature: 77,
                temperatureUnit: "F",
                probabilityOfPrecipitation: createQuantity("percent", 10),
                relativeHumidity: createQuantity("percent", 40),
                windSpeed: "10 mph",
                windDirection: "SW",
                icon: `${API_ORIGIN}/icons/land/day/sct?size=medium`,
                shortForecast: "Mostly Sunny",
                detailedForecast: "Mostly sunny, with a high near 77.",
                ...getOverrides?.(index)
            };
        })
    }
});

export const createForecastBody = (options) =>
    createPeriodsBody({
        start: "2026-06-02T11:00Z",
        hourCount: 12,
        count: 14,
        ...options
    });

export const createHourlyBody = (options) =>
    createPeriodsBody({
        start: "2026-06-02T19:00Z",
        hourCount: 1,
        count: 60,
        ...options
    });

export const createStationsBody = (stationIds) => ({
    features: stationIds.map((stationIdentifier) => ({
        properties: { stationIdentifier, name: `${stationIdentifier} Airport` }
    })),
    pagination: { next: `${API_ORIGIN}/stations?cursor=next` }
});

export const createObservationBody = (overrides) => ({
    properties: {
        timestamp: "2026-06-02T19:15:00+00:00",
        textDescription: "Light Rain",
        icon: `${API_ORIGIN}/icons/land/day/rain?size=medium`,
        temperature: createQuantity("degC", 21, "V"),
        windSpeed: createQuantity("km_h-1", 18, "V"),
        windDirection: createQuantity("degree_(angle)", 180, "V"),
        relativeHumidity: createQuantity("percent", 62, "V"),
        ...overrides
    }
});

/** Returns a complete set of bodies for LOCATION at NOW, by path. */
export const createBodies = () => ({
    [PATHS.point]: createPointBody(),
    [PATHS.forecast]: createForecastBody(),
    [PATHS.hourly]: createHourlyBody(),
    [PATHS.stations]: createStationsBody(["KAAA", "KBBB", "KCCC", "KDDD"]),
    [getObservationPath("KAAA")]: createObservationBody(),
    [getObservationPath("KBBB")]: createObservationBody(),
    [getObservationPath("KCCC")]: createObservationBody(),
    [getObservationPath("KDDD")]: createObservationBody()
});
