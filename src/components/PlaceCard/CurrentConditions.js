import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import AppText from "@/components/Common/AppText";
import env from "@/env";
import useCardLayout from "@/hooks/useCardLayout";
import { spacing } from "@/theme";
import { formatReadingAge } from "@/utils/localTime";
import { formatTemperature, formatWind } from "@/utils/units";

import WeatherIcon from "./WeatherIcon";

const getSourceText = ({ isForecast, stationName, time }, now) => {
    const ageMs = now - Date.parse(time);
    if (!isForecast) return `${stationName} · ${formatReadingAge(ageMs)}`;
    return ageMs < env.OBSERVATION_MAX_AGE_MS
        ? "Forecast for this hour · no recent station reading"
        : `Forecast for ${formatReadingAge(ageMs)}`;
};

const getWindText = ({ windKph, windDirection }, windUnit) => {
    const wind = formatWind(windKph, windUnit, windDirection);
    return wind === null || wind === "Calm" ? wind : `Wind ${wind}`;
};

const CurrentConditions = ({ current, now }) => {
    const tempUnit = useSelector((state) => state.settings.tempUnit);
    const windUnit = useSelector((state) => state.settings.windUnit);
    const { isNarrow, isCramped } = useCardLayout();
    const detailStyle = !isCramped && styles.detail;
    const details = [
        getWindText(current, windUnit),
        current.humidity !== null && `Humidity ${Math.round(current.humidity)}%`
    ].filter(Boolean);

    return (
        <View accessible testID="current-conditions">
            <View style={!isCramped && styles.row}>
                <View style={styles.reading}>
                    <AppText variant="temperature">
                        {formatTemperature(current.tempC, tempUnit)}
                    </AppText>
                    <WeatherIcon icon={current.icon} size={isNarrow ? 56 : 72} />
                </View>
                <View style={!isCramped && styles.details}>
                    {Boolean(current.text) && (
                        <AppText variant="label" style={detailStyle}>
                            {current.text}
                        </AppText>
                    )}
                    {details.map((detail) => (
                        <AppText key={detail} color="secondaryText" style={detailStyle}>
                            {detail}
                        </AppText>
                    ))}
                </View>
            </View>
            <AppText variant="secondary" color="secondaryText">
                {getSourceText(current, now)}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        columnGap: spacing.small
    },
    reading: { flexDirection: "row", gap: spacing.tiny, alignItems: "center" },
    details: { flex: 1 },
    detail: { textAlign: "right" }
});

export default CurrentConditions;
