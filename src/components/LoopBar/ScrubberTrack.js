import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { colors, radii } from "@/theme";

export const SEGMENT_GAP = 2.5;

const ScrubberTrack = ({ frames }) => {
    const loopLength = useSelector((state) => state.settings.loopLength);
    const statuses =
        frames.length > 0
            ? frames.map((frame) => frame.status)
            : Array(loopLength).fill("pending");

    return (
        <View style={styles.track}>
            {statuses.map((status, index) => (
                <View key={index} style={[styles.segment, styles[status]]} />
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    track: { flexDirection: "row" },
    segment: {
        flex: 1,
        height: 6,
        marginHorizontal: SEGMENT_GAP / 2,
        borderRadius: radii.pill
    },
    loaded: { backgroundColor: colors.overlayText },
    pending: { backgroundColor: colors.overlayTrack },
    failed: { borderWidth: 1, borderColor: colors.overlayTrack }
});

export default memo(ScrubberTrack);
