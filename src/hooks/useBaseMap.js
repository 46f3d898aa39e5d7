import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";

import { installBaseMap } from "@/services/baseMap/installBaseMap";
import { baseMapFailed, baseMapInstalled } from "@/state/reducers/globeReducer";

import useServices from "./useServices";

/** Returns the base map's URLs, or null until its files are installed. */
const useBaseMap = () => {
    const dispatch = useDispatch();
    const { fileSystem } = useServices();
    const baseMap = useSelector((state) => state.globe.baseMap);
    const hasFailed = useSelector((state) => state.globe.hasBaseMapFailed);

    useEffect(() => {
        if (baseMap || hasFailed) return;
        installBaseMap({ fileSystem }).then(
            (urls) => dispatch(baseMapInstalled(urls)),
            () => dispatch(baseMapFailed())
        );
    }, [dispatch, fileSystem, baseMap, hasFailed]);

    return baseMap;
};

export default useBaseMap;
