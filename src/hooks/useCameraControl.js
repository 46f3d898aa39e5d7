import { useEffect } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { useSelector, useStore } from "react-redux";

import { cameraRequestApplied } from "@/state/reducers/globeReducer";
import { selectIsLayerFlightReady } from "@/state/selectors/flightSelectors";
import { flyToLayer } from "@/state/thunks/cameraThunks";

const FLIGHT_DURATION_MS = 1200;

export const getCameraOptions = ({ lat, lon, zoom, bearing }) => ({
    center: [lon, lat],
    zoom,
    bearing
});

/** Applies the state's camera requests to `cameraRef` while `isEnabled` is true. */
const useCameraControl = (cameraRef, isEnabled) => {
    const store = useStore();
    const isMotionReduced = useReducedMotion();
    const request = useSelector((state) => state.globe.cameraRequest);
    const isLayerFlightReady = useSelector(selectIsLayerFlightReady);

    // A camera set before the style loaded is clamped to Mercator's limits, and Android's
    // map can come back blank from another screen. Setting the camera again fixes both.
    useEffect(() => {
        const { viewport, cameraRequest } = store.getState().globe;
        if (isEnabled && !cameraRequest)
            cameraRef.current.jumpTo(getCameraOptions(viewport));
    }, [store, cameraRef, isEnabled]);

    useEffect(() => {
        if (isLayerFlightReady) store.dispatch(flyToLayer());
    }, [store, isLayerFlightReady]);

    useEffect(() => {
        if (!isEnabled || !request) return;
        const options = getCameraOptions({
            ...store.getState().globe.viewport,
            ...request
        });
        if (request.isAnimated && !isMotionReduced) {
            cameraRef.current.flyTo({ ...options, duration: FLIGHT_DURATION_MS });
        } else {
            cameraRef.current.jumpTo(options);
        }
        store.dispatch(cameraRequestApplied());
    }, [store, cameraRef, isEnabled, isMotionReduced, request]);
};

export default useCameraControl;
