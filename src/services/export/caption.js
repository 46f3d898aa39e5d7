import moment from "moment";

import { SATELLITES } from "@/utils/layers";
import { formatRadarTime } from "@/utils/loopText";

// A frame without radar echoes would otherwise read as a frame without rain.
const describeRadar = ({ radarScanTime, scanTime }) =>
    radarScanTime ? formatRadarTime(radarScanTime, scanTime) : "No radar scan";

export const formatCaption = ({ frame, hasRadar }) => ({
    title: moment(frame.scanTime).format("ddd, MMM D, YYYY · h:mm A"),
    subtitle: [
        moment.utc(frame.scanTime).format("HH:mm [UTC]"),
        `NOAA ${SATELLITES[frame.satellite].name}`,
        ...(hasRadar ? [describeRadar(frame)] : [])
    ].join(" · ")
});
