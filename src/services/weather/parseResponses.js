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

const timeSchema = mapSchema(z.iso.datetime({ offset: true }), (time) =>
    new Date(time).toISOString()
);
const shortTextSchema = createTextSchema(MAX_SHORT_TEXT_LENGTH);
const identifierSchema = z.string().check(z.regex(/^[\w-]{1,20}$/));
const linkSchema = z.string().check(z.maxLength(MAX_LINK_LENGTH));
const temperatureSchema = createBoundedSchema(
    createQuantitySchema({
        "wmoUnit:degC": keepValue,
        "wmoUnit:degF": convertFahrenheitToCelsius
    }),
    -100,
    70
);
const percentSchema = createBoundedSchema(
    createQuantitySchema({ "wmoUnit:percent": keepValue }),
    0,
    100
);
const directionSchema = createBoundedSchema(
    createQuantitySchema({ "wmoUnit:degree_(angle)": keepValue }),
    0,
    360
);
// An hourly forecast gives its wind as text, such as "5 mph".
const mphTextSchema = mapSchema(z.string().check(z.regex(/^\d+ mph$/)), (text) =>
    convertMphToKph(parseInt(text, 10))
);
const windSchema = createBoundedSchema(
    z.union([createQuantitySchema({ "wmoUnit:km_h-1": keepValue }), mphTextSchema]),
    0,
    500
);
const compassPointSchema = toOptional(
    mapSchema(z.enum(COMPASS_POINTS), (point) => COMPASS_POINTS.indexOf(point) * 22.5)
);

const pointSchema = z.object({
    properties: z.object({
        gridId: toOptional(identifierSchema),
        forecast: z.nullable(linkSchema),
        forecastHourly: toOptional(linkSchema),
        observationStations: toOptional(linkSchema),
        timeZone: toOptional(z.string())
    })
});

const periodSchema = z.object({
    name: shortTextSchema,
    startTime: timeSchema,
    endTime: timeSchema,
    isDaytime: z.boolean(),
    temperature: z.optional(z.unknown()),
    temperatureUnit: toOptional(z.string()),
    probabilityOfPrecipitation: percentSchema,
    relativeHumidity: percentSchema,
    windSpeed: windSchema,
    windDirection: compassPointSchema,
    icon: toOptional(linkSchema),
    shortForecast: shortTextSchema,
    detailedForecast: createTextSchema(MAX_LONG_TEXT_LENGTH)
});

const forecastSchema = z.object({
    properties: z.object({ periods: z.array(toOptional(periodSchema)) })
});

const stationSchema = z.object({
    properties: z.object({
        stationIdentifier: identifierSchema,
        name: shortTextSchema
    })
});

const stationsSchema = z.object({ features: z.array(toOptional(stationSchema)) });

const observationSchema = z.object({
    properties: z.object({
        timestamp: timeSchema,
        textDescription: shortTextSchema,
        icon: toOptional(linkSchema),
        temperature: temperatureSchema,
        windSpeed: windSchema,
        windDirection: directionSchema,
        relativeHumidity: percentSchema
    })
});

const getPeriodTempC = ({ temperature, temperatureUnit }) =>
    temperatureSchema.parse(
        typeof temperature === "number"
            ? { unitCode: `wmoUnit:deg${temperatureUnit}`, value: temperature }
            : temperature
    );

// Each parser throws a ZodError for a body of another shape.

export const parsePoint = (body) => {
    const { properties } = pointSchema.parse(body);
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
    forecastSchema
        .parse(body)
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
    stationsSchema
        .parse(body)
        .features.filter(Boolean)
        .map(({ properties: { stationIdentifier, name } }) => ({
            id: stationIdentifier,
            name: name || stationIdentifier
        }));

export const parseObservation = (body) => {
    const { properties } = observationSchema.parse(body);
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
