import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";

import { selectWeather, sunTimesComputed } from "@/state/reducers/weatherReducer";
import { getLocalDate } from "@/utils/localTime";
import { getSunTimes } from "@/utils/sunTimes";

/** Returns a Place's sun times for the local date of `now`, kept in its PlaceCache. */
const useSunTimes = ({ place, timeZone, now }) => {
    const dispatch = useDispatch();
    const cache = useSelector((state) => selectWeather(state, place.id));
    const localDate = getLocalDate(now, timeZone);
    const isCached = Boolean(cache?.sun) && cache.sunFetchedDate === localDate;
    const sun = isCached
        ? cache.sun
        : getSunTimes({ lat: place.lat, lon: place.lon, timeZone, now });

    useEffect(() => {
        if (cache && !isCached) {
            dispatch(sunTimesComputed({ placeId: cache.placeId, sun, localDate }));
        }
    }, [dispatch, cache, isCached, sun, localDate]);

    return sun;
};

export default useSunTimes;
