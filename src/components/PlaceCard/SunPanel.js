import { StyleSheet, View } from "react-native";

import useSunTimes from "@/hooks/useSunTimes";
import { spacing } from "@/theme";
import { getSunOutlook, getSunPath } from "@/utils/sunOutlook";

import ChartArea from "./ChartArea";
import ChartPanel from "./ChartPanel";
import SunArc from "./SunArc";
import SunEvent from "./SunEvent";

const CHART_HEIGHT = 92;

const SunPanel = ({ place, timeZone, now }) => {
    const sun = useSunTimes({ place, timeZone, now });
    const solarDay = { lat: place.lat, lon: place.lon, timeZone, now, sun };
    const { summary, events, sentence } = getSunOutlook(solarDay);

    return (
        <ChartPanel title="Sun" summary={summary} sentence={sentence}>
            <ChartArea height={CHART_HEIGHT} testID="sun-chart">
                {(width) => (
                    <SunArc
                        {...getSunPath(solarDay)}
                        width={width}
                        height={CHART_HEIGHT}
                    />
                )}
            </ChartArea>
            <View style={styles.events}>
                {[events.slice(0, 2), events.slice(2)].map((pair) => (
                    <View key={pair[0].label} style={styles.pair}>
                        {pair.map((event) => (
                            <SunEvent key={event.label} {...event} />
                        ))}
                    </View>
                ))}
            </View>
        </ChartPanel>
    );
};

const styles = StyleSheet.create({
    // With large text, the evening pair wraps below the morning pair.
    events: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.small },
    pair: { flexGrow: 1, flexDirection: "row", justifyContent: "space-around" }
});

export default SunPanel;
