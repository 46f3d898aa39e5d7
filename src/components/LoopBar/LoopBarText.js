import AppText from "@/components/Common/AppText";
import { MAX_OVERLAY_FONT_SCALE } from "@/theme";

const LoopBarText = (props) => (
    <AppText
        variant="secondary"
        color="overlayText"
        maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
        {...props}
    />
);

export default LoopBarText;
