import { findNearestCity } from "./nearestCity.js";

const IN_CITY_DISTANCE_KM = 20;
const NEAR_CITY_DISTANCE_KM = 150;

/** Returns "Wichita", "Near Wichita", or "" far from every bundled city. */
export const suggestPinName = (location) => {
    const city = findNearestCity({ ...location, maxDistanceKm: IN_CITY_DISTANCE_KM });
    if (city) return city.name;

    const distantCity = findNearestCity({
        ...location,
        maxDistanceKm: NEAR_CITY_DISTANCE_KM
    });
    return distantCity ? `Near ${distantCity.name}` : "";
};
