import * as z from "zod/mini";

import { convertFahrenheitToCelsius, convertMphToKph } from "../../utils/units.js";

const MAX_SHORT_TEXT_LENGTH = 120;
const MAX_LONG_TEXT_LENGTH = 600;
const MAX_LINK_LENGTH = 200;
const REJECTED_QUALITY_CODES = ["X", "B"];
const COMPASS_POINTS = "N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW".split(" ");

const keepValue = (value) => value;

const mapSchema = (schema, mapValue) => z.pipe(schema, z.transform(mapValue));

/** An invalid or missing value becomes null, so that it does not discard its record. */
const toOptional = (schema) => z.catch(z.nullable(schema), null);

const createTextSchema = (maxLength) =>
    z.catch(
        mapSchema(z.string(), (text) => text.trim().slice(0, maxLength)),
        ""
    );

/** A { unitCode, value } object, converted by the entry of `converters` for its unit. */
const createQuantitySchema = (converters) =>
    mapSchema(
        z.object({
            unitCode: z.enum(Object.keys(converters)),
            value: z.number(),
            qualityControl: toOptional(z.string())
        }),
        ({ unitCode, value, qualityControl }) =>
            REJECTED_QUALITY_CODES.includes(qualityControl)
                ? null
                : converters[unitCode](value)
    );

const createBoundedSchema = (schema, min, max) =>
    toOptional(z.pipe(schema, z.number().check(z.gte(min), z.lte(max))));

const TIME_SCHEMA = mapSchema(z.iso.datetime({ offset: true }), (time) =>
    new Date(time).toISOString()
);
const SHORT_TEXT_SCHEMA = createTextSchema(MAX_SHORT_TEXT_LENGTH);
const IDENTIFIER_SCHEMA = z.string().check(z.regex(/^[\w-]{1,20}$/));
const LINK_SCHEMA = z.string().check(z.maxLength(MAX_LINK_LENGTH));
const TEMPERATURE_SCHEMA = createBoundedSchema(
    createQuantitySchema({
        "wmoUnit:degC": keepValue,
        "wmoUnit:degF": convertFahrenheitToCelsius
    }),
    -100,
    70
);
const PERCENT_SCHEMA = createBoundedSchema(
    createQuantitySchema({ "wmoUnit:percent": keepValue }),
    0,
    100
);
const DIRECTION_SCHEMA = createBoundedSchema(
    createQuantitySchema({ "wmoUnit:degree_(angle)": keepValue }),
    0,
    360
);
// An hourly forecast gives its wind as text, such as "5 mph".
const MPH_TEXT_SCHEMA = mapSchema(z.string().check(z.regex(/^\d+ mph$/)), (text) =>
    convertMphToKph(parseInt(text, 10))
);
const WIND_SCHEMA = createBoundedSchema(
    z.union([createQuantitySchema({ "wmoUnit:km_h-1": keepValue }), MPH_TEXT_SCHEMA]),
    0,
    500
);
const COMPASS_POINT_SCHEMA = toOptional(
    mapSchema(z.enum(COMPASS_POINTS), (point) => COMPASS_POINTS.indexOf(point) * 22.5)
);

const POINT_SCHEMA = z.object({
    properties: z.object({
        gridId: toOptional(IDENTIFIER_SCHEMA),
        forecast: z.nullable(LINK_SCHEMA),
        forecastHourly: toOptional(LINK_SCHEMA),
        observationStations: toOptional(LINK_SCHEMA),
        timeZone: toOptional(z.string())
    })
});

const PERIOD_SCHEMA = z.object({
    name: SHORT_TEXT_SCHEMA,
    startTime: TIME_SCHEMA,
    endTime: TIME_SCHEMA,
    isDaytime: z.boolean(),
    temperature: z.optional(z.unknown()),
    temperatureUnit: toOptional(z.string()),
    probabilityOfPrecipitation: PERCENT_SCHEMA,
    relativeHumidity: PERCENT_SCHEMA,
    windSpeed: WIND_SCHEMA,
    windDirection: COMPASS_POINT_SCHEMA,
    icon: toOptional(LINK_SCHEMA),
    shortForecast: SHORT_TEXT_SCHEMA,
    detailedForecast: createTextSchema(MAX_LONG_TEXT_LENGTH)
});

const FORECAST_SCHEMA = z.object({
    properties: z.object({ periods: z.array(toOptional(PERIOD_SCHEMA)) })
});

const STATION_SCHEMA = z.object({
    properties: z.object({
        stationIdentifier: IDENTIFIER_SCHEMA,
        name: SHORT_TEXT_SCHEMA
    })
});

const STATIONS_SCHEMA = z.object({ features: z.array(toOptional(STATION_SCHEMA)) });

const OBSERVATION_SCHEMA = z.object({
    properties: z.object({
        timestamp: TIME_SCHEMA,
        textDescription: SHORT_TEXT_SCHEMA,
        icon: toOptional(LINK_SCHEMA),
        temperature: TEMPERATURE_SCHEMA,
        windSpeed: WIND_SCHEMA,
        windDirection: DIRECTION_SCHEMA,
        relativeHumidity: PERCENT_SCHEMA
    })
});

const getPeriodTempC = ({ temperature, temperatureUnit }) =>
    TEMPERATURE_SCHEMA.parse(
        typeof temperature === "number"
            ? { unitCode: `wmoUnit:deg${temperatureUnit}`, value: temperature }
            : temperature
    );

// Each parser throws a ZodError for a body of another shape.

export const parsePoint = (body) => {
    const { properties } = POINT_SCHEMA.parse(body);
    return {
        gridId: properties.gridId,
        forecastUrl: properties.forecast,
        hourlyUrl: properties.forecastHourly,
        stationsUrl: properties.observationStations,
        timeZone: properties.timeZone
    };
};

/** Parses a 12-hour or an hourly forecast, without its invalid periods. */
export const parsePeriods = (body) =>
    FORECAST_SCHEMA.parse(body)
        .properties.periods.filter(Boolean)
        .map((period) => ({
            name: period.name,
            startTime: period.startTime,
            endTime: period.endTime,
            isDaytime: period.isDaytime,
            tempC: getPeriodTempC(period),
            pop: period.probabilityOfPrecipitation,
            humidity: period.relativeHumidity,
            windKph: period.windSpeed,
            windDirection: period.windDirection,
            iconUrl: period.icon,
            shortForecast: period.shortForecast,
            detailedForecast: period.detailedForecast
        }));

export const parseStations = (body) =>
    STATIONS_SCHEMA.parse(body)
        .features.filter(Boolean)
        .map(({ properties: { stationIdentifier, name } }) => ({
            id: stationIdentifier,
            name: name || stationIdentifier
        }));

export const parseObservation = (body) => {
    const { properties } = OBSERVATION_SCHEMA.parse(body);
    return {
        observedAt: properties.timestamp,
        tempC: properties.temperature,
        windKph: properties.windSpeed,
        windDirection: properties.windDirection,
        humidity: properties.relativeHumidity,
        text: properties.textDescription,
        iconUrl: properties.icon
    };
};
