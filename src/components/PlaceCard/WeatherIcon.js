import { memo } from "react";
import { View } from "react-native";
import { SvgXml } from "react-native-svg";

import icons from "@/assets/weatherIcons.json";
import { NEUTRAL_ICON } from "@/utils/weatherConditions";

// Decorative: the text beside the icon gives the condition to a screen reader.
const WeatherIcon = ({ icon, size }) => (
    <View aria-hidden>
        <SvgXml xml={icons[icon] ?? icons[NEUTRAL_ICON]} width={size} height={size} />
    </View>
);

export default memo(WeatherIcon);
