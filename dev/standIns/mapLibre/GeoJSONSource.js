import { use, useLayoutEffect } from "react";

import { bindLayersToSource } from "./bindLayersToSource";
import { MapContext, useConstantId, useStyleEntry } from "./hooks";

const GeoJSONSource = ({ id, data, onPress, hitbox, testID, children, ...options }) => {
    const { registry, pressTargets } = use(MapContext);
    const sourceId = useConstantId(id);

    useStyleEntry(registry.mountSource, sourceId, {
        ...options,
        type: "geojson",
        data: typeof data === "string" ? JSON.parse(data) : data
    });

    useLayoutEffect(() => {
        if (!onPress) return;
        pressTargets.set(sourceId, { onPress, hitbox });
        return () => pressTargets.delete(sourceId);
    }, [pressTargets, sourceId, onPress, hitbox]);

    return bindLayersToSource(children, sourceId);
};

export default GeoJSONSource;
