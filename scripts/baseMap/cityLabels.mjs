import { geoMercator } from "d3-geo";

import { LABEL_MIN_ZOOM, SOURCE_LAYERS } from "../../src/utils/baseMap/constants.js";
import { createSpacingGrid } from "./spacingGrid.mjs";

const TILE_SIZE_DP = 512;
const MAX_LABEL_LENGTH = 24;

// One entry for each zoom from LABEL_MIN_ZOOM. Spacing is the distance between labels
// on screen, and minScore keeps small towns off a wide view of an empty region.
const ZOOM_LEVELS = [
    { spacingDp: 84, minScore: 700000 },
    { spacingDp: 84, minScore: 150000 },
    { spacingDp: 88, minScore: 40000 },
    { spacingDp: 92, minScore: 10000 },
    { spacingDp: 96, minScore: 2000 },
    { spacingDp: 104, minScore: 0 },
    { spacingDp: 112, minScore: 0 }
];

const FEATURE_CODE_WEIGHTS = { PPLC: 3, PPLA: 1.2 };

// The limits of a US city hold a small part of its metropolitan population.
const US_WEIGHT = 2.5;

// Cities that are better known than a more populous neighbor.
const PROMINENT_CITIES = [
    "US/Miami",
    "US/San Francisco",
    "US/Atlanta",
    "US/Salt Lake City",
    "US/Minneapolis",
    "US/St. Louis",
    "US/New Orleans",
    "CA/Vancouver",
    "PR/San Juan"
];
const PROMINENT_CITY_WEIGHT = 3;

const getScore = ({ name, country, featureCode, population }) =>
    population *
    (FEATURE_CODE_WEIGHTS[featureCode] ?? 1) *
    (country === "US" ? US_WEIGHT : 1) *
    (PROMINENT_CITIES.includes(`${country}/${name}`) ? PROMINENT_CITY_WEIGHT : 1);

const createFeature = ({ name, lat, lon }, minZoom) => ({
    type: "Feature",
    properties: { name, minZoom },
    geometry: { type: "Point", coordinates: [lon, lat] }
});

/** Returns one layer for each zoom, with the cities whose labels first appear there. */
export const createLabelLayers = (cities) => {
    const candidates = cities
        .filter(({ name }) => name.length <= MAX_LABEL_LENGTH)
        .map((city) => ({ ...city, score: getScore(city) }))
        .sort((a, b) => b.score - a.score);
    const labeledCities = new Set();

    return ZOOM_LEVELS.map(({ spacingDp, minScore }, index) => {
        const zoom = LABEL_MIN_ZOOM + index;
        const projection = geoMercator().scale(
            (TILE_SIZE_DP * 2 ** zoom) / (2 * Math.PI)
        );
        const getPoint = ({ lat, lon }) => projection([lon, lat]);
        const grid = createSpacingGrid(spacingDp);
        labeledCities.forEach((city) => grid.addPoint(getPoint(city)));

        const features = [];
        for (const city of candidates.filter(({ score }) => score >= minScore)) {
            if (!grid.hasNeighbor(getPoint(city))) {
                grid.addPoint(getPoint(city));
                labeledCities.add(city);
                features.push(createFeature(city, zoom));
            }
        }
        return { sourceLayer: SOURCE_LAYERS.cities, minZoom: zoom, features };
    });
};
