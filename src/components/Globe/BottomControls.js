import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import LoopBar from "@/components/LoopBar/LoopBar";
import LocateButton from "@/components/Pins/LocateButton";
import { TAB_BAR_HEIGHT, colors, spacing } from "@/theme";

import CompassButton from "./CompassButton";

const BottomControls = ({ onShare }) => {
    const insets = useSafeAreaInsets();
    const paddingBottom = insets.bottom + TAB_BAR_HEIGHT + spacing.medium;

    return (
        <View style={[styles.controls, { paddingBottom }]}>
            <LinearGradient
                colors={[colors.scrimEnd, colors.scrimMiddle, colors.scrim]}
                locations={[0, 0.4, 0.7]}
                style={styles.scrim}
            />
            <View style={styles.mapButtons}>
                <CompassButton />
                <LocateButton />
            </View>
            <LoopBar onShare={onShare} />
        </View>
    );
};

const styles = StyleSheet.create({
    controls: {
        position: "absolute",
        left: 0,
        right: 0,
        bottom: 0,
        gap: spacing.small,
        paddingTop: spacing.gutter,
        paddingHorizontal: spacing.gutter,
        pointerEvents: "box-none"
    },
    scrim: { position: "absolute", inset: 0, pointerEvents: "none" },
    mapButtons: { alignSelf: "flex-end", flexDirection: "row", gap: spacing.small }
});

export default BottomControls;
