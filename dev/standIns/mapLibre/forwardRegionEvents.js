const PROP_NAMES = {
    movestart: "onRegionWillChange",
    move: "onRegionIsChanging",
    moveend: "onRegionDidChange"
};

export const getViewState = (glMap) => ({
    center: glMap.getCenter().toArray(),
    zoom: glMap.getZoom(),
    bearing: glMap.getBearing(),
    pitch: glMap.getPitch(),
    bounds: glMap.getBounds().toArray().flat()
});

export const forwardRegionEvents = (glMap, emitEvent) => {
    for (const [type, propName] of Object.entries(PROP_NAMES)) {
        glMap.on(type, ({ originalEvent }) => {
            const userInteraction = Boolean(originalEvent);
            const nativeEvent = {
                ...getViewState(glMap),
                animated: !userInteraction && glMap.isMoving(),
                userInteraction
            };
            // Native events never reach JavaScript inside the call that caused them.
            queueMicrotask(() => emitEvent(propName, nativeEvent));
        });
    }
};
