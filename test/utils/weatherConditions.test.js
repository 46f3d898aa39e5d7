import icons from "@/assets/weatherIcons.json";
import { ICON_NAMES, NEUTRAL_ICON, getIconName } from "@/utils/weatherConditions";

const CODES = `skc few sct bkn ovc wind_skc wind_few wind_sct wind_bkn wind_ovc rain
    rain_showers rain_showers_hi tsra tsra_sct tsra_hi snow sleet fzra rain_snow
    rain_sleet snow_sleet rain_fzra snow_fzra blizzard tornado hurricane tropical_storm
    fog haze smoke dust hot cold`.split(/\s+/);

test("every code of the service has its own kind of icon", () => {
    const hasNeutralIcon = (code) =>
        getIconName({ iconUrl: `/icons/land/day/${code}`, isDaytime: true }) ===
        NEUTRAL_ICON;
    expect(CODES.filter(hasNeutralIcon)).toEqual([]);
});

test.each([
    ["https://api.weather.gov/icons/land/night/sct?size=medium", "partly-cloudy-night"],
    ["/icons/land/night/rain,40?size=small", "rain"],
    ["/icons/land/night/sct/tsra,30", "thunderstorms-rain"],
    ["/icons/land/night/snow,20/bkn", "snow"]
])("%s is %s at night", (iconUrl, expectedIcon) => {
    expect(getIconName({ iconUrl, description: "Sunny", isDaytime: false })).toBe(
        expectedIcon
    );
});

test.each([
    [null, "Chance Showers And Thunderstorms", "thunderstorms-rain"],
    ["/icons/land/day/new_code", "Mostly Cloudy", "overcast-day"],
    ["/icons/land/day/new_code", "Volcanic Ash", NEUTRAL_ICON],
    [null, "", NEUTRAL_ICON]
])("%s with the description %j is %s", (iconUrl, description, expectedIcon) => {
    expect(getIconName({ iconUrl, description, isDaytime: true })).toBe(expectedIcon);
});

test("exactly the icons in use are bundled", () => {
    expect(Object.keys(icons)).toEqual(ICON_NAMES);
});

test("the bundled icons are plain shapes without references", () => {
    const markup = Object.values(icons).join("");
    expect(new Set(markup.match(/(?<=<)\w+/g))).toEqual(
        new Set(["svg", "g", "path", "circle", "rect"])
    );
    expect(markup).not.toMatch(/url\(|style=/);
});
