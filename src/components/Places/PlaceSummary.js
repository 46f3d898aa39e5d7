import Navigation from "lucide-react-native/icons/navigation";
import { StyleSheet, View, useWindowDimensions } from "react-native";

import AppText from "@/components/Common/AppText";
import { colors, spacing } from "@/theme";

import PlaceTemperature from "./PlaceTemperature";

// Below this width, in units of the default text size, the two columns are stacked.
const MIN_TWO_COLUMN_WIDTH = 270;

const PlaceSummary = ({ place, summary }) => {
    const { width, fontScale } = useWindowDimensions();
    const isStacked = width / fontScale < MIN_TWO_COLUMN_WIDTH;

    return (
        <View style={isStacked ? styles.stack : styles.columns}>
            <View style={!isStacked && styles.textColumn}>
                <View style={styles.title}>
                    <AppText
                        variant="heading"
                        numberOfLines={isStacked ? 4 : 3}
                        style={styles.name}
                    >
                        {place.name}
                    </AppText>
                    {place.source === "device" && (
                        <Navigation
                            size={13 * fontScale}
                            style={styles.icon}
                            color={colors.accent}
                            fill={colors.accent}
                        />
                    )}
                </View>
                <AppText variant="secondary" color="secondaryText">
                    {summary.detail}
                </AppText>
                {summary.lastUpdated && (
                    <AppText variant="secondary" color="caution">
                        {summary.lastUpdated}
                    </AppText>
                )}
            </View>
            <PlaceTemperature summary={summary} />
        </View>
    );
};

const styles = StyleSheet.create({
    columns: { flexDirection: "row", alignItems: "center", gap: spacing.small },
    stack: { gap: spacing.tiny },
    textColumn: { flex: 1 },
    title: { flexDirection: "row", alignItems: "center", gap: 6 },
    name: { flexShrink: 1, textAlign: "left" },
    icon: { flexShrink: 0 }
});

export default PlaceSummary;
