import { StyleSheet, View } from "react-native";

import AppText from "@/components/Common/AppText";
import { spacing } from "@/theme";
import { getTemperatureRange } from "@/utils/forecastDays";
import { formatTemperature } from "@/utils/units";

import TemperatureBar from "./TemperatureBar";
import WeatherIcon from "./WeatherIcon";

const ICON_SIZE = 34;

/** A day's two icons, then its low and its high on the `scale` that all days share. */
const ForecastFigures = ({ day, night, scale, tempUnit }) => (
    <View style={styles.figures}>
        <View style={styles.icon}>
            {day && <WeatherIcon icon={day.icon} size={ICON_SIZE} />}
        </View>
        <View style={styles.icon}>
            {night && <WeatherIcon icon={night.icon} size={ICON_SIZE} />}
        </View>
        <AppText color="secondaryText" style={styles.temperature}>
            {formatTemperature(night?.tempC, tempUnit)}
        </AppText>
        <TemperatureBar range={getTemperatureRange([{ day, night }])} scale={scale} />
        <AppText
            variant="label"
            color={day ? "text" : "secondaryText"}
            style={styles.temperature}
        >
            {formatTemperature(day?.tempC, tempUnit)}
        </AppText>
    </View>
);

const styles = StyleSheet.create({
    figures: { flexDirection: "row", alignItems: "center", marginRight: -spacing.tiny },
    icon: { width: ICON_SIZE, height: ICON_SIZE },
    temperature: { minWidth: 38, paddingHorizontal: 3, textAlign: "center" }
});

export default ForecastFigures;
