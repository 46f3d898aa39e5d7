import proj4 from "proj4";

export const webMercator = proj4("EPSG:3857");

/** Returns the edges of `bounds` in Web Mercator meters, without wrapping longitudes. */
export const projectBounds = ({ w, s, e, n }) => {
    const [metersPerDegree] = webMercator.forward([1, 0]);
    return {
        left: w * metersPerDegree,
        right: e * metersPerDegree,
        top: webMercator.forward([0, n])[1],
        bottom: webMercator.forward([0, s])[1]
    };
};
