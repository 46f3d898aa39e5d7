import { useWindowDimensions } from "react-native";

import { MAX_FONT_SCALE } from "@/theme";
import { clampValue } from "@/utils/geometry/math";

/** `isCramped` means that text of the current size does not fit in two columns. */
const useCardLayout = () => {
    const { width, fontScale: systemFontScale } = useWindowDimensions();
    const fontScale = clampValue(systemFontScale, 1, MAX_FONT_SCALE);
    return { fontScale, isNarrow: width < 360, isCramped: width / fontScale < 300 };
};

export default useCardLayout;
