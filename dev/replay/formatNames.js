import { getAbiTimeFields } from "../../src/services/imagery/abiTime.js";
import { getArchivePrefix } from "../../src/services/imagery/createArchiveClient.js";
import { SECTOR_CODES } from "../../src/services/imagery/starPaths.js";
import { wrapLongitude } from "../../src/utils/geometry/longitude.js";
import { LAYERS } from "../../src/utils/layers.js";

const formatAbiTime = (timeMs, hasSeconds) => {
    const { year, dayOfYear, hour, minute, second } = getAbiTimeFields(timeMs);
    return year + dayOfYear + hour + minute + (hasSeconds ? second : "");
};

const formatCoordinate = (degrees, [positiveSuffix, negativeSuffix]) =>
    Math.round(Math.abs(degrees)) + (degrees < 0 ? negativeSuffix : positiveSuffix);

const formatPosition = ({ lat, lon }) =>
    `${formatCoordinate(lat, "NS")}-${formatCoordinate(wrapLongitude(lon), "EW")}-`;

export const formatFileName = (frame) => {
    const { layer, timeMs, spacecraftNumber, nominalCenter, width, height } = frame;
    return (
        `${formatAbiTime(timeMs, Boolean(nominalCenter))}_GOES${spacecraftNumber}-ABI-` +
        `${SECTOR_CODES[LAYERS[layer].sector]}-GEOCOLOR-` +
        `${nominalCenter ? formatPosition(nominalCenter) : ""}${width}x${height}.jpg`
    );
};

export const formatArchiveKey = ({ layer, satellite, timeMs }) => {
    const [start, end, creation] = [0, 7000, 13000].map(
        (offsetMs) => `${formatAbiTime(timeMs + offsetMs, true)}5`
    );
    const prefix = getArchivePrefix({ layer, satellite, timeMs });
    return `${prefix}${start}_e${end}_c${creation}.nc`;
};
