import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import PinHint from "@/components/Pins/PinHint";
import {
    selectCoverageBanner,
    selectLoopBanner,
    selectRadarBanner
} from "@/state/selectors/bannerSelectors";
import { spacing } from "@/theme";
import { isMesoscaleLayer } from "@/utils/layers";

import Banner from "./Banner";

const Banners = () => {
    const banners = [
        useSelector(selectLoopBanner),
        useSelector(selectCoverageBanner),
        useSelector(selectRadarBanner)
    ].filter(Boolean);
    // A sector fills the space between the controls, and the hint would cover its label.
    const isMesoscale = useSelector((state) => isMesoscaleLayer(state.globe.layer));

    return (
        <View style={styles.banners}>
            {banners.map((banner) => (
                <Banner key={banner.type} {...banner} />
            ))}
            {banners.length === 0 && !isMesoscale && <PinHint />}
        </View>
    );
};

const styles = StyleSheet.create({
    banners: {
        alignItems: "flex-start",
        gap: spacing.small,
        paddingTop: spacing.tiny,
        paddingHorizontal: spacing.gutter,
        pointerEvents: "box-none"
    }
});

export default Banners;
