import { useEffect } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { useSelector, useStore } from "react-redux";

import { cameraRequestApplied } from "@/state/reducers/globeReducer";
import { selectIsLayerFlightReady } from "@/state/selectors/flightSelectors";
import { flyToLayer } from "@/state/thunks/cameraThunks";
import { wrapLongitude } from "@/utils/geometry/longitude";

const FLIGHT_DURATION_MS = 1200;
const IMPERCEPTIBLE_ZOOM_CHANGE = 1e-6;

// iOS ignores a center whose longitude is beyond ±180.
export const getCameraOptions = ({ lat, lon, zoom, bearing }) => ({
    center: [wrapLongitude(lon), lat],
    zoom,
    bearing
});

const isSameCamera = (first, second) =>
    ["lat", "lon", "zoom", "bearing"].every((key) => first[key] === second[key]);

// Android skips a move to the current camera, with no redraw and no event.
const forceCameraJump = (camera, target) => {
    const options = getCameraOptions(target);
    camera.jumpTo({ ...options, zoom: options.zoom - IMPERCEPTIBLE_ZOOM_CHANGE });
    camera.jumpTo(options);
};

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
        if (isEnabled && !cameraRequest) forceCameraJump(cameraRef.current, viewport);
    }, [store, cameraRef, isEnabled]);

    useEffect(() => {
        if (isLayerFlightReady) store.dispatch(flyToLayer());
    }, [store, isLayerFlightReady]);

    useEffect(() => {
        if (!isEnabled || !request) return;
        const { viewport } = store.getState().globe;
        const target = { ...viewport, ...request };
        if (request.isAnimated && !isMotionReduced && !isSameCamera(target, viewport)) {
            cameraRef.current.flyTo({
                ...getCameraOptions(target),
                duration: FLIGHT_DURATION_MS
            });
        } else {
            forceCameraJump(cameraRef.current, target);
        }
        store.dispatch(cameraRequestApplied());
    }, [store, cameraRef, isEnabled, isMotionReduced, request]);
};

export default useCameraControl;
