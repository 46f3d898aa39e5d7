import { memo, useState } from "react";
import { useSelector } from "react-redux";

import useServices from "@/hooks/useServices";
import { selectVisibleImage } from "@/state/selectors/imageSelectors";
import { BACKGROUND_FRAME_OPACITY } from "@/theme";
import { ANCHOR_LAYER_IDS } from "@/utils/mapStyle";

const getCorners = ({ n, s, e, w }) => [
    [w, n],
    [e, n],
    [e, s],
    [w, s]
];

const selectOpacity = (state, role) => {
    if (role === "radar") return state.settings.radarOpacity / 100;
    return role === "background" ? BACKGROUND_FRAME_OPACITY : 1;
};

// A mounted source never changes: playback switches the visibility of its layer.
const ImageLayer = ({ imageId, role, localPath, bounds }) => {
    const { ImageSource, Layer } = useServices().mapLibre;
    const [coordinates] = useState(() => getCorners(bounds));
    const opacity = useSelector((state) => selectOpacity(state, role));
    const isVisible = useSelector(
        (state) => selectVisibleImage(state, role)?.imageId === imageId
    );
    const id = `${role}-${imageId}`;

    return (
        <ImageSource id={id} url={localPath} coordinates={coordinates}>
            <Layer
                id={id}
                type="raster"
                beforeId={ANCHOR_LAYER_IDS[role]}
                layout={{ visibility: isVisible ? "visible" : "none" }}
                paint={{ "raster-opacity": opacity, "raster-fade-duration": 0 }}
            />
        </ImageSource>
    );
};

export default memo(ImageLayer);
