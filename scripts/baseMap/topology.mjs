import { geoArea } from "d3-geo";
import { createRequire } from "node:module";
import { feature, mesh } from "topojson-client";

export const readTopology = createRequire(import.meta.url);

/** Returns the single geometries that make up a geometry. */
export const splitGeometry = ({ type, coordinates }) =>
    type.startsWith("Multi")
        ? coordinates.map((part) => ({
              type: type.replace("Multi", ""),
              coordinates: part
          }))
        : [{ type, coordinates }];

export const getPolygons = (topology, object, isIncluded = () => true) =>
    feature(topology, object)
        .features.filter((region) => region.geometry && isIncluded(region))
        .flatMap(({ geometry }) => splitGeometry(geometry))
        // Quantization inverts a few islets, which then cover the rest of the sphere.
        .filter((polygon) => geoArea(polygon) < 2 * Math.PI);

/** Returns the lines between two different regions a and b for which isIncluded(a, b). */
export const getSharedBorders = (topology, object, isIncluded = () => true) =>
    splitGeometry(mesh(topology, object, (a, b) => a !== b && isIncluded(a, b)));
