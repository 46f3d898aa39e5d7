import { Dimensions } from "react-native";

// react-native-web drops maxFontSizeMultiplier, so it is read from the React tree. As on a
// phone, nested text inherits it from the nearest ancestor that sets it.
const getMaxFontScale = (element) => {
    const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber$"));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
        const props = fiber.memoizedProps;
        if (props?.allowFontScaling === false) return 1;
        if (props?.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
    }
    return Infinity;
};

/** Simulates the system's text size. text-size-adjust needs Chromium's mobile emulation. */
export const simulateFontScale = (fontScale) => {
    const scaleTextElements = () => {
        for (const element of document.querySelectorAll("body [dir=auto], input")) {
            if (element.style.textSizeAdjust) continue;
            const scale = Math.min(fontScale, getMaxFontScale(element));
            element.style.textSizeAdjust = `${scale * 100}%`;
        }
    };
    new MutationObserver(scaleTextElements).observe(document.body, {
        childList: true,
        subtree: true
    });

    const reportFontScale = () => Object.assign(Dimensions.get("window"), { fontScale });
    Dimensions.addEventListener("change", reportFontScale);
    reportFontScale();
};
