import { wrapLongitude } from "./geometry/longitude.js";
import { toRadians } from "./geometry/math.js";
import { canDrawLabel } from "./mapStyle.js";

/** Returns GeoJSON points. Every field but `lat` and `lon` becomes a property. */
export const createPointFeatures = (points) => ({
    type: "FeatureCollection",
    features: points.map(({ lat, lon, ...properties }) => ({
        type: "Feature",
        geometry: { type: "Point", coordinates: [lon, lat] },
        properties
    }))
});

/** Returns "Farm 78°", without a name that the map's glyphs cannot draw. */
export const formatPinLabel = (name, temperature) =>
    [canDrawLabel(name) && name, temperature].filter(Boolean).join(" ");

/** A press reports every feature within a finger's width, in no defined order. */
export const findNearestFeature = (features, [pressLon, pressLat]) => {
    const lonScale = Math.cos(toRadians(pressLat));
    const distances = features.map(({ geometry }) => {
        const [lon, lat] = geometry.coordinates;
        return Math.hypot(wrapLongitude(lon - pressLon) * lonScale, lat - pressLat);
    });
    return features[distances.indexOf(Math.min(...distances))];
};
