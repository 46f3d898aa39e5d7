import { StyleSheet, View } from "react-native";
import { useStore } from "react-redux";

import env from "@/env";
import { cameraRequested } from "@/state/reducers/globeReducer";
import { requestPin } from "@/state/thunks/placeThunks";
import { clampValue } from "@/utils/geometry/math";

const MAX_LATITUDE = 80;

const moveCamera = ({ lat, lon, zoom }, { north = 0, east = 0, zoomChange = 0 }) => {
    const stepDegrees = 90 / 2 ** Math.max(zoom, 1);
    return cameraRequested({
        lat: clampValue(lat + north * stepDegrees, -MAX_LATITUDE, MAX_LATITUDE),
        lon: lon + east * stepDegrees,
        zoom: clampValue(zoom + zoomChange, 0, env.MAX_ZOOM)
    });
};

const MOVES = {
    zoomIn: { label: "Zoom in", zoomChange: 1 },
    zoomOut: { label: "Zoom out", zoomChange: -1 },
    north: { label: "Move north", north: 1 },
    south: { label: "Move south", north: -1 },
    east: { label: "Move east", east: 1 },
    west: { label: "Move west", east: -1 }
};

const ACTIONS = [
    { name: "pin", label: "Drop a pin at the center" },
    ...Object.entries(MOVES).map(([name, { label }]) => ({ name, label }))
];

/** Gives a screen reader actions in place of the map's drag, pinch and long-press. */
const AccessibleGlobe = ({ onTouchStart, children }) => {
    const { dispatch, getState } = useStore();

    const handleAction = ({ nativeEvent: { actionName } }) => {
        const { viewport } = getState().globe;
        dispatch(
            actionName === "pin"
                ? requestPin({ lat: viewport.lat, lon: viewport.lon })
                : moveCamera(viewport, MOVES[actionName])
        );
    };

    return (
        <View
            accessible
            role="img"
            aria-label="Globe with the satellite loop"
            accessibilityActions={ACTIONS}
            onAccessibilityAction={handleAction}
            onTouchStart={onTouchStart}
            style={StyleSheet.absoluteFill}
        >
            {children}
        </View>
    );
};

export default AccessibleGlobe;
