import Radar from "lucide-react-native/icons/radar";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import Chip from "@/components/Common/Chip";
import { radarToggled } from "@/state/reducers/loopsReducer";
import { selectIsInRadarCoverage } from "@/state/selectors/bannerSelectors";
import { spacing } from "@/theme";

import Banner from "./Banner";
import RadarLegend from "./RadarLegend";

const RadarControls = () => {
    const dispatch = useDispatch();
    const isEnabled = useSelector((state) => Boolean(state.loops.radarKey));
    const isInCoverage = useSelector(selectIsInRadarCoverage);

    return (
        <View style={styles.row}>
            <Chip
                role="switch"
                label="Radar"
                icon={Radar}
                isSelected={isEnabled}
                onPress={() => dispatch(radarToggled())}
            />
            {isEnabled && isInCoverage && <RadarLegend />}
            {isEnabled && !isInCoverage && (
                <Banner type="radar" message="No radar in this area." />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.small,
        paddingHorizontal: spacing.gutter,
        pointerEvents: "box-none"
    }
});

export default RadarControls;
