import { LinearGradient } from "expo-linear-gradient";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, spacing } from "@/theme";

import Banners from "./Banners";
import LayerChips from "./LayerChips";
import RadarControls from "./RadarControls";

const TopControls = () => {
    const insets = useSafeAreaInsets();

    return (
        <View style={[styles.controls, { paddingTop: insets.top + spacing.tiny }]}>
            <LinearGradient
                colors={[colors.scrimMiddle, colors.scrimEnd]}
                style={[styles.scrim, { height: insets.top + 64 }]}
            />
            <LayerChips />
            <RadarControls />
            <Banners />
        </View>
    );
};

const styles = StyleSheet.create({
    controls: {
        position: "absolute",
        top: 0,
        left: 0,
        right: 0,
        pointerEvents: "box-none"
    },
    scrim: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "none" }
});

export default memo(TopControls);
