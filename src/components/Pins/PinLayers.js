import { memo } from "react";
import { useDispatch, useSelector } from "react-redux";

import usePinWeather from "@/hooks/usePinWeather";
import useServices from "@/hooks/useServices";
import { cardOpened } from "@/state/reducers/placesReducer";
import {
    selectLocationFeatures,
    selectPinFeatures,
    selectProvisionalPinFeatures
} from "@/state/selectors/pinSelectors";
import { ANCHOR_LAYER_IDS } from "@/utils/mapStyle";
import { findNearestFeature } from "@/utils/pinFeatures";

import { PIN_LAYERS } from "./pinLayerStyles";

/** Layers stack in mount order, so every source stays mounted, even without features. */
const PinLayers = () => {
    const dispatch = useDispatch();
    const { GeoJSONSource, Layer } = useServices().mapLibre;
    const locationFeatures = useSelector(selectLocationFeatures);
    const pinFeatures = useSelector(selectPinFeatures);
    const provisionalPinFeatures = useSelector(selectProvisionalPinFeatures);
    usePinWeather();

    const handlePinPress = (event) => {
        event.stopPropagation();
        const { features, lngLat } = event.nativeEvent;
        dispatch(cardOpened(findNearestFeature(features, lngLat).properties.placeId));
    };

    const renderLayers = (layers) =>
        layers.map((layer) => (
            <Layer key={layer.id} beforeId={ANCHOR_LAYER_IDS.pins} {...layer} />
        ));

    return (
        <>
            <GeoJSONSource id="location" data={locationFeatures}>
                {renderLayers(PIN_LAYERS.location)}
            </GeoJSONSource>
            <GeoJSONSource id="pins" data={pinFeatures} onPress={handlePinPress}>
                {renderLayers(PIN_LAYERS.pins)}
            </GeoJSONSource>
            <GeoJSONSource id="provisional-pin" data={provisionalPinFeatures}>
                {renderLayers(PIN_LAYERS.provisionalPin)}
            </GeoJSONSource>
        </>
    );
};

export default memo(PinLayers);
