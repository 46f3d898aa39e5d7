import Camera from "./Camera";
import GeoJSONSource from "./GeoJSONSource";
import ImageSource from "./ImageSource";
import Layer from "./Layer";
import MapView from "./MapView";
import { createInspector } from "./createInspector";
import { createSnapshotManager } from "./createSnapshotManager";
import { registerFileProtocols } from "./registerFileProtocols";

/**
 * The part of @maplibre/maplibre-react-native that the app uses, over maplibre-gl. It
 * throws where the native renderer would fail; nativeLimits.js has the rules.
 */
export const createFakeMapLibre = ({ fileSystem, platform = "android" }) => {
    const inspector = createInspector();
    registerFileProtocols({ fileSystem, onImageDecoded: inspector.recordImageSize });

    const InspectedMap = (props) => <MapView {...props} inspector={inspector} />;

    return {
        Map: InspectedMap,
        Camera,
        ImageSource,
        GeoJSONSource,
        Layer,
        StaticMapImageManager: createSnapshotManager({ fileSystem, platform }),

        // Controls for tests
        getGlMap: inspector.getGlMap,
        getImageSources: inspector.getImageSources,
        getPeakPixelCount: inspector.getPeakPixelCount
    };
};
