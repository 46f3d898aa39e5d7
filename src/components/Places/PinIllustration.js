import { View } from "react-native";
import Svg, { Circle, Ellipse, G, Path } from "react-native-svg";

import { colors, mapColors } from "@/theme";

/** A globe with a pin on the ripples of a long-press. */
const PinIllustration = () => (
    <View aria-hidden>
        <Svg width={148} height={148} viewBox="0 0 160 160">
            <Circle cx={80} cy={80} r={78} fill={mapColors.ocean} />
            <G fill="none" stroke={colors.selected} strokeWidth={1.5}>
                <Circle cx={80} cy={80} r={78} />
                <Ellipse cx={80} cy={80} rx={56} ry={78} />
                <Ellipse cx={80} cy={80} rx={21} ry={78} />
                <Path d="M16 36Q80 56 144 36M2 78Q80 102 158 78M13 120Q80 142 147 120" />
            </G>
            <G fill={colors.accent}>
                <Ellipse cx={80} cy={98} rx={38} ry={19} opacity={0.12} />
                <Ellipse cx={80} cy={98} rx={22} ry={11} opacity={0.24} />
                <Path d="M80 98C66 84 58 73 58 61a22 22 0 0 1 44 0c0 12-8 23-22 37Z" />
            </G>
            <Circle cx={80} cy={61} r={8} fill={mapColors.ocean} />
        </Svg>
    </View>
);

export default PinIllustration;
