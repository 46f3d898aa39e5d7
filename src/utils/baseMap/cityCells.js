import { wrapLongitude } from "../geometry/longitude.js";

// The city table is a grid of cells. Each cell is one string, parsed only when searched.

const CELL_SIZE_DEGREES = 2;
const COLUMN_COUNT = 360 / CELL_SIZE_DEGREES;
const ROW_COUNT = 180 / CELL_SIZE_DEGREES;
const UNITS_PER_DEGREE = 100;
const POPULATION_UNIT = 1000;
const RECORD_SEPARATOR = ";";
const FIELD_SEPARATOR = "|";

const getRow = (lat) =>
    Math.min(ROW_COUNT - 1, Math.max(0, Math.floor((lat + 90) / CELL_SIZE_DEGREES)));

const getColumn = (lon) => Math.floor((wrapLongitude(lon) + 180) / CELL_SIZE_DEGREES);

const getCellOrigin = (cellIndex) => ({
    lat: Math.floor(cellIndex / COLUMN_COUNT) * CELL_SIZE_DEGREES - 90,
    lon: (cellIndex % COLUMN_COUNT) * CELL_SIZE_DEGREES - 180
});

export const getCellIndex = ({ lat, lon }) => getRow(lat) * COLUMN_COUNT + getColumn(lon);

/** Returns the indexes of all cells that intersect bounds, which may run past ±180. */
export const getCellIndexes = ({ n, s, e, w }) => {
    const columnCount = Math.min(
        COLUMN_COUNT,
        Math.ceil((e - w) / CELL_SIZE_DEGREES) + 1
    );
    const firstColumn = getColumn(w);
    const cellIndexes = [];
    for (let row = getRow(s); row <= getRow(n); row += 1) {
        for (let offset = 0; offset < columnCount; offset += 1) {
            cellIndexes.push(
                row * COLUMN_COUNT + ((firstColumn + offset) % COLUMN_COUNT)
            );
        }
    }
    return cellIndexes;
};

/** Rounds coordinates to 0.01° and population down to thousands. */
export const encodeCell = (cellIndex, cities) => {
    const origin = getCellOrigin(cellIndex);
    const encodeCity = ({ name, lat, lon, population }) =>
        [
            name,
            Math.round((lat - origin.lat) * UNITS_PER_DEGREE),
            Math.round((lon - origin.lon) * UNITS_PER_DEGREE),
            Math.floor(population / POPULATION_UNIT)
        ].join(FIELD_SEPARATOR);
    return cities.map(encodeCity).join(RECORD_SEPARATOR);
};

export const decodeCell = (cellIndex, text) => {
    const origin = getCellOrigin(cellIndex);
    const decodeCity = (record) => {
        const [name, latOffset, lonOffset, population] = record.split(FIELD_SEPARATOR);
        return {
            name,
            lat: (origin.lat * UNITS_PER_DEGREE + Number(latOffset)) / UNITS_PER_DEGREE,
            lon: (origin.lon * UNITS_PER_DEGREE + Number(lonOffset)) / UNITS_PER_DEGREE,
            population: Number(population) * POPULATION_UNIT
        };
    };
    return text.split(RECORD_SEPARATOR).map(decodeCity);
};
