import {
    cameraRequested,
    layerFlightSkipped,
    selectView
} from "@/state/reducers/globeReducer";
import { selectLayerExtent } from "@/state/selectors/flightSelectors";
import { getCamera, getCameraForExtent, projectLocation } from "@/utils/geometry/camera";
import { isLocationInExtent } from "@/utils/geometry/footprint";
import { isMesoscaleLayer } from "@/utils/layers";

import { requestPin } from "./placeThunks";

const HORIZON_RATIO = 0.99;

/** Fits a mesoscale sector on screen, and any other layer that misses the view's center. */
export const flyToLayer = () => (dispatch, getState) => {
    const state = getState();
    const { layer, satellite } = state.globe;
    const view = selectView(state);
    const extent = selectLayerExtent(state);

    if (!isMesoscaleLayer(layer) && isLocationInExtent({ satellite, extent, ...view })) {
        dispatch(layerFlightSkipped());
    } else {
        dispatch(cameraRequested(getCameraForExtent({ satellite, extent, view })));
    }
};

export const resetBearing = () => (dispatch, getState) => {
    const { lat, lon } = getState().globe.viewport;
    dispatch(cameraRequested({ lat, lon, bearing: 0 }));
};

/** The map reports a press in space as the nearest point on the horizon. */
export const requestPinOnGlobe = (location) => (dispatch, getState) => {
    const view = selectView(getState());
    const point = projectLocation(view, location);
    if (!point) return;
    const radius = Math.hypot(point[0] - view.width / 2, point[1] - view.height / 2);
    if (radius < HORIZON_RATIO * getCamera(view).horizonRadius)
        dispatch(requestPin(location));
};
