import Earth from "lucide-react-native/icons/earth";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash-2";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";

import AppText from "@/components/Common/AppText";
import IconButton from "@/components/Common/IconButton";
import Touchable from "@/components/Common/Touchable";
import { cameraRequested } from "@/state/reducers/globeReducer";
import { deletePlace } from "@/state/thunks/placeThunks";
import { TOUCH_TARGET_SIZE, colors, radii, spacing } from "@/theme";

const PLACE_ZOOM = 5;

/** `onShowOnGlobe` and `onDelete` run after the action itself, and dismiss the card. */
const PlaceActions = ({ place, onRename, onShowOnGlobe, onDelete }) => {
    const dispatch = useDispatch();

    const handleShowOnGlobe = () => {
        dispatch(cameraRequested({ lat: place.lat, lon: place.lon, zoom: PLACE_ZOOM }));
        onShowOnGlobe();
    };

    const handleDelete = () => {
        dispatch(deletePlace(place.id));
        onDelete();
    };

    return (
        <View style={styles.actions}>
            <Touchable onPress={handleShowOnGlobe} style={styles.globeButton}>
                <Earth size={20} color={colors.accent} />
                <AppText variant="label" color="accent" style={styles.label}>
                    Show on globe
                </AppText>
            </Touchable>
            <IconButton icon={Pencil} label="Rename" onPress={onRename} />
            <IconButton icon={Trash} label="Delete" onPress={handleDelete} />
        </View>
    );
};

const styles = StyleSheet.create({
    actions: { flexDirection: "row", alignItems: "center", gap: spacing.small },
    globeButton: {
        flex: 1,
        minHeight: TOUCH_TARGET_SIZE,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.small,
        paddingHorizontal: spacing.gutter,
        paddingVertical: spacing.tiny,
        borderRadius: radii.pill,
        backgroundColor: colors.card
    },
    label: { flexShrink: 1 }
});

export default PlaceActions;
