export const NEUTRAL_ICON = "thermometer";

// The service's icon codes, most severe first: [codes, Meteocon by day, Meteocon by night].
const CONDITIONS = [
    [["tornado"], "tornado"],
    [["hurricane", "tropical_storm"], "hurricane"],
    [["blizzard"], "wind-snow"],
    [["tsra"], "thunderstorms-rain"],
    [["tsra_sct", "tsra_hi"], "thunderstorms-day-rain", "thunderstorms-night-rain"],
    [["fzra", "rain_fzra", "snow_fzra"], "sleet"],
    [["sleet", "rain_sleet", "snow_sleet", "rain_snow"], "sleet"],
    [["snow"], "snow"],
    [["rain", "rain_showers"], "rain"],
    [["rain_showers_hi"], "partly-cloudy-day-rain", "partly-cloudy-night-rain"],
    [["smoke"], "smoke"],
    [["fog"], "fog"],
    [["dust", "haze"], "haze"],
    [["cold"], "snowflake"],
    [["wind_skc", "wind_few", "wind_sct", "wind_bkn", "wind_ovc"], "wind"],
    [["ovc"], "overcast"],
    [["bkn"], "overcast-day", "overcast-night"],
    [["sct"], "partly-cloudy-day", "partly-cloudy-night"],
    [["few"], "mostly-clear-day", "mostly-clear-night"],
    [["skc", "hot"], "clear-day", "clear-night"]
].map(([codes, dayIcon, nightIcon = dayIcon]) => ({ codes, dayIcon, nightIcon }));

// The first match wins.
const DESCRIPTION_CODES = [
    [/tornado|funnel/i, "tornado"],
    [/hurricane|tropical storm/i, "hurricane"],
    [/blizzard/i, "blizzard"],
    [/thunder|t-storm/i, "tsra"],
    [/sleet|freezing (rain|drizzle)|ice pellets|wintry/i, "sleet"],
    [/snow|flurries/i, "snow"],
    [/rain|shower|drizzle/i, "rain"],
    [/smoke/i, "smoke"],
    [/fog|mist/i, "fog"],
    [/haze|dust|sand/i, "haze"],
    [/wind|breezy|blustery/i, "wind_skc"],
    [/mostly cloudy|partly sunny/i, "bkn"],
    [/partly cloudy|mostly sunny/i, "sct"],
    [/cloudy|overcast/i, "ovc"],
    [/mostly clear/i, "few"],
    [/sunny|clear|fair/i, "skc"]
];

export const ICON_NAMES = [
    ...new Set(CONDITIONS.flatMap(({ dayIcon, nightIcon }) => [dayIcon, nightIcon])),
    NEUTRAL_ICON
];

const findCondition = (codes) =>
    CONDITIONS.find((condition) => condition.codes.some((code) => codes.includes(code)));

// An icon URL ends with /{code}[,percent][/{code}[,percent]][?size=…].
const getUrlCodes = (iconUrl) => iconUrl?.split(/[/,?]/) ?? [];

const getDescriptionCodes = (description) =>
    DESCRIPTION_CODES.filter(([pattern]) => pattern.test(description ?? ""))
        .slice(0, 1)
        .map(([, code]) => code);

/** Returns the bundled icon for the service's icon URL, else for its description. */
export const getIconName = ({ iconUrl, description, isDaytime }) => {
    const condition =
        findCondition(getUrlCodes(iconUrl)) ??
        findCondition(getDescriptionCodes(description));
    if (!condition) return NEUTRAL_ICON;
    return isDaytime ? condition.dayIcon : condition.nightIcon;
};

export const isWintryIcon = (icon) => ["snow", "sleet", "wind-snow"].includes(icon);

/** The service writes descriptions in title case: "Chance Showers And Thunderstorms". */
export const toSentenceCase = (text) =>
    text.charAt(0).toUpperCase() + text.slice(1).toLowerCase();
