import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import AppText from "@/components/Common/AppText";
import { colors, radarColors, radii } from "@/theme";

const INTENSITY_LABELS = ["Light", "Moderate", "Heavy", "Extreme"];

const RadarLegend = () => (
    <Animated.View
        accessible
        role="img"
        aria-label="Radar colors: blue is light, green is moderate, yellow and red are heavy, pink is extreme"
        entering={FadeIn}
        style={styles.legend}
    >
        <LinearGradient
            colors={radarColors}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={styles.scale}
        />
        <View style={styles.labels}>
            {INTENSITY_LABELS.map((label) => (
                <AppText key={label} variant="caption" maxFontSizeMultiplier={1}>
                    {label}
                </AppText>
            ))}
        </View>
    </Animated.View>
);

const styles = StyleSheet.create({
    legend: {
        flexBasis: 212,
        flexShrink: 1,
        height: 36,
        justifyContent: "center",
        gap: 3,
        paddingHorizontal: 12,
        paddingTop: 2,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: colors.overlayBorder,
        backgroundColor: colors.overlay,
        pointerEvents: "none"
    },
    scale: { height: 5, borderRadius: radii.pill },
    labels: { flexDirection: "row", justifyContent: "space-between" }
});

export default RadarLegend;
