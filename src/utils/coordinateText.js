/** Returns "38.50° N, 98.00° W". */
export const formatCoordinates = ({ lat, lon }, decimalCount = 2) => {
    const formatAngle = (degrees, positiveSuffix, negativeSuffix) =>
        `${Math.abs(degrees).toFixed(decimalCount)}° ${degrees < 0 ? negativeSuffix : positiveSuffix}`;
    return `${formatAngle(lat, "N", "S")}, ${formatAngle(lon, "E", "W")}`;
};
