import path from "node:path";

import { openContext } from "./browser";
import { createTouchscreen } from "./createTouchscreen";
import { decodePixels } from "./pixels";
import { waitUntil } from "./waitUntil";

const SCREENSHOT_DIRECTORY = path.resolve(__dirname, "../../../screenshots");
const ACTION_TIMEOUT_MS = 60000;

export const VIEWPORTS = {
    small: { width: 320, height: 568 },
    regular: { width: 390, height: 844 },
    large: { width: 430, height: 932 }
};

/** A string is stored as it is, and any other value as a version 1 record. */
const createStorageItems = (storedData) =>
    Object.entries(storedData)
        .filter(([, data]) => data !== null && data !== undefined)
        .map(([key, data]) => [
            `skyspool.${key}`,
            typeof data === "string" ? data : JSON.stringify({ version: 1, data })
        ]);

// Runs in the page. Only a new profile is seeded, so a relaunch keeps the app's changes.
const seedStorage = (items) => {
    if (location.protocol !== "http:" || localStorage.getItem("isSeeded")) return;
    localStorage.setItem("isSeeded", "true");
    items.forEach(([key, value]) => localStorage.setItem(key, value));
};

// Runs in the page. react-native-web derives AppState from the document's visibility.
const setPageVisibility = (visibilityState) => {
    Object.defineProperty(document, "visibilityState", {
        value: visibilityState,
        configurable: true
    });
    document.dispatchEvent(new Event("visibilitychange"));
};

const createPageHelpers = (page, deviceScaleFactor) => {
    const getState = () => page.evaluate(() => window.skyspool.store.getState());

    return {
        getState,
        waitForState: (predicate, options) =>
            waitUntil(
                async () => {
                    const state = await getState();
                    return predicate(state) && state;
                },
                { description: String(predicate), ...options }
            ),
        dispatch: (action) =>
            page.evaluate((value) => void window.skyspool.store.dispatch(value), action),
        callService: (serviceName, methodName, ...parameters) =>
            page.evaluate(
                (call) =>
                    window.skyspool.services[call.serviceName][call.methodName](
                        ...call.parameters
                    ),
                { serviceName, methodName, parameters }
            ),
        setIsForeground: (isForeground) =>
            page.evaluate(setPageVisibility, isForeground ? "visible" : "hidden"),

        waitForMap: () =>
            waitUntil(
                () =>
                    page.evaluate(() => {
                        const glMap = window.skyspool.services.mapLibre.getGlMap();
                        return glMap?.isStyleLoaded() && !glMap.isMoving();
                    }),
                { description: "the map to load and stop moving" }
            ),
        projectLocation: ({ lat, lon }) =>
            page.evaluate(
                (lngLat) => {
                    const glMap = window.skyspool.services.mapLibre.getGlMap();
                    const { x, y } = glMap.project(lngLat);
                    return [x, y];
                },
                [lon, lat]
            ),

        readPixels: async () => decodePixels(await page.screenshot(), deviceScaleFactor),
        saveScreenshot: (name) =>
            page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, `${name}.png`) })
    };
};

/** Opens the preview in a new profile, as a phone. docs/testing.md lists the options. */
export const openApp = async ({
    route = "/",
    viewport = VIEWPORTS.regular,
    deviceScaleFactor = 1,
    options = {},
    storedData = {},
    clock,
    ...contextOptions
} = {}) => {
    const { context, errors } = await openContext({
        viewport,
        deviceScaleFactor,
        isMobile: true,
        hasTouch: true,
        locale: "en-US",
        timezoneId: "America/Chicago",
        ...contextOptions
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    if (clock) await context.clock.install({ time: new Date(clock) });
    await context.addInitScript(
        seedStorage,
        createStorageItems({ settings: { onboarded: true }, ...storedData })
    );
    const page = await context.newPage();

    const launch = async (launchRoute, launchOptions) => {
        // Init scripts run in the order they were added, so the latest options win.
        await page.addInitScript((value) => {
            window.skyspoolOptions = value;
        }, launchOptions);
        await page.goto(launchRoute);
        await waitUntil(
            () => errors.length > 0 || page.evaluate(() => Boolean(window.skyspool)),
            { description: "the app to start" }
        );
        if (errors.length > 0) throw new Error(`The app failed to start: ${errors[0]}`);
    };
    await launch(route, options);

    return {
        page,
        errors,
        touch: await createTouchscreen(page),
        relaunch: (changes = {}) =>
            launch(changes.route ?? "/", { ...options, ...changes.options }),
        ...createPageHelpers(page, deviceScaleFactor)
    };
};
