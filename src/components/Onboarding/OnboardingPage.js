import { ScrollView, StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import AppText from "@/components/Common/AppText";
import { colors, spacing } from "@/theme";

import EarthImage from "./EarthImage";

/** The Earth takes the height that the text, the `card` and the actions leave. */
const OnboardingPage = ({ title, subtitle, card, hasLocationMarker, children }) => {
    const insets = useSafeAreaInsets();

    return (
        <View style={[styles.page, { paddingTop: insets.top }]}>
            <ScrollView
                alwaysBounceVertical={false}
                contentContainerStyle={[
                    styles.content,
                    { paddingBottom: insets.bottom + spacing.small }
                ]}
            >
                <EarthImage hasLocationMarker={hasLocationMarker} />
                <Animated.View entering={FadeIn} style={styles.text}>
                    <AppText role="heading" variant="title">
                        {title}
                    </AppText>
                    <AppText color="overlayText" style={styles.subtitle}>
                        {subtitle}
                    </AppText>
                    {card}
                </Animated.View>
                <View style={styles.actions}>{children}</View>
            </ScrollView>
        </View>
    );
};

const styles = StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.space },
    content: { flexGrow: 1 },
    text: { paddingHorizontal: spacing.large },
    subtitle: { marginTop: spacing.tiny, marginBottom: spacing.gutter },
    actions: { paddingTop: spacing.large, paddingHorizontal: spacing.large }
});

export default OnboardingPage;
