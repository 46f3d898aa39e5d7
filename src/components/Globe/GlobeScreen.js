import { useIsFocused } from "expo-router";
import HardDrive from "lucide-react-native/icons/hard-drive";
import { useState } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import KeepAwake from "@/components/Common/KeepAwake";
import MessageScreen from "@/components/Common/MessageScreen";
import ExportSheet from "@/components/Export/ExportSheet";
import PinSheets from "@/components/Pins/PinSheets";
import PlaceCardSheet from "@/components/PlaceCard/PlaceCardSheet";
import useBaseMap from "@/hooks/useBaseMap";
import useIsForeground from "@/hooks/useIsForeground";
import useLoopLoading from "@/hooks/useLoopLoading";
import usePlayback from "@/hooks/usePlayback";
import { baseMapRetried, mapResized } from "@/state/reducers/globeReducer";
import { colors } from "@/theme";

import GlobeControls from "./GlobeControls";
import GlobeMap from "./GlobeMap";
import GlobePlaceholder from "./GlobePlaceholder";
import PinRevealingView from "./PinRevealingView";

const GlobeScreen = () => {
    const dispatch = useDispatch();
    const isFocused = useIsFocused();
    const isForeground = useIsForeground();
    const [isExportOpen, setIsExportOpen] = useState(false);
    const baseMap = useBaseMap();
    const hasBaseMapFailed = useSelector((state) => state.globe.hasBaseMapFailed);
    const isNamingPin = useSelector((state) => state.places.provisionalPin !== null);

    const isVisible = isFocused && isForeground;
    useLoopLoading(isVisible);
    const isLoopMoving = usePlayback(isVisible && !isExportOpen);

    const handleLayout = ({ nativeEvent }) => {
        const { width, height } = nativeEvent.layout;
        // A hidden tab can be laid out with no size.
        if (width === 0 || height === 0) return;
        dispatch(mapResized({ width, height, pixelRatio: PixelRatio.get() }));
    };

    if (hasBaseMapFailed) {
        return (
            <MessageScreen
                icon={HardDrive}
                title="Couldn’t set up the map"
                message="Skyspool needs about 15 MB of free storage for its map."
                actionLabel="Try again"
                onAction={() => dispatch(baseMapRetried())}
            />
        );
    }

    return (
        <View style={styles.screen} onLayout={handleLayout}>
            {baseMap ? (
                <PinRevealingView>
                    <GlobeMap baseMap={baseMap} isVisible={isVisible} />
                </PinRevealingView>
            ) : (
                <GlobePlaceholder />
            )}
            {/* Behind the Export sheet, the globe shows only what the video will. */}
            <GlobeControls
                isHidden={isExportOpen || isNamingPin}
                onShare={() => setIsExportOpen(true)}
            />
            <PinSheets />
            <PlaceCardSheet />
            <ExportSheet isOpen={isExportOpen} onClose={() => setIsExportOpen(false)} />
            {isLoopMoving && <KeepAwake />}
        </View>
    );
};

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.space }
});

export default GlobeScreen;
