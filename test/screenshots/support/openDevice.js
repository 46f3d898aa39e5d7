import { setTimeout as sleep } from "node:timers/promises";

import { VIEWPORTS, openApp } from "../../acceptance/support/openApp";
import { waitUntil } from "../../acceptance/support/waitUntil";

const NOTCH_INSETS = { top: 47, bottom: 34 };
const START_TIME = "2026-06-05T16:07:00-05:00";
const TRANSITION_DURATION_MS = 900;

export const DEVICES = {
    regular: { viewport: VIEWPORTS.regular, insets: NOTCH_INSETS, keyboardHeight: 302 },
    small: {
        viewport: VIEWPORTS.small,
        insets: { top: 20, bottom: 0 },
        keyboardHeight: 216
    },
    largeText: {
        viewport: VIEWPORTS.regular,
        insets: NOTCH_INSETS,
        keyboardHeight: 302,
        fontScale: 2
    }
};

export const DEVICE_NAMES = Object.keys(DEVICES);

// Runs in the page. A sheet measures itself over several frames before it starts to move.
const waitForLayout = async () => {
    for (let frameIndex = 0; frameIndex < 6; frameIndex++) {
        await new Promise(requestAnimationFrame);
    }
};

// Chromium has no keyboard. A gray block covers its area, and sheets end above it.
const createKeyboardStyle = (height) => `
    [role="dialog"] { bottom: ${height}px !important; }
    body::after {
        content: "";
        position: fixed;
        inset: auto 0 0;
        height: ${height}px;
        background: #333;
    }`;

/**
 * Opens the app on one of DEVICES, with reduced motion and a six-frame loop. `settings`
 * replaces stored settings, and other keys go to openApp.
 */
export const openDevice = async (deviceName, appOptions = {}) => {
    const { viewport, insets, keyboardHeight, fontScale } = DEVICES[deviceName];
    const { settings, storedData, options, ...otherOptions } = appOptions;
    const app = await openApp({
        viewport,
        clock: START_TIME,
        reducedMotion: "reduce",
        storedData: {
            settings: { onboarded: true, loopLength: 6, ...settings },
            ...storedData
        },
        options: { safeAreaInsets: insets, fontScale, ...options },
        ...otherOptions
    });

    const capture = async (stateName) => {
        await app.page.evaluate(waitForLayout);
        await sleep(TRANSITION_DURATION_MS);
        return app.saveScreenshot(`${deviceName}/${stateName}`);
    };

    return {
        ...app,
        capture,
        captureAboveKeyboard: async (stateName) => {
            const content = createKeyboardStyle(keyboardHeight);
            const styleElement = await app.page.addStyleTag({ content });
            await waitUntil(async () => {
                const { y, height } = await app.page
                    .getByRole("button", { name: "Save" })
                    .boundingBox();
                return y + height <= viewport.height - keyboardHeight;
            });
            await capture(stateName);
            await styleElement.evaluate((element) => element.remove());
        },
        tapControl: (role, name) =>
            app.page.getByRole(role, { name, exact: true }).last().click(),
        waitForText: (text) => app.page.getByText(text).first().waitFor()
    };
};
