import { memo, useMemo, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "react-redux";

import PinLayers from "@/components/Pins/PinLayers";
import env from "@/env";
import useCameraControl, { getCameraOptions } from "@/hooks/useCameraControl";
import useCameraEvents from "@/hooks/useCameraEvents";
import useServices from "@/hooks/useServices";
import { requestPinOnGlobe } from "@/state/thunks/cameraThunks";
import { createMapStyle } from "@/utils/mapStyle";

import AccessibleGlobe from "./AccessibleGlobe";
import GlobePlaceholder from "./GlobePlaceholder";
import ImageLayers from "./ImageLayers";
import SectorOutlines from "./SectorOutlines";

const GlobeMap = ({ baseMap, isVisible }) => {
    const { dispatch, getState } = useStore();
    const { Map, Camera } = useServices().mapLibre;
    const cameraRef = useRef(null);
    const [isStyleLoaded, setIsStyleLoaded] = useState(false);
    const [initialCamera] = useState(() => getCameraOptions(getState().globe.viewport));
    const mapStyle = useMemo(() => createMapStyle(baseMap), [baseMap]);
    const cameraEvents = useCameraEvents(isStyleLoaded);

    useCameraControl(cameraRef, isStyleLoaded && isVisible);

    const handleLongPress = ({ nativeEvent: { lngLat } }) =>
        dispatch(requestPinOnGlobe({ lon: lngLat[0], lat: lngLat[1] }));

    return (
        <AccessibleGlobe onTouchStart={cameraEvents.handleTouchStart}>
            <Map
                style={styles.map}
                mapStyle={mapStyle}
                androidView="texture"
                attribution={false}
                compass={false}
                logo={false}
                touchPitch={false}
                onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
                onRegionWillChange={cameraEvents.handleRegionWillChange}
                onRegionIsChanging={cameraEvents.handleRegionIsChanging}
                onRegionDidChange={cameraEvents.handleRegionDidChange}
                onLongPress={handleLongPress}
            >
                <Camera
                    ref={cameraRef}
                    initialViewState={initialCamera}
                    maxZoom={env.MAX_ZOOM}
                />
                {isStyleLoaded && (
                    <>
                        <ImageLayers />
                        <SectorOutlines />
                        <PinLayers />
                    </>
                )}
            </Map>
            {!isStyleLoaded && <GlobePlaceholder />}
        </AccessibleGlobe>
    );
};

const styles = StyleSheet.create({
    map: { flex: 1 }
});

export default memo(GlobeMap);
