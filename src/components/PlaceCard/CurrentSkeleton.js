import { StyleSheet, View } from "react-native";

import Skeleton from "@/components/Common/Skeleton";
import { spacing } from "@/theme";

const CurrentSkeleton = () => (
    <View
        accessible
        role="progressbar"
        aria-label="Loading the forecast"
        style={styles.block}
    >
        <View style={styles.row}>
            <Skeleton width={140} height={60} />
            <View style={styles.details}>
                <Skeleton width={104} height={14} />
                <Skeleton width={88} height={14} />
                <Skeleton width={96} height={14} />
            </View>
        </View>
        <Skeleton width={200} height={12} />
    </View>
);

const styles = StyleSheet.create({
    block: { gap: spacing.small, paddingVertical: 5 },
    row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
    details: { alignItems: "flex-end", gap: spacing.small }
});

export default CurrentSkeleton;
