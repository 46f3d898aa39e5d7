import { geoMercator } from "d3-geo";

import { LABEL_MIN_ZOOM, SOURCE_LAYERS } from "../../src/utils/baseMap/constants.js";
import { createSpacingGrid } from "./spacingGrid.mjs";

const TILE_SIZE_DP = 512;
const MAX_LABEL_LENGTH = 24;

// Labels are wide and low, so they need more room across than up and down.
const HORIZONTAL_SPACING_DP = 70;
const VERTICAL_SPACING_DP = 32;

// One entry for each zoom from LABEL_MIN_ZOOM. Keeps small towns off a wide view.
const MIN_SCORES = [1700000, 350000, 100000, 30000, 8000, 0, 0, 0];

const FEATURE_CODE_WEIGHTS = { PPLC: 3, PPLA: 1.2 };

// The limits of a US city hold a small part of its metropolitan population.
const US_WEIGHT = 2.5;

// Cities that are much better known than their population suggests.
const PROMINENT_CITIES = [
    "CA/Vancouver",
    "US/Anchorage",
    "US/Atlanta",
    "US/Miami",
    "US/Minneapolis",
    "US/New Orleans",
    "US/Salt Lake City",
    "US/San Francisco",
    "US/St. Louis"
];
const PROMINENT_CITY_WEIGHT = 2;

const getScore = ({ name, country, featureCode, population }) =>
    population *
    (FEATURE_CODE_WEIGHTS[featureCode] ?? 1) *
    (country === "US" ? US_WEIGHT : 1) *
    (PROMINENT_CITIES.includes(`${country}/${name}`) ? PROMINENT_CITY_WEIGHT : 1);

/** Takes cities in descending score and keeps those with no higher score nearby. */
const selectIsolatedCities = (cities, zoom) => {
    const projection = geoMercator().scale((TILE_SIZE_DP * 2 ** zoom) / (2 * Math.PI));
    const grid = createSpacingGrid(1);
    const isolatedCities = [];
    for (const city of cities) {
        const [x, y] = projection([city.lon, city.lat]);
        const point = [x / HORIZONTAL_SPACING_DP, y / VERTICAL_SPACING_DP];
        if (!grid.hasNeighbor(point)) isolatedCities.push(city);
        // An unlabeled city counts too, or its suburb would be labeled in its stead.
        grid.addPoint(point);
    }
    return isolatedCities;
};

const createFeature = ({ name, lat, lon }, minZoom) => ({
    type: "Feature",
    properties: { name, minZoom },
    geometry: { type: "Point", coordinates: [lon, lat] }
});

/** Returns one layer for each zoom, with the cities whose labels first appear there. */
export const createLabelLayers = (cities) => {
    const rankedCities = cities
        .filter(({ name }) => name.length <= MAX_LABEL_LENGTH)
        .map((city) => ({ ...city, score: getScore(city) }))
        .sort((a, b) => b.score - a.score);
    const labeledCities = new Set();

    return MIN_SCORES.map((minScore, index) => {
        const zoom = LABEL_MIN_ZOOM + index;
        const candidates = rankedCities.filter(({ score }) => score >= minScore);
        const newCities = selectIsolatedCities(candidates, zoom).filter(
            (city) => !labeledCities.has(city)
        );
        newCities.forEach((city) => labeledCities.add(city));
        return {
            sourceLayer: SOURCE_LAYERS.cities,
            minZoom: zoom,
            features: newCities.map((city) => createFeature(city, zoom))
        };
    });
};
