import { useEffect, useMemo } from "react";
import { useDispatch, useSelector } from "react-redux";

import { selectRequestStatus, selectWeather } from "@/state/reducers/weatherReducer";
import { refreshWeather } from "@/state/thunks/weatherThunks";
import { MINUTE_MS } from "@/utils/durations";
import { resolveTimeZone } from "@/utils/localTime";

import useIsForeground from "./useIsForeground";

const getStatus = ({ weather, isUnreachable }) => {
    if (weather) return weather.isCovered ? "ready" : "uncovered";
    return isUnreachable ? "failed" : "loading";
};

/**
 * Returns a Place's weather, and keeps it fresh while `isEnabled`, online and in the
 * foreground. `status` is "loading", "ready", "uncovered" or "failed" (nothing saved).
 * `isOutdated` means that `weather` is saved data that could not be refreshed.
 */
const usePlaceWeather = (place, { isEnabled = true, isUrgent = false } = {}) => {
    const { id: placeId, lat, lon } = place;
    const dispatch = useDispatch();
    const weather = useSelector((state) => selectWeather(state, placeId));
    const requestStatus = useSelector((state) => selectRequestStatus(state, placeId));
    const isOnline = useSelector((state) => state.network.isOnline);
    const isActive = useIsForeground() && isEnabled && isOnline;

    useEffect(() => {
        if (!isActive) return;
        const refreshIfDue = () => dispatch(refreshWeather({ placeId, isUrgent }));
        refreshIfDue();
        const timer = setInterval(refreshIfDue, MINUTE_MS);
        return () => clearInterval(timer);
    }, [dispatch, isActive, isUrgent, placeId, lat, lon]);

    const cachedTimeZone = weather?.timeZone;
    const timeZone = useMemo(
        () => resolveTimeZone({ lat, lon, timeZone: cachedTimeZone }),
        [lat, lon, cachedTimeZone]
    );
    const isUnreachable = !isOnline || requestStatus === "failed";

    return {
        weather,
        status: getStatus({ weather, isUnreachable }),
        timeZone,
        isOnline,
        isOutdated: Boolean(weather?.isCovered) && isUnreachable,
        isRefreshing: isOnline && requestStatus === "pending",
        refresh: () => dispatch(refreshWeather({ placeId, isForced: true, isUrgent }))
    };
};

export default usePlaceWeather;
