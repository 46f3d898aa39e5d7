import { useEffect } from "react";
import { useDispatch } from "react-redux";

import { syncLocation } from "@/state/thunks/locationThunks";

import useIsForeground from "./useIsForeground";

/** Reads the location permission and position at launch and on each foreground. */
const useLocationSync = () => {
    const dispatch = useDispatch();
    const isForeground = useIsForeground();

    useEffect(() => {
        if (isForeground) dispatch(syncLocation());
    }, [dispatch, isForeground]);
};

export default useLocationSync;
