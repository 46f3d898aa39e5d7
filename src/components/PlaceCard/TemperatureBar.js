import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";

import useCardLayout from "@/hooks/useCardLayout";
import { colors, radii } from "@/theme";

const HEIGHT = 5;
const GRADIENT_COLORS = [colors.coolTemperature, colors.sun];

/** Draws `range` within `scale`. Both are { minC, maxC }, or null without temperatures. */
const TemperatureBar = ({ range, scale }) => {
    const width = useCardLayout().isNarrow ? 30 : 68;
    const getX = (tempC) =>
        ((tempC - scale.minC) / (scale.maxC - scale.minC || 1)) * (width - HEIGHT);

    return (
        <View style={[styles.track, { width }]}>
            {range && (
                <View
                    style={[
                        styles.range,
                        {
                            left: getX(range.minC),
                            width: getX(range.maxC) - getX(range.minC) + HEIGHT
                        }
                    ]}
                >
                    {/* The gradient spans the track, so that a color is one temperature. */}
                    <LinearGradient
                        colors={GRADIENT_COLORS}
                        start={{ x: 0, y: 0 }}
                        end={{ x: 1, y: 0 }}
                        style={{ left: -getX(range.minC), width, height: HEIGHT }}
                    />
                </View>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    track: { height: HEIGHT, borderRadius: radii.pill, backgroundColor: colors.selected },
    range: { overflow: "hidden", borderRadius: radii.pill }
});

export default TemperatureBar;
