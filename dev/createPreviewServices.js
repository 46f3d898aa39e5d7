import storage from "@react-native-async-storage/async-storage";

import { createFrameLoader } from "@/services/frames/createFrameLoader";
import { createImageryService } from "@/services/imagery/createImageryService";
import { createWeatherService } from "@/services/weather/createWeatherService";

import { createFakeWeatherService } from "../test/support/createFakeWeatherService";
import { fetchSample } from "./samples/fetchSample";
import { createFakeFileSystem } from "./standIns/createFakeFileSystem";
import { createFakeImageryService } from "./standIns/createFakeImageryService";
import { createFakeLocationService } from "./standIns/createFakeLocationService";
import { createFakeMediaLibrary } from "./standIns/createFakeMediaLibrary";
import { createFakeNetworkMonitor } from "./standIns/createFakeNetworkMonitor";
import { createFakeSharingService } from "./standIns/createFakeSharingService";
import { createFakeSystemSettings } from "./standIns/createFakeSystemSettings";
import { createFakeVideoEncoder } from "./standIns/createFakeVideoEncoder";
import { createPreviewRenderer } from "./standIns/createPreviewRenderer";
import { createFakeMapLibre } from "./standIns/mapLibre/createFakeMapLibre";

const createProviderServices = (options) => {
    if (options.mode === "samples") {
        return {
            imageryService: createFakeImageryService(options.imageryService),
            weatherService: createFakeWeatherService(options.weatherService)
        };
    }

    if (options.mode === "replay" && !options.replayUrl) {
        throw new Error('replayUrl is required when mode is "replay"');
    }
    // An undefined URL selects the provider's own host.
    const url = options.mode === "replay" ? options.replayUrl : undefined;
    return {
        imageryService: createImageryService({
            imageryBaseUrl: url,
            eastArchiveUrl: url,
            westArchiveUrl: url,
            radarBaseUrl: url
        }),
        // A browser forbids setting the User-Agent header.
        weatherService: createWeatherService({ baseUrl: url, userAgent: null })
    };
};

/** Each stand-in receives the entry of `options` that has its service's name. */
export const createPreviewServices = (options) => {
    const fileSystem = createFakeFileSystem({
        fetchResponse: fetchSample,
        ...options.fileSystem
    });
    const frameRenderer = createPreviewRenderer();

    return {
        ...createProviderServices(options),
        fileSystem,
        frameLoader: createFrameLoader({ fileSystem, frameRenderer }),
        frameRenderer,
        locationService: createFakeLocationService(options.locationService),
        mapLibre: createFakeMapLibre({ fileSystem, ...options.mapLibre }),
        mediaLibrary: createFakeMediaLibrary({ fileSystem, ...options.mediaLibrary }),
        networkMonitor: createFakeNetworkMonitor(options.networkMonitor),
        sharingService: createFakeSharingService({
            fileSystem,
            ...options.sharingService
        }),
        storage,
        systemSettings: createFakeSystemSettings(),
        videoEncoder: createFakeVideoEncoder({ fileSystem, ...options.videoEncoder })
    };
};
