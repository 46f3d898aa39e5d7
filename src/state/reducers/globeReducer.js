import { createSelector, createSlice } from "@reduxjs/toolkit";

import { wrapLongitude } from "@/utils/geometry/longitude";
import { LAYERS, getFullDiskLayer, isMesoscaleLayer } from "@/utils/layers";
import { getSatelliteForLongitude } from "@/utils/satelliteChoice";

import { settingsChanged, settingsRestored } from "./settingsReducer";

export const DEFAULT_VIEWPORT = { lat: 37, lon: -96, zoom: 2.2, bearing: 0, pitch: 0 };

const chooseSatellite = (state) =>
    state.satelliteOverride ?? getSatelliteForLongitude(state.viewport.lon);

const updateSatellite = (state) => {
    state.satellite = chooseSatellite(state);
    if (LAYERS[state.layer].satellite) state.layer = getFullDiskLayer(state.satellite);
};

const switchLayer = (state, { layer, satellite }) => {
    state.layer = layer;
    state.satelliteOverride = LAYERS[layer].satellite ?? state.satelliteOverride;
    state.satellite = satellite ?? chooseSatellite(state);
    state.isLayerFlightPending = true;
};

const slice = createSlice({
    name: "globe",
    initialState: {
        layer: "conus",
        satellite: "east",
        satelliteOverride: null,
        viewport: DEFAULT_VIEWPORT,
        mapSize: null,
        cameraRequest: null,
        isCameraFlying: false,
        hasUserMovedCamera: false,
        // True from the choice of a layer until the camera has been pointed at it.
        isLayerFlightPending: false,
        baseMap: null,
        hasBaseMapFailed: false
    },
    reducers: {
        layerSelected(state, { payload }) {
            switchLayer(state, payload);
        },
        /** The payload is "east", "west", or null to follow the camera. */
        satelliteOverridden(state, { payload: satelliteOverride }) {
            state.satelliteOverride = satelliteOverride;
            updateSatellite(state);
            state.isLayerFlightPending = isMesoscaleLayer(state.layer);
        },
        cameraRequested(state, { payload }) {
            state.cameraRequest = { isAnimated: true, ...payload };
            state.isCameraFlying = true;
            state.isLayerFlightPending = false;
        },
        layerFlightSkipped(state) {
            state.isLayerFlightPending = false;
        },
        cameraRequestApplied(state) {
            state.cameraRequest = null;
        },
        cameraGestureStarted(state) {
            state.hasUserMovedCamera = true;
            state.isLayerFlightPending = false;
        },
        cameraStopped(state, { payload: { lat, lon, zoom, bearing } }) {
            state.viewport = { lat, lon: wrapLongitude(lon), zoom, bearing, pitch: 0 };
            state.isCameraFlying = false;
            if (!isMesoscaleLayer(state.layer)) updateSatellite(state);
        },
        /** The payload is `{ width, height, pixelRatio }`, with sizes in dp. */
        mapResized(state, { payload }) {
            state.mapSize = payload;
        },
        baseMapInstalled(state, { payload }) {
            state.baseMap = payload;
        },
        baseMapFailed(state) {
            state.hasBaseMapFailed = true;
        },
        baseMapRetried(state) {
            state.hasBaseMapFailed = false;
        }
    },
    extraReducers: (builder) => {
        builder.addCase(settingsChanged, (state, { payload: { defaultLayer } }) => {
            if (defaultLayer) switchLayer(state, { layer: defaultLayer });
        });
        builder.addCase(settingsRestored, (state, { payload: { defaultLayer } }) => {
            switchLayer(state, { layer: defaultLayer });
            state.isLayerFlightPending = isMesoscaleLayer(defaultLayer);
        });
    }
});

export const {
    layerSelected,
    satelliteOverridden,
    cameraRequested,
    layerFlightSkipped,
    cameraRequestApplied,
    cameraGestureStarted,
    cameraStopped,
    mapResized,
    baseMapInstalled,
    baseMapFailed,
    baseMapRetried
} = slice.actions;

/** The viewport with the map's size, or null before the first layout. */
export const selectView = createSelector(
    [(state) => state.globe.viewport, (state) => state.globe.mapSize],
    (viewport, mapSize) => mapSize && { ...viewport, ...mapSize }
);

export default slice.reducer;
