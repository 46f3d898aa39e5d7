import { geoMercator } from "d3-geo";

import { encodeCell, getCellIndex } from "../../src/utils/baseMap/cityCells.js";
import { createSpacingGrid } from "./spacingGrid.mjs";

const EARTH_RADIUS_KM = 6371;

// The countries of the forecast service, and Canada, keep every town.
const COMPLETE_COUNTRIES = ["US", "PR", "VI", "GU", "MP", "AS", "CA"];

// Elsewhere a town below this population is dropped when a larger one is nearby.
const MIN_CITY_POPULATION = 30000;

// In Mercator kilometers: 24 km at the equator and 17 km at 45°.
const TOWN_SPACING = 24;

const selectCities = (cities) => {
    const projection = geoMercator().scale(EARTH_RADIUS_KM);
    const grid = createSpacingGrid(TOWN_SPACING);
    const selectedCities = [];
    for (const city of cities) {
        const point = projection([city.lon, city.lat]);
        if (
            COMPLETE_COUNTRIES.includes(city.country) ||
            city.population >= MIN_CITY_POPULATION ||
            !grid.hasNeighbor(point)
        ) {
            grid.addPoint(point);
            selectedCities.push(city);
        }
    }
    return selectedCities;
};

/** Takes cities in descending population and returns encoded cells by cell index. */
export const encodeCityTable = (cities) => {
    const cells = new Map();
    for (const city of selectCities(cities)) {
        const cellIndex = getCellIndex(city);
        cells.set(cellIndex, [...(cells.get(cellIndex) ?? []), city]);
    }
    return Object.fromEntries(
        Array.from(cells, ([index, cellCities]) => [index, encodeCell(index, cellCities)])
    );
};
