import { colors, mapColors } from "@/theme";
import { MAP_FONT } from "@/utils/mapStyle";

const createHaloLayer = ({ id, color, radius, opacity }) => ({
    id,
    type: "circle",
    paint: { "circle-color": color, "circle-radius": radius, "circle-opacity": opacity }
});

// The dark halo keeps the white ring visible over cloud.
const createDotLayers = ({ id, color, ringColor = colors.text }) => [
    createHaloLayer({
        id: `${id}-shadow`,
        color: colors.space,
        radius: 9,
        opacity: 0.45
    }),
    {
        id: `${id}-dot`,
        type: "circle",
        paint: {
            "circle-color": color,
            "circle-radius": 5,
            "circle-stroke-color": ringColor,
            "circle-stroke-width": 2.5
        }
    }
];

const LABEL_LAYER = {
    id: "pin-label",
    type: "symbol",
    layout: {
        // A "get" expression draws the text as it is; a string would expand "{tokens}".
        "text-field": ["get", "label"],
        "text-font": MAP_FONT,
        "text-size": 14,
        "text-max-width": 12,
        "text-anchor": "left",
        "text-justify": "left",
        "text-offset": [0.95, 0]
    },
    paint: {
        "text-color": mapColors.label,
        "text-halo-color": mapColors.labelHalo,
        "text-halo-width": 1.6
    }
};

/** The layers of each source, bottom to top. */
export const PIN_LAYERS = {
    location: [
        createHaloLayer({
            id: "location-halo",
            color: colors.accent,
            radius: 20,
            opacity: 0.35
        }),
        ...createDotLayers({
            id: "location",
            color: colors.text,
            ringColor: colors.accent
        })
    ],
    pins: [...createDotLayers({ id: "pin", color: colors.accent }), LABEL_LAYER],
    provisionalPin: [
        createHaloLayer({
            id: "provisional-pin-halo",
            color: colors.sun,
            radius: 20,
            opacity: 0.35
        }),
        ...createDotLayers({ id: "provisional-pin", color: colors.sun })
    ]
};
