import moment from "moment";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import AppText from "@/components/Common/AppText";
import { selectDisplayedFrame, selectLoop } from "@/state/selectors/loopSelectors";
import { colors, spacing } from "@/theme";
import { isLoopUnavailable } from "@/utils/loopStatus";

import LoopBarText from "./LoopBarText";

const FrameClock = () => {
    const scanTime = useSelector((state) => selectDisplayedFrame(state)?.scanTime);
    const isUnavailable = useSelector((state) => isLoopUnavailable(selectLoop(state)));

    if (!scanTime) {
        if (isUnavailable) return null;
        return (
            <ActivityIndicator
                aria-label="Loading"
                color={colors.text}
                style={styles.spinner}
            />
        );
    }

    const localTime = moment(scanTime);
    const utcTime = moment.utc(scanTime).format("HH:mm [UTC]");
    return (
        <View
            accessible
            aria-label={`${localTime.format("dddd h:mm A")}, ${utcTime}`}
            style={styles.clock}
        >
            <View style={styles.time}>
                <AppText variant="clock">{localTime.format("h:mm")}</AppText>
                <LoopBarText variant="heading" color="text">
                    {localTime.format("A")}
                </LoopBarText>
            </View>
            <LoopBarText>{`${localTime.format("ddd")} · ${utcTime}`}</LoopBarText>
        </View>
    );
};

const styles = StyleSheet.create({
    spinner: { width: 40, height: 40 },
    clock: { alignItems: "flex-end", pointerEvents: "none" },
    time: { flexDirection: "row", alignItems: "baseline", gap: spacing.tiny }
});

export default FrameClock;
