import { simulateFontScale } from "./simulateFontScale";

const addStyleSheet = (rules) => {
    const element = document.createElement("style");
    element.textContent = rules;
    document.head.append(element);
};

// react-native-web reads the window's width from visualViewport.
const simulateWindowWidth = () => {
    Object.defineProperty(window.visualViewport, "width", {
        get: () => document.body.clientWidth
    });
    window.visualViewport.dispatchEvent(new Event("resize"));
};

// react-native-safe-area-context measures an element that is padded with env() insets.
const simulateSafeAreaInsets = ({ top = 0, bottom = 0 }) =>
    addStyleSheet(`body > div[style*="safe-area-inset"] {
        padding-top: ${top}px !important;
        padding-bottom: ${bottom}px !important;
    }`);

/** Makes the page report a phone's window width, safe area and text size. */
export const simulateDevice = ({ safeAreaInsets, fontScale }) => {
    simulateWindowWidth();
    if (safeAreaInsets) simulateSafeAreaInsets(safeAreaInsets);
    if (fontScale) simulateFontScale(fontScale);
};
