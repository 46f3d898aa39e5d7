import { TextInput } from "react-native";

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

// A browser reads touch-action only when a touch starts. On a phone, disabling a list's
// scrolling also applies to the current touch, which drag to reorder depends on.
const simulateScrollDisabling = () => {
    const isScrollDisabled = (element) => {
        if (!element) return false;
        const { overflowY, touchAction } = getComputedStyle(element);
        if (overflowY === "auto" || overflowY === "scroll") return false;
        return touchAction === "none" || isScrollDisabled(element.parentElement);
    };
    const preventDisabledScroll = (event) => {
        if (event.cancelable && isScrollDisabled(event.target)) event.preventDefault();
    };
    document.addEventListener("touchmove", preventDisabledScroll, { passive: false });
};

// @gorhom/bottom-sheet calls this on blur; react-native-web has only its former name.
const simulateFocusedInputQuery = () => {
    TextInput.State.currentlyFocusedInput = () => TextInput.State.currentlyFocusedField();
};

// A browser scrolls even clipped containers to a focused input, which displaces a sheet
// that is still sliding in. A phone does not.
const simulateFocusWithoutScroll = () => {
    HTMLInputElement.prototype.focus = function focus() {
        HTMLElement.prototype.focus.call(this, { preventScroll: true });
    };
};

/** Gives the page a phone's window width, safe area, text size and input behavior. */
export const simulateDevice = ({ safeAreaInsets, fontScale }) => {
    simulateWindowWidth();
    simulateScrollDisabling();
    simulateFocusedInputQuery();
    simulateFocusWithoutScroll();
    if (safeAreaInsets) simulateSafeAreaInsets(safeAreaInsets);
    if (fontScale) simulateFontScale(fontScale);
};
