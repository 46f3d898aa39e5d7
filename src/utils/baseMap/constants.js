// Shared by the app and by the script that builds the base map.

export const SOURCE_ID = "baseMap";

export const SOURCE_LAYERS = {
    land: "land",
    lakes: "lakes",
    coasts: "coasts",
    countries: "countries",
    states: "states",
    counties: "counties",
    cities: "cities"
};

// Contains no space, so that the glyph URL needs no percent-encoding.
export const FONT_STACK_NAME = "RobotoMedium";

export const STATE_MIN_ZOOM = 1;
export const COUNTY_MIN_ZOOM = 6;
export const LABEL_MIN_ZOOM = 3;
