import Earth from "lucide-react-native/icons/earth";
import MapPin from "lucide-react-native/icons/map-pin";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import AppText from "@/components/Common/AppText";
import Touchable from "@/components/Common/Touchable";
import { TAB_BAR_HEIGHT, colors } from "@/theme";

const ICONS = { index: Earth, places: MapPin, settings: SlidersHorizontal };

// React Native gives "tab" no trait on iOS, so VoiceOver would read it as plain text.
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

// The bar lies over the screens, so that the Globe's picture fills the whole window.
const TabBar = ({ state, descriptors, navigation }) => {
    const insets = useSafeAreaInsets();

    return (
        <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
            {state.routes.map((route, index) => {
                const Icon = ICONS[route.name];
                const isSelected = index === state.index;
                const color = isSelected ? "accent" : "secondaryText";
                return (
                    <Touchable
                        key={route.key}
                        role={TAB_ROLE}
                        aria-selected={isSelected}
                        onPress={() => navigation.navigate(route.name)}
                        style={styles.tab}
                    >
                        <Icon size={22} color={colors[color]} />
                        <AppText
                            variant="caption"
                            color={color}
                            maxFontSizeMultiplier={1.3}
                        >
                            {descriptors[route.key].options.title}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
};

const styles = StyleSheet.create({
    bar: {
        position: "absolute",
        left: 0,
        right: 0,
        bottom: 0,
        flexDirection: "row",
        borderTopWidth: StyleSheet.hairlineWidth,
        borderTopColor: colors.overlayBorder,
        backgroundColor: colors.tabBar
    },
    tab: {
        flex: 1,
        height: TAB_BAR_HEIGHT,
        alignItems: "center",
        justifyContent: "center",
        gap: 3
    }
});

export default TabBar;
