import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { shallowEqual, useDispatch, useSelector } from "react-redux";

import { selectIsLoopStarting, selectPlacesInView } from "@/state/selectors/pinSelectors";
import { refreshPlacesInSeries } from "@/state/thunks/weatherThunks";
import { MINUTE_MS } from "@/utils/durations";

import useIsForeground from "./useIsForeground";

/**
 * Keeps the temperatures of the pins in view fresh. It loads one Place at a time, and
 * leaves the connection to the first satellite frames.
 */
const usePinWeather = () => {
    const dispatch = useDispatch();
    const places = useSelector(selectPlacesInView, shallowEqual);
    const isOnline = useSelector((state) => state.network.isOnline);
    const isLoopStarting = useSelector(selectIsLoopStarting);
    const isFocused = useIsFocused();
    const isEnabled = useIsForeground() && isFocused && isOnline && !isLoopStarting;

    useEffect(() => {
        if (!isEnabled) return;
        const controller = new AbortController();
        const placeIds = places.map(({ id }) => id);
        const refreshIfDue = () =>
            dispatch(refreshPlacesInSeries(placeIds, controller.signal));
        refreshIfDue();
        const timer = setInterval(refreshIfDue, MINUTE_MS);
        return () => {
            controller.abort();
            clearInterval(timer);
        };
    }, [dispatch, isEnabled, places]);
};

export default usePinWeather;
