import { Map as GlMap, setWorkerUrl } from "maplibre-gl";

import "maplibre-gl/dist/maplibre-gl.css";

import { assertStyle } from "./nativeLimits";
import { transformRequest } from "./registerFileProtocols";

setWorkerUrl("/maplibre-gl-worker.mjs");

/** Creates a maplibre-gl map with MapLibre Native's defaults. */
export const createGlMap = ({ style, ...options }) => {
    assertStyle(style);
    return new GlMap({
        style,
        transformRequest,
        attributionControl: false,
        bearingSnap: 0,
        boxZoom: false,
        keyboard: false,
        localIdeographFontFamily: false,
        maxCanvasSize: [8192, 8192],
        pitchWithRotate: false,
        ...options
    });
};
