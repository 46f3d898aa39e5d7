import { useSelector } from "react-redux";

import { selectMountedImages } from "@/state/selectors/imageSelectors";

import ImageLayer from "./ImageLayer";

// React moves a reordered child by removing and adding it, which decodes its image again.
const sortById = (images) =>
    [...images].sort((first, second) => (first.imageId < second.imageId ? -1 : 1));

const ImageLayers = () => {
    const images = useSelector(selectMountedImages);

    return sortById(images).map(({ imageId, role, localPath, bounds }) => (
        <ImageLayer
            key={imageId}
            imageId={imageId}
            role={role}
            localPath={localPath}
            bounds={bounds}
        />
    ));
};

export default ImageLayers;
