import { StyleSheet, Text, View } from "react-native";

const SampleLabel = ({ statusBarHeight }) => (
    <View style={[styles.statusBar, { height: statusBarHeight }]}>
        <Text style={styles.text}>Sample imagery</Text>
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
        color: "rgba(255, 255, 255, 0.72)",
        fontSize: 11,
        letterSpacing: 0.3,
        textShadow: "0 0 3px #000"
    }
});

export default SampleLabel;
