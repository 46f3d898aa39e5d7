import { StyleSheet, Text, View } from "react-native";

import { colors } from "@/theme";

const SampleLabel = ({ statusBarHeight }) => (
    <View style={[styles.statusBar, { height: statusBarHeight }]}>
        <Text allowFontScaling={false} style={styles.text}>
            Sample imagery
        </Text>
    </View>
);

const styles = StyleSheet.create({
    statusBar: {
        position: "absolute",
        top: 0,
        left: 0,
        right: 0,
        alignItems: "center",
        justifyContent: "center",
        pointerEvents: "none"
    },
    text: {
        color: colors.secondaryText,
        fontSize: 11,
        letterSpacing: 0.3,
        textShadow: `0 0 3px ${colors.space}`
    }
});

export default SampleLabel;
