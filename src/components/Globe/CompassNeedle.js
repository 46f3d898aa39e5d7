import Svg, { Path } from "react-native-svg";

import { colors } from "@/theme";

const SIZE = 26;

const CompassNeedle = () => (
    <Svg width={SIZE} height={SIZE} viewBox="0 0 24 24">
        <Path d="M12 0 17 12H7Z" fill={colors.compassNorth} />
        <Path d="M12 24 17 12H7Z" fill={colors.text} />
    </Svg>
);

export default CompassNeedle;
