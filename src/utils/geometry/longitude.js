/** Returns the equivalent longitude from -180 (inclusive) to 180 (exclusive). */
export const wrapLongitude = (lon) => lon - 360 * Math.floor((lon + 180) / 360);
