import { StyleSheet, View } from "react-native";

import Card from "@/components/Common/Card";
import Skeleton from "@/components/Common/Skeleton";
import { spacing } from "@/theme";

const ROW_KEYS = ["first", "second", "third"];

// The heights equal those of the loaded panels, so that the sheet does not move.
const ForecastSkeleton = () => (
    <>
        <Card aria-hidden style={styles.chart}>
            <Skeleton width={48} height={16} />
            <Skeleton width="100%" height={92} />
        </Card>
        <Card aria-hidden hasSeparators>
            {ROW_KEYS.map((key) => (
                <View key={key} style={styles.row}>
                    <View style={styles.labels}>
                        <Skeleton width={72} height={14} />
                        <Skeleton width={112} height={12} />
                    </View>
                    <Skeleton width="40%" height={14} />
                </View>
            ))}
        </Card>
    </>
);

const styles = StyleSheet.create({
    chart: { gap: spacing.medium, paddingVertical: spacing.medium },
    row: {
        height: 66,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "space-between"
    },
    labels: { gap: spacing.small }
});

export default ForecastSkeleton;
