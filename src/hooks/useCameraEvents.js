import { useRef } from "react";
import { useDispatch } from "react-redux";

import { cameraGestureStarted, cameraStopped } from "@/state/reducers/globeReducer";

/** Returns the handlers that store the map's camera while `isEnabled` is true. */
const useCameraEvents = (isEnabled) => {
    const dispatch = useDispatch();
    const movingCameraRef = useRef(null);

    const storeCamera = ({ center, zoom, bearing }) => {
        movingCameraRef.current = null;
        if (!isEnabled) return;
        dispatch(cameraStopped({ lon: center[0], lat: center[1], zoom, bearing }));
    };

    const handleRegionWillChange = ({ nativeEvent }) => {
        if (nativeEvent.userInteraction) dispatch(cameraGestureStarted());
    };

    const handleRegionIsChanging = ({ nativeEvent }) => {
        movingCameraRef.current = nativeEvent;
    };

    const handleRegionDidChange = ({ nativeEvent }) => storeCamera(nativeEvent);

    // A touch stops a flight or a zoom animation, and iOS then sends no onRegionDidChange.
    const handleTouchStart = ({ nativeEvent }) => {
        const isFirstTouch = nativeEvent.touches.length === 1;
        if (isFirstTouch && movingCameraRef.current) storeCamera(movingCameraRef.current);
    };

    return {
        handleRegionWillChange,
        handleRegionIsChanging,
        handleRegionDidChange,
        handleTouchStart
    };
};

export default useCameraEvents;
