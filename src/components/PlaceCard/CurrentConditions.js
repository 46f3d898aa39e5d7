import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import AppText from "@/components/Common/AppText";
import env from "@/env";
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
    const details = [
        getWindText(current, windUnit),
        current.humidity !== null && `Humidity ${Math.round(current.humidity)}%`
    ].filter(Boolean);

    return (
        <View accessible testID="current-conditions">
            <View style={styles.row}>
                <View style={styles.reading}>
                    <AppText variant="temperature">
                        {formatTemperature(current.tempC, tempUnit)}
                    </AppText>
                    <WeatherIcon icon={current.icon} size={72} />
                </View>
                <View style={styles.details}>
                    {Boolean(current.text) && (
                        <AppText variant="label" style={styles.detail}>
                            {current.text}
                        </AppText>
                    )}
                    {details.map((detail) => (
                        <AppText key={detail} color="secondaryText" style={styles.detail}>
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
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
        columnGap: spacing.small
    },
    reading: { flexDirection: "row", gap: spacing.tiny, alignItems: "center" },
    details: { flexShrink: 1 },
    detail: { textAlign: "right" }
});

export default CurrentConditions;
