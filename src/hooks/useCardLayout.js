import { useWindowDimensions } from "react-native";

// AppText grows no further than this.
const MAX_FONT_SCALE = 2;

/** `isCramped` means that text of the current size does not fit in two columns. */
const useCardLayout = () => {
    const { width, fontScale: systemFontScale } = useWindowDimensions();
    const fontScale = Math.min(Math.max(systemFontScale, 1), MAX_FONT_SCALE);
    return { fontScale, isNarrow: width < 360, isCramped: width / fontScale < 300 };
};

export default useCardLayout;
