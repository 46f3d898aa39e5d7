import { useEffect, useState } from "react";
import { useDispatch, useSelector, useStore } from "react-redux";

import { createImageScheduler } from "@/state/imageJobs/createImageScheduler";
import { activateLoop } from "@/state/thunks/loopThunks";

import usePolling from "./usePolling";
import useServices from "./useServices";

/** Polls the visible layers and loads their images while `isEnabled` is true. */
const useLoopLoading = (isEnabled) => {
    const dispatch = useDispatch();
    const store = useStore();
    const services = useServices();
    const [scheduler] = useState(() => createImageScheduler({ store, services }));
    const layer = useSelector((state) => state.globe.layer);
    const satellite = useSelector((state) => state.globe.satellite);
    const loopLength = useSelector((state) => state.settings.loopLength);
    const hasMapSize = useSelector((state) => Boolean(state.globe.mapSize));
    const satelliteKey = useSelector((state) => state.loops.satelliteKey);
    const radarKey = useSelector((state) => state.loops.radarKey);

    useEffect(() => {
        dispatch(activateLoop({ layer, satellite, loopLength }));
    }, [dispatch, layer, satellite, loopLength]);

    usePolling(satelliteKey, isEnabled);
    usePolling(radarKey, isEnabled);

    useEffect(() => {
        if (isEnabled && hasMapSize) return scheduler.start();
    }, [scheduler, isEnabled, hasMapSize]);
};

export default useLoopLoading;
