import { useMemo } from "react";
import { shallowEqual, useDispatch, useSelector } from "react-redux";

import useServices from "@/hooks/useServices";
import { layerSelected } from "@/state/reducers/globeReducer";
import { selectSectors } from "@/state/selectors/loopSelectors";
import { colors, mapColors } from "@/theme";
import { ANCHOR_LAYER_IDS, MAP_FONT } from "@/utils/mapStyle";
import { createSectorFeatures } from "@/utils/sectorFeatures";

const SECTOR_COLOR = ["case", ["get", "isSelected"], colors.accent, mapColors.line];
const IS_OUTLINE = ["==", ["geometry-type"], "Polygon"];

const LAYER_PROPS = [
    // The inside is a touch target only while the sector is small on screen.
    {
        id: "sector-area",
        type: "fill",
        maxzoom: 4,
        filter: IS_OUTLINE,
        paint: { "fill-color": mapColors.line, "fill-opacity": 0.01 }
    },
    {
        id: "sector-casing",
        type: "line",
        filter: IS_OUTLINE,
        layout: { "line-join": "round" },
        paint: {
            "line-color": mapColors.labelHalo,
            "line-width": 3.5,
            "line-opacity": 0.5
        }
    },
    {
        id: "sector-line",
        type: "line",
        filter: IS_OUTLINE,
        layout: { "line-join": "round" },
        paint: { "line-color": SECTOR_COLOR, "line-width": 1.5 }
    },
    {
        id: "sector-label",
        type: "symbol",
        filter: ["has", "label"],
        layout: {
            "text-field": ["get", "label"],
            "text-font": MAP_FONT,
            "text-size": 13,
            "text-anchor": "bottom-left",
            "text-offset": [0.1, -0.2],
            "text-allow-overlap": true
        },
        paint: {
            "text-color": SECTOR_COLOR,
            "text-halo-color": mapColors.labelHalo,
            "text-halo-width": 1.4
        }
    }
];

const SectorOutlines = () => {
    const dispatch = useDispatch();
    const { GeoJSONSource, Layer } = useServices().mapLibre;
    const sectors = useSelector(selectSectors, shallowEqual);
    const selectedLayer = useSelector((state) => state.globe.layer);
    const data = useMemo(
        () => createSectorFeatures(sectors, selectedLayer),
        [sectors, selectedLayer]
    );

    const handlePress = ({ nativeEvent }) => {
        const { layer, satellite } = nativeEvent.features[0].properties;
        dispatch(layerSelected({ layer, satellite }));
    };

    return (
        <GeoJSONSource id="sectors" data={data} onPress={handlePress}>
            {LAYER_PROPS.map((props) => (
                <Layer key={props.id} beforeId={ANCHOR_LAYER_IDS.outlines} {...props} />
            ))}
        </GeoJSONSource>
    );
};

export default SectorOutlines;
