import { wrapLongitude } from "./geometry/longitude.js";

/** East serves the half of the Earth from -105° to 75°. */
export const getSatelliteForLongitude = (lon) => {
    const wrappedLon = wrapLongitude(lon);
    return wrappedLon > -105 && wrappedLon <= 75 ? "east" : "west";
};

export const getOtherSatellite = (satellite) => (satellite === "east" ? "west" : "east");
