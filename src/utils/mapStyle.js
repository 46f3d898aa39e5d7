import { CODE_POINT_INTERVALS } from "../../assets/baseMap/manifest.js";
import { FONT_STACK_NAME, SOURCE_ID } from "./baseMap/constants.js";
import { BORDER_LAYERS, LABEL_LAYER, SURFACE_LAYERS } from "./baseMap/styleLayers.js";

/** The `beforeId` values for layers that the app adds, from bottom to top. */
export const ANCHOR_LAYER_IDS = {
    background: "anchor-background",
    loop: "anchor-loop",
    pausedFrame: "anchor-paused-frame",
    radar: "anchor-radar",
    outlines: "anchor-outlines",
    pins: "anchor-pins"
};

export const MAP_FONT = [FONT_STACK_NAME];

const hasGlyph = (character) => {
    const codePoint = character.codePointAt(0);
    return CODE_POINT_INTERVALS.some(
        ([first, last]) => codePoint >= first && codePoint <= last
    );
};

/** A label with any other character blocks its whole tile in MapLibre Native. */
export const canDrawLabel = (text) => Array.from(text).every(hasGlyph);

const createAnchorLayer = (id) => ({
    id,
    type: "background",
    layout: { visibility: "none" }
});

const createStyle = ({ tilesUrl, glyphsUrl, projectionType, layers }) => ({
    version: 8,
    projection: { type: projectionType },
    // The default transition of 300 ms would cross-fade every paint change.
    transition: { duration: 0, delay: 0 },
    glyphs: glyphsUrl,
    sources: { [SOURCE_ID]: { type: "vector", url: tilesUrl } },
    layers
});

export const createMapStyle = ({ tilesUrl, glyphsUrl }) =>
    createStyle({
        tilesUrl,
        glyphsUrl,
        projectionType: "globe",
        layers: [
            ...SURFACE_LAYERS,
            createAnchorLayer(ANCHOR_LAYER_IDS.background),
            createAnchorLayer(ANCHOR_LAYER_IDS.loop),
            createAnchorLayer(ANCHOR_LAYER_IDS.pausedFrame),
            createAnchorLayer(ANCHOR_LAYER_IDS.radar),
            ...BORDER_LAYERS,
            LABEL_LAYER,
            createAnchorLayer(ANCHOR_LAYER_IDS.outlines),
            createAnchorLayer(ANCHOR_LAYER_IDS.pins)
        ]
    });

/**
 * Returns the style of the part that lies "below" or "above" the imagery in a video.
 * A flat snapshot is warped onto the globe afterwards, so it has no labels.
 */
export const createSnapshotStyle = ({ tilesUrl, glyphsUrl, part, isFlat }) => {
    const aboveLayers = isFlat ? BORDER_LAYERS : [...BORDER_LAYERS, LABEL_LAYER];
    return createStyle({
        tilesUrl,
        glyphsUrl,
        projectionType: isFlat ? "mercator" : "globe",
        layers: part === "below" ? SURFACE_LAYERS : aboveLayers
    });
};
