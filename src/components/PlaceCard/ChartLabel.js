import { StyleSheet } from "react-native";

import AppText from "@/components/Common/AppText";

const WIDTH = 56;
const HEIGHT = 18;

/** A label centered on `x` and `y`, or starting at `x`. It grows only as far as it fits. */
const ChartLabel = ({ x, y, isCentered = false, color = "secondaryText", children }) => (
    <AppText
        variant="caption"
        color={color}
        maxFontSizeMultiplier={1.25}
        style={[
            styles.label,
            { top: y - HEIGHT / 2, left: isCentered ? x - WIDTH / 2 : x },
            isCentered && styles.centered
        ]}
    >
        {children}
    </AppText>
);

const styles = StyleSheet.create({
    label: { position: "absolute", width: WIDTH, lineHeight: HEIGHT },
    centered: { textAlign: "center" }
});

export default ChartLabel;
