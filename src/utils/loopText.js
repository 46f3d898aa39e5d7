import moment from "moment";

import { formatCoordinates } from "./coordinateText.js";
import { getScanLocation } from "./geometry/fixedGrid.js";
import { findNearestCity } from "./nearestCity.js";

const CITY_SEARCHES = [
    { maxDistanceKm: 200, minPopulation: 100000 },
    { maxDistanceKm: 300, minPopulation: 0 }
];

/** Names the radar scan's time, with its weekday when the frame is from another day. */
export const formatRadarTime = (radarScanTime, frameScanTime) => {
    const radarMoment = moment(radarScanTime);
    const isSameDay = radarMoment.isSame(frameScanTime, "day");
    return `Radar ${radarMoment.format(isSameDay ? "h:mm A" : "ddd h:mm A")}`;
};

/** Says where a sector's center is: near a city, or by coordinates at sea. */
export const formatSectorLocation = ({ satellite, extent }) => {
    const center = getScanLocation(
        { x: (extent.left + extent.right) / 2, y: (extent.top + extent.bottom) / 2 },
        satellite
    );
    if (!center) return "at the Earth’s edge";

    for (const search of CITY_SEARCHES) {
        const city = findNearestCity({ ...center, ...search });
        if (city) return `near ${city.name}`;
    }
    return formatCoordinates(center, 1);
};
