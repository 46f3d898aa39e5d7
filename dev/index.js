import "@expo/metro-runtime";

import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { createRoot } from "react-dom/client";

import SampleLabel from "./SampleLabel";
import { simulateDevice } from "./simulateDevice";

const options = {
    mode: process.env.EXPO_PUBLIC_PREVIEW_MODE || "samples",
    replayUrl: process.env.EXPO_PUBLIC_REPLAY_URL,
    safeAreaInsets: { top: 24, bottom: 0 },
    rendersApp: true,
    ...window.skyspoolOptions
};

const startApp = async () => {
    simulateDevice(options);
    await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });

    // Skia binds to CanvasKit when it is imported, so these modules load after it.
    const { default: App } = require("@/App");
    const { createStore } = require("@/state");
    const { createPreviewServices } = require("./createPreviewServices");

    const services = await createPreviewServices(options);
    const store = createStore(services);
    window.skyspool = { store, services, react: { createElement, createRoot } };

    const Preview = () => (
        <>
            <App services={services} store={store} />
            {options.mode === "samples" && (
                <SampleLabel statusBarHeight={options.safeAreaInsets.top} />
            )}
        </>
    );
    if (options.rendersApp) registerRootComponent(Preview);
};

startApp();
