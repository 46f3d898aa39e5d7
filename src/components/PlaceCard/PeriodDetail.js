import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import AppText from "@/components/Common/AppText";
import { colors, radii, spacing } from "@/theme";
import { formatPeriodTemperature } from "@/utils/forecastDays";
import { convertForecastText } from "@/utils/forecastText";

import WeatherIcon from "./WeatherIcon";

const PeriodDetail = ({ period }) => {
    const tempUnit = useSelector((state) => state.settings.tempUnit);
    const windUnit = useSelector((state) => state.settings.windUnit);
    const title = [
        period.isDaytime ? "Day" : "Night",
        formatPeriodTemperature(period, tempUnit)
    ];
    const text = period.detailedForecast || period.shortForecast;

    return (
        <View accessible style={styles.detail}>
            <WeatherIcon icon={period.icon} size={40} />
            <View style={styles.texts}>
                <AppText variant="secondaryLabel">
                    {title.filter(Boolean).join(" · ")}
                </AppText>
                <AppText variant="secondary" color="secondaryText">
                    {convertForecastText(text, { tempUnit, windUnit })}
                </AppText>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    detail: {
        flexDirection: "row",
        gap: spacing.small,
        marginBottom: spacing.small,
        padding: spacing.small,
        borderRadius: radii.control,
        backgroundColor: colors.sheet
    },
    texts: { flex: 1, paddingVertical: 2 }
});

export default PeriodDetail;
