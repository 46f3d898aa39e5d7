import { useFonts } from "expo-font";
import { useEffect, useState } from "react";
import { useStore } from "react-redux";

import { connectStorage } from "@/state/persistence";
import { connectivityChanged } from "@/state/reducers/networkReducer";
import { removeExportFiles } from "@/state/thunks/exportThunks";
import { fonts } from "@/theme";

import useServices from "./useServices";

const FONT_FILES = {
    [fonts.regular]: require("@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf"),
    [fonts.medium]: require("@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf")
};

/** Starts the app's services. Returns true once the first screen can be shown. */
const useLaunch = () => {
    const store = useStore();
    const { frameLoader, frameRenderer, networkMonitor, storage } = useServices();
    const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
    const [isRestored, setIsRestored] = useState(false);

    useEffect(() => {
        connectStorage(store, storage).then(() => setIsRestored(true));
    }, [store, storage]);

    useEffect(() => {
        if (!isRestored) return;
        store.dispatch(removeExportFiles());
        frameLoader.warmUp();
        frameRenderer.warmUp();
    }, [store, frameLoader, frameRenderer, isRestored]);

    useEffect(
        () =>
            networkMonitor.subscribe((isOnline) =>
                store.dispatch(connectivityChanged(isOnline))
            ),
        [store, networkMonitor]
    );

    return isRestored && (areFontsLoaded || Boolean(fontError));
};

export default useLaunch;
