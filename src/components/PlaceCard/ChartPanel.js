import { StyleSheet, View } from "react-native";

import AppText from "@/components/Common/AppText";
import Card from "@/components/Common/Card";
import { spacing } from "@/theme";

/** A titled chart. A screen reader reads `sentence` instead of its parts. */
const ChartPanel = ({ title, summary, sentence, children }) => (
    <Card accessible role="img" aria-label={sentence} style={styles.panel}>
        <View style={styles.header}>
            <AppText variant="label">{title}</AppText>
            <AppText variant="secondary" color="secondaryText" style={styles.summary}>
                {summary}
            </AppText>
        </View>
        {children}
    </Card>
);

const styles = StyleSheet.create({
    panel: { gap: spacing.tiny, paddingVertical: spacing.medium },
    header: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "baseline",
        justifyContent: "space-between",
        columnGap: spacing.medium
    },
    summary: { flexShrink: 1 }
});

export default ChartPanel;
