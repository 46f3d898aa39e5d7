import { createCityTable } from "../../assets/baseMap/cityTable.js";
import { decodeCell, getCellIndexes } from "./baseMap/cityCells.js";
import { toDegrees, toRadians } from "./geometry/math.js";

const EARTH_RADIUS_KM = 6371;
const MAX_SURFACE_DISTANCE_KM = Math.PI * EARTH_RADIUS_KM;
const INITIAL_RADIUS_KM = 50;

let cityTable = null;

const readCell = (cellIndex) => {
    cityTable ??= createCityTable();
    const text = cityTable[cellIndex];
    return text ? decodeCell(cellIndex, text) : [];
};

const getDistanceKm = (from, to) => {
    const haversine =
        Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
        Math.cos(toRadians(from.lat)) *
            Math.cos(toRadians(to.lat)) *
            Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
    return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
};

const getCircleBounds = ({ lat, lon }, radiusKm) => {
    const radius = radiusKm / EARTH_RADIUS_KM;
    const latRadius = toDegrees(radius);
    const containsPole = Math.abs(lat) + latRadius >= 90;
    const lonRadius = containsPole
        ? 180
        : toDegrees(Math.asin(Math.sin(radius) / Math.cos(toRadians(lat))));
    return {
        n: lat + latRadius,
        s: lat - latRadius,
        e: lon + lonRadius,
        w: lon - lonRadius
    };
};

const findNearestInRadius = (center, radiusKm, minPopulation) => {
    const cities = getCellIndexes(getCircleBounds(center, radiusKm)).flatMap(readCell);
    let nearestCity = null;
    let nearestDistanceKm = radiusKm;
    for (const city of cities.filter(({ population }) => population >= minPopulation)) {
        const distanceKm = getDistanceKm(center, city);
        if (distanceKm <= nearestDistanceKm) {
            nearestCity = city;
            nearestDistanceKm = distanceKm;
        }
    }
    return nearestCity;
};

/**
 * Returns the nearest city within maxDistanceKm as { name, lat, lon }, or null.
 * minPopulation excludes smaller towns, for a name that more people recognize.
 */
export const findNearestCity = ({
    lat,
    lon,
    maxDistanceKm = MAX_SURFACE_DISTANCE_KM,
    minPopulation = 0
}) => {
    const maxRadiusKm = Math.min(maxDistanceKm, MAX_SURFACE_DISTANCE_KM);
    let radiusKm = 0;
    // A growing radius keeps the number of parsed cells small where cities are dense.
    while (radiusKm < maxRadiusKm) {
        radiusKm = Math.min(maxRadiusKm, Math.max(INITIAL_RADIUS_KM, radiusKm * 2));
        const city = findNearestInRadius({ lat, lon }, radiusKm, minPopulation);
        if (city) {
            return { name: city.name, lat: city.lat, lon: city.lon };
        }
    }
    return null;
};
