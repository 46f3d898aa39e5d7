import {
    useEffectEvent,
    useImperativeHandle,
    useLayoutEffect,
    useRef,
    useState
} from "react";
import { StyleSheet, View } from "react-native";

import { createGlMap } from "./createGlMap";
import { createStyleRegistry } from "./createStyleRegistry";
import { forwardPressEvents } from "./forwardPressEvents";
import { forwardRegionEvents, getViewState } from "./forwardRegionEvents";
import { MapContext, useConstantProp } from "./hooks";
import { assertMapProps } from "./nativeLimits";

const setIsEnabled = (handler, isEnabled) =>
    isEnabled ? handler.enable() : handler.disable();

const useGestureFlags = (glMap, props) => {
    const { dragPan = true, touchZoom = true, doubleTapZoom = true } = props;
    const { touchRotate = true, touchPitch = true } = props;

    useLayoutEffect(() => {
        if (!glMap) return;
        setIsEnabled(glMap.dragPan, dragPan);
        setIsEnabled(glMap.scrollZoom, touchZoom);
        setIsEnabled(glMap.touchZoomRotate, touchZoom);
        setIsEnabled(glMap.doubleClickZoom, doubleTapZoom);
        setIsEnabled(glMap.dragRotate, touchRotate);
        setIsEnabled(glMap.touchPitch, touchPitch);
        if (touchRotate) glMap.touchZoomRotate.enableRotation();
        else glMap.touchZoomRotate.disableRotation();
    }, [glMap, dragPan, touchZoom, doubleTapZoom, touchRotate, touchPitch]);
};

const MapView = ({ inspector, mapStyle, style, children, ref, ...props }) => {
    const containerRef = useRef(null);
    const [hasLayout, setHasLayout] = useState(false);
    const [context, setContext] = useState(null);
    const styleJson = typeof mapStyle === "string" ? mapStyle : JSON.stringify(mapStyle);
    const glMap = context?.glMap;

    assertMapProps(props);
    useConstantProp("mapStyle", styleJson);
    useGestureFlags(glMap, props);

    const emitEvent = useEffectEvent((propName, nativeEvent) =>
        props[propName]?.({ nativeEvent })
    );

    // As in the wrapper, the map and its children mount after the first layout.
    useLayoutEffect(() => {
        if (!hasLayout) return;
        const newMap = createGlMap({
            container: containerRef.current,
            style: JSON.parse(styleJson)
        });
        const newContext = {
            glMap: newMap,
            registry: createStyleRegistry(newMap),
            pressTargets: new Map()
        };
        // An error that crossed from the worker has a message but no usable stack.
        newMap.on("error", ({ error }) => reportError(new Error(error.message)));
        newMap.once("style.load", () =>
            queueMicrotask(() => emitEvent("onDidFinishLoadingStyle", null))
        );
        forwardRegionEvents(newMap, emitEvent);
        forwardPressEvents(newContext, emitEvent);
        inspector.attachMap(newContext);
        setContext(newContext);
        return () => newMap.remove();
    }, [hasLayout, styleJson, inspector]);

    useImperativeHandle(ref, () => ({
        getViewState: async () => getViewState(glMap),
        project: async (lngLat) => {
            const { x, y } = glMap.project(lngLat);
            return [x, y];
        },
        unproject: async (point) => glMap.unproject(point).toArray()
    }));

    return (
        <View style={style ?? styles.fill} onLayout={() => setHasLayout(true)}>
            <View
                style={styles.fill}
                testID={props.testID}
                accessibilityLabel={props.accessibilityLabel}
            >
                <div ref={containerRef} style={{ position: "absolute", inset: 0 }} />
            </View>
            {context && <MapContext value={context}>{children}</MapContext>}
        </View>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1 }
});

export default MapView;
