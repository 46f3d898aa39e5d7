import { useEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import Chip from "@/components/Common/Chip";
import { layerSelected } from "@/state/reducers/globeReducer";
import { spacing } from "@/theme";
import { LAYERS } from "@/utils/layers";

// Part of the preceding chip stays visible, to show that the row scrolls. The trailing
// space allows that for the last chips too.
const LEADING_SPACE = 84;
const TRAILING_SPACE = 96;

const LayerChips = () => {
    const dispatch = useDispatch();
    const scrollViewRef = useRef(null);
    const [chipOffsets, setChipOffsets] = useState({});
    const selectedLayer = useSelector((state) => state.globe.layer);
    const selectedOffset = chipOffsets[selectedLayer] ?? 0;

    useEffect(() => {
        scrollViewRef.current.scrollTo({
            x: Math.max(0, selectedOffset - LEADING_SPACE)
        });
    }, [selectedOffset]);

    const recordOffset = (layer, { x }) =>
        setChipOffsets((offsets) => ({ ...offsets, [layer]: x }));

    return (
        <ScrollView
            ref={scrollViewRef}
            horizontal
            role="radiogroup"
            aria-label="Satellite layer"
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.chips}
        >
            {Object.entries(LAYERS).map(([layer, { name }]) => (
                <Chip
                    key={layer}
                    label={name}
                    isSelected={layer === selectedLayer}
                    onLayout={(event) => recordOffset(layer, event.nativeEvent.layout)}
                    onPress={() => dispatch(layerSelected({ layer }))}
                />
            ))}
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    chips: {
        gap: spacing.small,
        paddingLeft: spacing.gutter,
        paddingRight: TRAILING_SPACE
    }
});

export default LayerChips;
