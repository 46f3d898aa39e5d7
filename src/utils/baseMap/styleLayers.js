import { mapColors } from "../../theme.js";
import {
    COUNTY_MIN_ZOOM,
    FONT_STACK_NAME,
    LABEL_MIN_ZOOM,
    SOURCE_ID,
    SOURCE_LAYERS,
    STATE_MIN_ZOOM
} from "./constants.js";

// widths and opacities map zoom levels to values.
const LINE_STYLES = [
    {
        sourceLayer: SOURCE_LAYERS.counties,
        minZoom: COUNTY_MIN_ZOOM,
        widths: { 6: 0.5, 10: 0.9 },
        opacities: { 6: 0.15, 7: 0.35, 10: 0.5 }
    },
    {
        sourceLayer: SOURCE_LAYERS.states,
        minZoom: STATE_MIN_ZOOM,
        widths: { 2: 0.5, 5: 0.9, 10: 1.6 },
        opacities: { 1: 0.15, 2: 0.45, 4: 0.65, 7: 0.85 }
    },
    {
        sourceLayer: SOURCE_LAYERS.coasts,
        minZoom: 0,
        widths: { 1: 0.5, 5: 0.8, 10: 1.3 },
        opacities: { 1: 0.45, 4: 0.6, 7: 0.8 }
    },
    {
        sourceLayer: SOURCE_LAYERS.countries,
        minZoom: 0,
        widths: { 1: 0.5, 5: 1.1, 10: 2 },
        opacities: { 1: 0.45, 4: 0.7, 7: 0.9 }
    }
];

const CASING_WIDTH = 1.1;
const CASING_OPACITY_RATIO = 0.6;

const interpolateByZoom = (stops, transformValue = (value) => value) => [
    "interpolate",
    ["linear"],
    ["zoom"],
    ...Object.entries(stops).flatMap(([zoom, value]) => [
        Number(zoom),
        transformValue(value)
    ])
];

const createFillLayer = (sourceLayer, color) => ({
    id: sourceLayer,
    type: "fill",
    source: SOURCE_ID,
    "source-layer": sourceLayer,
    paint: { "fill-color": color, "fill-antialias": false }
});

const createLineLayer = ({ sourceLayer, minZoom, widths, opacities }) => ({
    id: sourceLayer,
    type: "line",
    source: SOURCE_ID,
    "source-layer": sourceLayer,
    // The zoom of a globe can be negative, where a minzoom of 0 hides the layer.
    ...(minZoom > 0 && { minzoom: minZoom }),
    paint: {
        "line-color": mapColors.line,
        "line-width": interpolateByZoom(widths),
        "line-opacity": interpolateByZoom(opacities)
    }
});

// A dark casing keeps a white line visible over white cloud.
const createCasingLayer = (lineStyle) => ({
    ...createLineLayer(lineStyle),
    id: `${lineStyle.sourceLayer}-casing`,
    paint: {
        "line-color": mapColors.labelHalo,
        "line-width": interpolateByZoom(
            lineStyle.widths,
            (width) => width + CASING_WIDTH
        ),
        "line-opacity": interpolateByZoom(
            lineStyle.opacities,
            (opacity) => opacity * CASING_OPACITY_RATIO
        )
    }
});

export const SURFACE_LAYERS = [
    { id: "ocean", type: "background", paint: { "background-color": mapColors.ocean } },
    createFillLayer(SOURCE_LAYERS.land, mapColors.land),
    createFillLayer(SOURCE_LAYERS.lakes, mapColors.ocean)
];

export const BORDER_LAYERS = [
    ...LINE_STYLES.map(createCasingLayer),
    ...LINE_STYLES.map(createLineLayer)
];

export const LABEL_LAYER = {
    id: SOURCE_LAYERS.cities,
    type: "symbol",
    source: SOURCE_ID,
    "source-layer": SOURCE_LAYERS.cities,
    minzoom: LABEL_MIN_ZOOM,
    filter: ["<=", ["get", "minZoom"], ["zoom"]],
    layout: {
        // The dot is part of the text, so a collision hides it together with the name.
        "text-field": ["concat", "• ", ["get", "name"]],
        "text-font": [FONT_STACK_NAME],
        "text-size": interpolateByZoom({ 3: 11, 8: 13 }),
        "text-anchor": "left",
        "text-offset": [-0.18, 0],
        "text-max-width": 30,
        "text-padding": 6,
        "symbol-sort-key": ["get", "minZoom"]
    },
    paint: {
        "text-color": mapColors.label,
        "text-halo-color": mapColors.labelHalo,
        "text-halo-width": 1.1,
        "text-halo-blur": 0.4
    }
};
