import { isLocationInView } from "./geometry/camera.js";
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

// The locations are where each region's radars reach nearest to another region.
const RADAR_AREAS = {
    conus: {
        name: "Lower 48",
        locations: [
            { lat: 25.8, lon: -80.2 },
            { lat: 47.6, lon: -122.3 },
            { lat: 37.8, lon: -122.4 }
        ]
    },
    alaska: { name: "Alaska", locations: [{ lat: 57.1, lon: -135.3 }] },
    hawaii: { name: "Hawaii", locations: [{ lat: 21.3, lon: -157.9 }] },
    carib: { name: "Caribbean", locations: [{ lat: 18.5, lon: -66.1 }] },
    guam: { name: "Guam", locations: [{ lat: 13.4, lon: 144.8 }] }
};

/** Radar shows one region. Returns its name while another is in view, and else null. */
export const getPartialRadarName = (region, view) => {
    const isOtherRegionInView = Object.entries(RADAR_AREAS).some(
        ([otherRegion, { locations }]) =>
            otherRegion !== region &&
            locations.some((location) => isLocationInView(view, location))
    );
    return isOtherRegionInView ? RADAR_AREAS[region].name : null;
};
