import { use } from "react";

import { MapContext, useConstantId, useConstantProp, useStyleEntry } from "./hooks";

const Layer = ({ id, testID, ...specification }) => {
    const { registry } = use(MapContext);
    const layerId = useConstantId(id);

    useConstantProp(`beforeId of layer ${layerId}`, specification.beforeId);
    useConstantProp(`source of layer ${layerId}`, specification.source);
    useConstantProp(`type of layer ${layerId}`, specification.type);
    useStyleEntry(registry.mountLayer, layerId, specification);

    return null;
};

export default Layer;
