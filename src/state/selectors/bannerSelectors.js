import { createSelector } from "@reduxjs/toolkit";

import env from "@/env";
import {
    DEFAULT_VIEWPORT,
    cameraRequested,
    layerSelected,
    satelliteOverridden,
    selectView
} from "@/state/reducers/globeReducer";
import { retryRequested } from "@/state/reducers/loopsReducer";
import { findCoveringLayer, isLocationInLayer } from "@/utils/coverage";
import { isLoaded } from "@/utils/frameList";
import { isLocationInView } from "@/utils/geometry/camera";
import { getFootprintRing, isLocationInExtent } from "@/utils/geometry/footprint";
import { isInRadarCoverage } from "@/utils/geometry/radarPlan";
import { LAYERS, SATELLITES, isMesoscaleLayer } from "@/utils/layers";
import { isLoopUnavailable } from "@/utils/loopStatus";

import { selectLoop, selectSectors } from "./loopSelectors";
import { selectIsRadarIncomplete, selectRadarLoop } from "./radarSelectors";

// A banner is `{ type, message, actionLabel?, action? }`, or null.
const RETRY = { actionLabel: "Try again", action: retryRequested() };

const selectIsOnline = (state) => state.network.isOnline;

const haveNewestFramesFailed = ({ frames }) =>
    frames.length > 0 &&
    frames.slice(-env.MAX_POLL_FAILURE_COUNT).every((frame) => frame.status === "failed");

export const selectLoopBanner = createSelector(
    [selectLoop, selectIsOnline],
    (loop, isOnline) => {
        if (!isOnline) {
            const message = loop.frames.some(isLoaded)
                ? "You’re offline. Showing the saved loop."
                : "You’re offline. Reconnect to load this loop.";
            return { type: "offline", message };
        }
        if (isLoopUnavailable(loop)) {
            const message = isMesoscaleLayer(loop.layer)
                ? `${LAYERS[loop.layer].name} isn’t available right now.`
                : "Couldn’t load the satellite loop.";
            return { type: "error", message, ...RETRY };
        }
        if (loop.status === "error" || haveNewestFramesFailed(loop)) {
            return { type: "error", message: "Couldn’t get new images.", ...RETRY };
        }
        return null;
    }
);

const getSectorBanner = (sector, view) => {
    const isInView =
        isLocationInExtent({ ...sector, lat: view.lat, lon: view.lon }) ||
        getFootprintRing(sector).some(([lon, lat]) =>
            isLocationInView(view, { lat, lon })
        );
    if (isInView) return null;
    return {
        type: "coverage",
        message: `${LAYERS[sector.layer].name} is out of view.`,
        actionLabel: "Go there",
        action: layerSelected({ layer: sector.layer, satellite: sector.satellite })
    };
};

const getFixedLayerBanner = (selection, view) => {
    if (isLocationInLayer(selection, view)) return null;

    const alternative = findCoveringLayer(view);
    if (!alternative) {
        return {
            type: "coverage",
            message: "GOES satellites can’t see this side of the Earth.",
            actionLabel: "Go to the US",
            action: cameraRequested(DEFAULT_VIEWPORT)
        };
    }
    const isSameSector =
        LAYERS[alternative.layer].sector === LAYERS[selection.layer].sector;
    const isSatelliteChange = isSameSector || alternative.layer === "conus";
    return {
        type: "coverage",
        message: "This area is outside the loop.",
        actionLabel: isSatelliteChange
            ? `Use ${SATELLITES[alternative.satellite].name}`
            : "Show full disk",
        action: isSatelliteChange
            ? satelliteOverridden(alternative.satellite)
            : layerSelected(alternative)
    };
};

export const selectCoverageBanner = createSelector(
    [(state) => state.globe, selectView, selectSectors],
    (globe, view, sectors) => {
        const { layer, satellite, isLayerFlightPending, isCameraFlying } = globe;
        if (!view || isLayerFlightPending || isCameraFlying) return null;
        if (!isMesoscaleLayer(layer))
            return getFixedLayerBanner({ layer, satellite }, view);

        const sector = sectors.find((candidate) => candidate.layer === layer);
        return sector ? getSectorBanner(sector, view) : null;
    }
);

export const selectIsInRadarCoverage = (state) => isInRadarCoverage(state.globe.viewport);

export const selectRadarBanner = createSelector(
    [selectRadarLoop, selectIsRadarIncomplete, selectIsInRadarCoverage, selectIsOnline],
    (loop, isIncomplete, isInCoverage, isOnline) => {
        if (!loop || !isInCoverage) return null;

        const hasFailed = loop.status === "error" || isLoopUnavailable(loop);
        if (!hasFailed && !isIncomplete) return null;
        return isOnline
            ? {
                  type: "radar",
                  message: "Radar didn’t load. Rain may be missing.",
                  ...RETRY
              }
            : { type: "radar", message: "Saved radar may not show all rain here." };
    }
);
