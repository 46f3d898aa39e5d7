import { StyleSheet, View } from "react-native";

import AppText from "@/components/Common/AppText";
import Skeleton from "@/components/Common/Skeleton";
import WeatherIcon from "@/components/PlaceCard/WeatherIcon";
import { radii, spacing } from "@/theme";

const PlaceTemperature = ({ summary: { isLoading, icon, temperature } }) => {
    if (isLoading) {
        return (
            <View testID="temperature-skeleton" style={[styles.row, styles.loading]}>
                <Skeleton width={36} height={36} style={styles.iconSkeleton} />
                <Skeleton width={52} height={32} />
            </View>
        );
    }

    return (
        <View style={styles.row}>
            {icon && <WeatherIcon icon={icon} size={52} />}
            <AppText
                variant="figure"
                color={temperature ? "text" : "secondaryText"}
                style={temperature && styles.temperature}
            >
                {temperature ?? "–"}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: spacing.small },
    loading: { gap: spacing.gutter },
    iconSkeleton: { borderRadius: radii.pill },
    temperature: { minWidth: 52, textAlign: "right" }
});

export default PlaceTemperature;
