import { isLocationInExtent } from "./geometry/footprint.js";
import { getFixedExtent, getFullDiskLayer } from "./layers.js";
import { getOtherSatellite, getSatelliteForLongitude } from "./satelliteChoice.js";

export const isLocationInLayer = ({ layer, satellite }, { lat, lon }) =>
    isLocationInExtent({ satellite, extent: getFixedExtent(layer, satellite), lat, lon });

/** Returns the most detailed `{ layer, satellite }` that covers a location, or null. */
export const findCoveringLayer = (location) => {
    const nearestSatellite = getSatelliteForLongitude(location.lon);
    const satellites = [nearestSatellite, getOtherSatellite(nearestSatellite)];
    const candidates = [
        ...satellites.map((satellite) => ({ layer: "conus", satellite })),
        ...satellites.map((satellite) => ({
            layer: getFullDiskLayer(satellite),
            satellite
        }))
    ];
    return candidates.find((candidate) => isLocationInLayer(candidate, location)) ?? null;
};
