import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import WifiOff from "lucide-react-native/icons/wifi-off";

import env from "@/env";
import { MINUTE_MS } from "@/utils/durations";
import { formatPastTime } from "@/utils/localTime";

import StatusMessage from "./StatusMessage";

// A routine refresh of an open card starts within a minute of expiry, and needs no message.
const SILENT_REFRESH_MAX_AGE_MS = env.FORECAST_MAX_AGE_MS + 2 * MINUTE_MS;

const getMessage = (props) => {
    const { weather, status, timeZone, now, isOnline, isOutdated, isRefreshing } = props;
    if (status === "loading") return null;
    if (status === "uncovered") {
        return {
            icon: CloudOff,
            title: "Forecast not available here",
            message: "Forecasts cover land in the US and its territories."
        };
    }
    if (status === "failed" && !isOnline) {
        return {
            icon: WifiOff,
            isCaution: true,
            title: "You’re offline",
            message: "The forecast will load when you reconnect."
        };
    }
    if (status === "failed") {
        return {
            icon: CloudAlert,
            isCaution: true,
            title: "Couldn’t load the forecast",
            message: "The weather service isn’t answering.",
            onRetry: props.refresh
        };
    }

    const title = `Last updated ${formatPastTime({ time: weather.fetchedAt, timeZone, now })}`;
    if (!isOnline) {
        return { icon: WifiOff, isCaution: true, title, message: "You’re offline." };
    }
    if (isOutdated) {
        return {
            icon: CloudAlert,
            isCaution: true,
            title,
            message: "Couldn’t get the full forecast.",
            onRetry: props.refresh
        };
    }
    if (isRefreshing && now - Date.parse(weather.fetchedAt) > SILENT_REFRESH_MAX_AGE_MS) {
        return { icon: RotateCw, title, message: "Updating…" };
    }
    return null;
};

/** Says why the forecast is missing or old. Takes the result of `usePlaceWeather`. */
const WeatherStatus = (props) => {
    const message = getMessage(props);
    return message && <StatusMessage {...message} />;
};

export default WeatherStatus;
