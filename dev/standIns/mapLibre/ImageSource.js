import { use } from "react";

import { bindLayersToSource } from "./bindLayersToSource";
import { MapContext, useConstantId, useConstantProp, useStyleEntry } from "./hooks";
import { assertFileUrl, assertImageCoordinates } from "./nativeLimits";

const ImageSource = ({ id, url, coordinates, children }) => {
    const { registry } = use(MapContext);
    const sourceId = useConstantId(id);

    assertFileUrl(url);
    assertImageCoordinates(coordinates);
    useConstantProp(`url of source ${sourceId}`, url);
    useConstantProp(`coordinates of source ${sourceId}`, coordinates);
    useStyleEntry(registry.mountSource, sourceId, { type: "image", url, coordinates });

    return bindLayersToSource(children, sourceId);
};

export default ImageSource;
