import { use, useImperativeHandle, useLayoutEffect, useState } from "react";

import { MapContext } from "./hooks";
import { assertCameraCenter, assertMaxZoom, assertNativeLimit } from "./nativeLimits";

const moveCamera = (glMap, methodName, { easing, ...stop }) => {
    // maplibre-gl reads a key whose value is undefined as NaN.
    const entries = Object.entries(stop).filter(([, value]) => value !== undefined);
    const { center = [], zoom = 0, bearing = 0 } = stop;
    assertNativeLimit(
        [...center, zoom, bearing].every(Number.isFinite),
        `camera values must be finite but are center ${center}, zoom ${zoom}, bearing ${bearing}`
    );
    if (stop.center) assertCameraCenter(stop.center);
    glMap[methodName]({ ...Object.fromEntries(entries), essential: true });
};

const Camera = ({
    initialViewState,
    minZoom = 0,
    maxZoom,
    testID,
    ref,
    ...otherProps
}) => {
    const { glMap } = use(MapContext);
    const [initialStop] = useState(initialViewState);

    assertMaxZoom(maxZoom);
    if (Object.keys(otherProps).length > 0) {
        throw new Error(`The Camera stand-in lacks the props ${Object.keys(otherProps)}`);
    }

    useLayoutEffect(() => {
        glMap.setMinZoom(minZoom);
        glMap.setMaxZoom(maxZoom);
    }, [glMap, minZoom, maxZoom]);

    useLayoutEffect(() => {
        if (initialStop) moveCamera(glMap, "jumpTo", initialStop);
    }, [glMap, initialStop]);

    useImperativeHandle(ref, () => ({
        jumpTo: (stop) => moveCamera(glMap, "jumpTo", stop),
        easeTo: ({ duration = 500, ...stop }) =>
            moveCamera(glMap, "easeTo", { ...stop, duration }),
        flyTo: ({ duration = 2000, ...stop }) =>
            moveCamera(glMap, "flyTo", { ...stop, duration }),
        zoomTo: (zoom, { duration = 500, ...stop } = {}) =>
            moveCamera(glMap, "easeTo", { ...stop, zoom, duration })
    }));

    return null;
};

export default Camera;
