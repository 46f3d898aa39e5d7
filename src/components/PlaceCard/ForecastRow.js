import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Droplet from "lucide-react-native/icons/droplet";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import AppText from "@/components/Common/AppText";
import Touchable from "@/components/Common/Touchable";
import useCardLayout from "@/hooks/useCardLayout";
import { colors, spacing } from "@/theme";
import { describeForecastDay, summarizeForecastDay } from "@/utils/forecastDays";

import ForecastFigures from "./ForecastFigures";
import PeriodDetail from "./PeriodDetail";

const ForecastRow = ({ forecastDay, scale }) => {
    const { label, day, night } = forecastDay;
    const tempUnit = useSelector((state) => state.settings.tempUnit);
    const [isExpanded, setIsExpanded] = useState(false);
    const { isCramped } = useCardLayout();
    const periods = [day, night].filter(Boolean);
    const { summary, pop } = summarizeForecastDay(forecastDay);
    const Chevron = isExpanded ? ChevronUp : ChevronDown;

    return (
        <View>
            <Touchable
                aria-label={describeForecastDay(forecastDay, tempUnit)}
                aria-expanded={isExpanded}
                onPress={() => setIsExpanded(!isExpanded)}
                style={styles.row}
            >
                <View style={styles.firstLine}>
                    <AppText variant="label">{label}</AppText>
                    <ForecastFigures
                        day={day}
                        night={night}
                        scale={scale}
                        tempUnit={tempUnit}
                    />
                </View>
                <View style={[styles.secondLine, isCramped && styles.wrappingLine]}>
                    <AppText
                        variant="secondary"
                        color="secondaryText"
                        style={
                            isCramped && pop !== null
                                ? styles.fullWidthSummary
                                : styles.summary
                        }
                    >
                        {summary}
                    </AppText>
                    {pop !== null && (
                        <View style={styles.chance}>
                            <Droplet size={13} color={colors.accent} />
                            <AppText variant="secondaryLabel" color="accent">
                                {Math.round(pop)}%
                            </AppText>
                        </View>
                    )}
                    <Chevron size={16} color={colors.secondaryText} />
                </View>
            </Touchable>
            {isExpanded &&
                periods.map((period) => (
                    <PeriodDetail key={period.startTime} period={period} />
                ))}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { paddingTop: spacing.tiny, paddingBottom: spacing.small + 2 },
    firstLine: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between"
    },
    secondLine: { flexDirection: "row", alignItems: "center", gap: spacing.small },
    wrappingLine: { flexWrap: "wrap", justifyContent: "space-between", rowGap: 0 },
    summary: { flex: 1 },
    fullWidthSummary: { width: "100%" },
    chance: { flexDirection: "row", alignItems: "center", gap: 2 }
});

export default ForecastRow;
