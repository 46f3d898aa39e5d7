import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useMemo, useState } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { shallowEqual, useSelector } from "react-redux";

import Touchable from "@/components/Common/Touchable";
import { selectDisplayedFrame } from "@/state/selectors/loopSelectors";
import { MAX_OVERLAY_FONT_SCALE, TOUCH_TARGET_SIZE, colors, spacing } from "@/theme";
import { SATELLITES, formatSourceName, isMesoscaleLayer } from "@/utils/layers";
import { formatSectorLocation } from "@/utils/loopText";

import LoopBarText from "./LoopBarText";
import SatelliteSheet from "./SatelliteSheet";

// In a narrower window the layer's name would wrap. The selected chip still shows it.
const MIN_FULL_NAME_WIDTH = 380;

const selectSectorExtent = (state) => {
    const frame = selectDisplayedFrame(state);
    return frame && isMesoscaleLayer(frame.layer) ? frame.extent : null;
};

const SourceButton = () => {
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const layer = useSelector((state) => state.globe.layer);
    const satellite = useSelector((state) => state.globe.satellite);
    const extent = useSelector(selectSectorExtent, shallowEqual);
    const location = useMemo(
        () => extent && formatSectorLocation({ satellite, extent }),
        [satellite, extent]
    );
    const { width, fontScale } = useWindowDimensions();
    const hasRoomForLayer =
        width >= MIN_FULL_NAME_WIDTH * Math.min(fontScale, MAX_OVERLAY_FONT_SCALE);

    return (
        <>
            <Touchable
                accessibilityHint="Chooses the satellite"
                onPress={() => setIsSheetOpen(true)}
                style={styles.button}
            >
                <View style={styles.row}>
                    <LoopBarText variant="label" color="text" style={styles.name}>
                        {hasRoomForLayer
                            ? formatSourceName(layer, satellite)
                            : SATELLITES[satellite].name}
                    </LoopBarText>
                    <ChevronDown size={16} color={colors.overlayText} />
                </View>
                {location && <LoopBarText numberOfLines={1}>{location}</LoopBarText>}
            </Touchable>
            <SatelliteSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
        </>
    );
};

const styles = StyleSheet.create({
    button: {
        maxWidth: "100%",
        minHeight: TOUCH_TARGET_SIZE,
        justifyContent: "flex-end"
    },
    row: { flexDirection: "row", alignItems: "center", gap: spacing.tiny },
    name: { flexShrink: 1 }
});

export default SourceButton;
