export const colors = {
    space: "#000000",
    screen: "#0a0d12",
    sheet: "#10141b",
    card: "#1a2029",
    selected: "#323c4b",
    separator: "#2a323e",
    text: "#f2f5f9",
    secondaryText: "#9aa6b5",
    inverseText: "#0a0d12",
    accent: "#6cc4ff",
    textSelection: "rgba(108, 196, 255, 0.4)",
    sun: "#ffd166",
    caution: "#ffb547",
    destructive: "#d93a3a",
    destructiveLabel: "#ffffff",
    coolTemperature: "#7fd6c9",
    compassNorth: "#ff5c5c",

    // Controls and text that lie over imagery
    overlay: "rgba(14, 18, 25, 0.88)",
    overlayBorder: "rgba(255, 255, 255, 0.16)",
    overlayText: "#d5dce5",
    overlayTrack: "rgba(255, 255, 255, 0.22)",
    scrim: "rgba(0, 0, 0, 0.82)",
    scrimMiddle: "rgba(0, 0, 0, 0.68)",
    scrimEnd: "rgba(0, 0, 0, 0)",
    backdrop: "rgba(0, 0, 0, 0.4)",
    tabBar: "rgba(5, 7, 10, 0.72)"
};

export const mapColors = {
    ocean: "#0b1a2b",
    land: "#1d2a36",
    line: "#ffffff",
    label: "#f2f5f9",
    labelHalo: "rgba(0, 0, 0, 0.8)"
};

export const BACKGROUND_FRAME_OPACITY = 0.55;

// The colors of NOAA's reflectivity images, from 10 dBZ to 65 dBZ in steps of 5.
export const radarColors = [
    "#435e9f",
    "#5eadcf",
    "#52d6a2",
    "#0ed614",
    "#0b880f",
    "#095e09",
    "#ffe200",
    "#ffb100",
    "#ff0000",
    "#b10000",
    "#ffffff",
    "#ffa0ff"
];

export const fonts = { regular: "Roboto-Regular", medium: "Roboto-Medium" };

export const typography = {
    temperature: { fontFamily: fonts.regular, fontSize: 64, lineHeight: 72 },
    clock: { fontFamily: fonts.medium, fontSize: 44, lineHeight: 50 },
    title: { fontFamily: fonts.medium, fontSize: 32, lineHeight: 38 },
    figure: { fontFamily: fonts.regular, fontSize: 32, lineHeight: 38 },
    sheetTitle: { fontFamily: fonts.medium, fontSize: 22, lineHeight: 28 },
    heading: { fontFamily: fonts.medium, fontSize: 17, lineHeight: 22 },
    label: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
    body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
    secondaryLabel: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
    secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
    caption: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 }
};

export const spacing = { tiny: 4, small: 8, medium: 12, gutter: 16, large: 24 };

export const radii = { control: 12, card: 16, sheet: 24, pill: 999 };

export const MAX_FONT_SCALE = 2;
export const TOUCH_TARGET_SIZE = 44;
export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.4;
export const TAB_BAR_HEIGHT = 54;
export const LOOP_BAR_HEIGHT = 126;

// Text over the globe grows less than other text, so that the imagery stays in view.
export const MAX_OVERLAY_FONT_SCALE = 1.4;
