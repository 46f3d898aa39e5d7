import { router, useLocalSearchParams } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import AppText from "@/components/Common/AppText";
import MessageScreen from "@/components/Common/MessageScreen";
import Touchable from "@/components/Common/Touchable";
import useRetainedPlace from "@/hooks/useRetainedPlace";
import { TOUCH_TARGET_SIZE, colors, spacing } from "@/theme";

import PlaceCard from "./PlaceCard";
import RenameSheet from "./RenameSheet";

// `dismissTo` also works after a deep link, when there is no screen to go back to.
const showPlaces = () => router.dismissTo("/places");
const showGlobe = () => router.dismissTo("/");

const PlaceScreen = () => {
    const { id } = useLocalSearchParams();
    const place = useRetainedPlace(id);
    const [isRenaming, setIsRenaming] = useState(false);
    const insets = useSafeAreaInsets();

    if (place?.id !== id) {
        return (
            <MessageScreen
                icon={MapPinOff}
                title="Place not found"
                message="It may have been deleted."
                actionLabel="See your places"
                onAction={showPlaces}
            />
        );
    }

    return (
        <View style={[styles.screen, { paddingTop: insets.top }]}>
            <Touchable
                aria-label="Back to Places"
                onPress={showPlaces}
                style={styles.back}
            >
                <ChevronLeft size={24} color={colors.accent} />
                <AppText variant="heading" color="accent">
                    Places
                </AppText>
            </Touchable>
            <ScrollView
                contentContainerStyle={[
                    styles.content,
                    { paddingBottom: insets.bottom + spacing.gutter }
                ]}
            >
                <PlaceCard
                    place={place}
                    onRename={() => setIsRenaming(true)}
                    onShowOnGlobe={showGlobe}
                    onDelete={showPlaces}
                />
            </ScrollView>
            <RenameSheet
                place={place}
                isOpen={isRenaming}
                onClose={() => setIsRenaming(false)}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.screen },
    back: {
        minHeight: TOUCH_TARGET_SIZE,
        alignSelf: "flex-start",
        flexDirection: "row",
        alignItems: "center",
        paddingLeft: spacing.small,
        paddingRight: spacing.gutter
    },
    content: { paddingTop: spacing.tiny, paddingHorizontal: spacing.gutter }
});

export default PlaceScreen;
