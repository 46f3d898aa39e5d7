import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { selectView } from "@/state/reducers/globeReducer";
import { colors, mapColors } from "@/theme";
import { getCamera } from "@/utils/geometry/camera";

/** The globe's outline, shown until the map has loaded its style. */
const GlobePlaceholder = () => {
    const view = useSelector(selectView);
    if (!view) return null;

    const radius = Math.min(getCamera(view).horizonRadius, view.height);
    return (
        <View style={styles.space}>
            <View
                style={[
                    styles.globe,
                    { width: 2 * radius, height: 2 * radius, borderRadius: radius }
                ]}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    space: {
        position: "absolute",
        inset: 0,
        alignItems: "center",
        justifyContent: "center",
        overflow: "hidden",
        backgroundColor: colors.space,
        pointerEvents: "none"
    },
    globe: { flexShrink: 0, backgroundColor: mapColors.ocean }
});

export default GlobePlaceholder;
