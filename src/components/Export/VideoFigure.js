import { View } from "react-native";

import AppText from "@/components/Common/AppText";

const VideoFigure = ({ value, label, maxFontScale, ...props }) => (
    <View accessible {...props}>
        <AppText variant="sheetTitle" maxFontSizeMultiplier={maxFontScale}>
            {value}
        </AppText>
        <AppText variant="secondary" color="secondaryText">
            {label}
        </AppText>
    </View>
);

export default VideoFigure;
