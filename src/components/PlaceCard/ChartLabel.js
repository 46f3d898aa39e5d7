import { StyleSheet } from "react-native";

import AppText from "@/components/Common/AppText";
import useCardLayout from "@/hooks/useCardLayout";
import { typography } from "@/theme";

const BASE_WIDTH = 48;

/** A label whose middle is at `y`, and whose start or center is at `x`. */
const ChartLabel = ({ x, y, isCentered = false, color = "secondaryText", children }) => {
    const { fontScale } = useCardLayout();
    const width = BASE_WIDTH * fontScale;
    const top = y - (typography.caption.lineHeight * fontScale) / 2;

    return (
        <AppText
            variant="caption"
            color={color}
            style={[
                styles.label,
                { top, left: isCentered ? x - width / 2 : x, width },
                isCentered && styles.centered
            ]}
        >
            {children}
        </AppText>
    );
};

const styles = StyleSheet.create({
    label: { position: "absolute" },
    centered: { textAlign: "center" }
});

export default ChartLabel;
