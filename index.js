import "@expo/metro-runtime";

import * as mapLibre from "@maplibre/maplibre-react-native";
import storage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { openSettings } from "expo-linking";

import App from "@/App";
import { createFileSystem } from "@/services/device/createFileSystem";
import { createLocationService } from "@/services/device/createLocationService";
import { createMediaLibrary } from "@/services/device/createMediaLibrary";
import { createNetworkMonitor } from "@/services/device/createNetworkMonitor";
import { createSharingService } from "@/services/device/createSharingService";
import { createVideoEncoder } from "@/services/device/createVideoEncoder";
import { createFrameLoader } from "@/services/frames/createFrameLoader";
import { createImageryService } from "@/services/imagery/createImageryService";
import { createFrameRenderer } from "@/services/rendering/createFrameRenderer";
import { createWeatherService } from "@/services/weather/createWeatherService";
import { createStore } from "@/state";

const { name, version } = Constants.expoConfig;
const fileSystem = createFileSystem();
const frameRenderer = createFrameRenderer();

const services = {
    fileSystem,
    frameLoader: createFrameLoader({ fileSystem, frameRenderer }),
    frameRenderer,
    imageryService: createImageryService(),
    locationService: createLocationService(),
    mapLibre,
    mediaLibrary: createMediaLibrary(),
    networkMonitor: createNetworkMonitor(),
    sharingService: createSharingService(),
    storage,
    systemSettings: { open: openSettings },
    videoEncoder: createVideoEncoder(),
    weatherService: createWeatherService({
        userAgent: `${name}/${version} (satellite and radar app for iOS and Android)`
    })
};
const store = createStore(services);

const Root = () => <App services={services} store={store} />;

registerRootComponent(Root);
