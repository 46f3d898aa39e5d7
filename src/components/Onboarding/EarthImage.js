import { useState } from "react";
import { Image, StyleSheet, View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";

import earthImage from "@/assets/onboarding-earth.jpg";
import { colors, radii, spacing } from "@/theme";

const MIN_SIZE = 120;

const EarthImage = ({ hasLocationMarker = false }) => {
    const [size, setSize] = useState(0);

    const handleLayout = ({ nativeEvent: { layout } }) =>
        setSize(Math.min(layout.width, layout.height));

    return (
        <View aria-hidden style={styles.area} onLayout={handleLayout}>
            <View style={[styles.earth, { width: size, height: size }]}>
                <Image source={earthImage} fadeDuration={0} style={styles.image} />
                {hasLocationMarker && (
                    <Animated.View entering={ZoomIn} style={styles.halo}>
                        <View style={styles.dot} />
                    </Animated.View>
                )}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    area: {
        flexGrow: 1,
        minHeight: MIN_SIZE,
        alignItems: "center",
        justifyContent: "center",
        marginVertical: spacing.small
    },
    earth: { position: "absolute" },
    image: { width: "100%", height: "100%" },
    halo: {
        position: "absolute",
        left: "36%",
        top: "12%",
        width: "12%",
        height: "12%",
        alignItems: "center",
        justifyContent: "center",
        borderWidth: 1.5,
        borderColor: colors.accent,
        borderRadius: radii.pill,
        backgroundColor: colors.backdrop
    },
    dot: {
        width: "46%",
        height: "46%",
        borderWidth: 2,
        borderColor: colors.text,
        borderRadius: radii.pill,
        backgroundColor: colors.accent
    }
});

export default EarthImage;
