import { getFootprintRing } from "./geometry/footprint.js";

const LABELS = { meso1: "M1", meso2: "M2" };

const findNorthwestCorner = (ring) =>
    ring.reduce((corner, point) =>
        point[1] - point[0] > corner[1] - corner[0] ? point : corner
    );

/** Returns GeoJSON with each sector's footprint, and a point for its label. */
export const createSectorFeatures = (sectors, selectedLayer) => ({
    type: "FeatureCollection",
    features: sectors.flatMap(({ layer, satellite, extent }) => {
        const ring = getFootprintRing({ satellite, extent });
        const properties = { layer, satellite, isSelected: layer === selectedLayer };
        return [
            {
                type: "Feature",
                properties,
                geometry: { type: "Polygon", coordinates: [ring] }
            },
            {
                type: "Feature",
                properties: { ...properties, label: LABELS[layer] },
                geometry: { type: "Point", coordinates: findNorthwestCorner(ring) }
            }
        ];
    })
});
