import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/Common/AppText";
import IconButton from "@/components/Common/IconButton";
import { spacing } from "@/theme";
import { toLocalMoment } from "@/utils/localTime";

const PlaceHeader = ({ place, timeZone, now, onClose }) => (
    <View style={styles.header}>
        <View style={styles.titles}>
            <AppText role="heading" variant="sheetTitle">
                {place.name}
            </AppText>
            <AppText variant="secondary" color="secondaryText">
                {toLocalMoment(now, timeZone).format("dddd h:mm A")} local time
            </AppText>
        </View>
        {onClose && <IconButton icon={X} label="Close card" onPress={onClose} />}
    </View>
);

const styles = StyleSheet.create({
    header: { flexDirection: "row", alignItems: "flex-start", gap: spacing.medium },
    titles: { flex: 1 }
});

export default PlaceHeader;
