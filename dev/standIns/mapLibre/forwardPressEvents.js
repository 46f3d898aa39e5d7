const LONG_PRESS_DURATION_MS = 500;
const LONG_PRESS_TOLERANCE = 8;
const DEFAULT_HITBOX = { top: 22, right: 22, bottom: 22, left: 22 };

const getPressPayload = (glMap, { x, y }) => ({
    lngLat: glMap.unproject([x, y]).toArray(),
    point: [x, y]
});

/** Finds the pressable source with the topmost layer among those hit at a point. */
const findPressedSource = ({ glMap, registry, pressTargets }, { x, y }) => {
    const layerOrder = glMap.getLayersOrder();
    const hits = [...pressTargets].map(([sourceId, { onPress, hitbox }]) => {
        const { top = 0, right = 0, bottom = 0, left = 0 } = hitbox ?? DEFAULT_HITBOX;
        const layerIds = registry.getLayers(sourceId).map((layer) => layer.id);
        const box = [
            [x - left, y - top],
            [x + right, y + bottom]
        ];
        const features = glMap
            .queryRenderedFeatures(box, { layers: layerIds })
            .map(({ type, id, geometry, properties }) => ({
                type,
                id,
                geometry,
                properties: { ...properties }
            }));
        const zIndex = Math.max(...layerIds.map((id) => layerOrder.indexOf(id)));
        return { onPress, features, zIndex };
    });
    return hits
        .filter((hit) => hit.features.length > 0)
        .sort((first, second) => second.zIndex - first.zIndex)[0];
};

// A source's press bubbles to the Map unless its handler calls stopPropagation().
const dispatchPress = (context, point, emitEvent) => {
    const payload = getPressPayload(context.glMap, point);
    const hit = findPressedSource(context, point);
    if (!hit) return emitEvent("onPress", payload);

    const nativeEvent = { ...payload, features: hit.features };
    let isPropagationStopped = false;
    hit.onPress({
        nativeEvent,
        stopPropagation: () => {
            isPropagationStopped = true;
        }
    });
    if (!isPropagationStopped) emitEvent("onPress", nativeEvent);
};

/** Turns mouse and touch input into the wrapper's onPress and onLongPress events. */
export const forwardPressEvents = (context, emitEvent) => {
    const { glMap } = context;
    const canvas = glMap.getCanvas();
    let pendingPress = null;
    let wasLongPress = false;

    const cancelLongPress = () => {
        clearTimeout(pendingPress?.timer);
        pendingPress = null;
    };

    const emitLongPress = () => {
        const payload = getPressPayload(glMap, pendingPress);
        cancelLongPress();
        wasLongPress = true;
        emitEvent("onLongPress", payload);
    };

    canvas.addEventListener("pointerdown", (event) => {
        cancelLongPress();
        wasLongPress = false;
        if (!event.isPrimary || event.button !== 0) return;
        pendingPress = {
            x: event.offsetX,
            y: event.offsetY,
            startTime: event.timeStamp,
            timer: setTimeout(emitLongPress, LONG_PRESS_DURATION_MS)
        };
    });
    canvas.addEventListener("pointermove", ({ offsetX, offsetY }) => {
        if (!pendingPress) return;
        const distance = Math.hypot(offsetX - pendingPress.x, offsetY - pendingPress.y);
        if (distance > LONG_PRESS_TOLERANCE) cancelLongPress();
    });
    // A busy page can deliver the release before an overdue timer.
    canvas.addEventListener("pointerup", ({ timeStamp }) => {
        if (!pendingPress) return;
        if (timeStamp - pendingPress.startTime >= LONG_PRESS_DURATION_MS) emitLongPress();
        else cancelLongPress();
    });
    canvas.addEventListener("pointercancel", cancelLongPress);
    canvas.addEventListener("pointerleave", cancelLongPress);
    // Without this, the release would click whatever the long press opened.
    canvas.addEventListener("touchend", (event) => {
        if (wasLongPress && event.cancelable) event.preventDefault();
    });

    glMap.on("click", ({ point }) => {
        if (!wasLongPress) dispatchPress(context, point, emitEvent);
    });
    glMap.on("remove", cancelLongPress);
};
