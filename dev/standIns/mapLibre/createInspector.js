/** Lets tests read what is mounted on the most recently created map. */
export const createInspector = () => {
    const imageSizes = new Map();
    let context = null;
    let peakPixelCount = 0;

    const getImageSources = () =>
        (context?.registry.getSources() ?? [])
            .filter((source) => source.specification.type === "image")
            .map(({ id, specification: { url, coordinates } }) => {
                const layers = context.registry.getLayers(id);
                const shownLayer = layers.find(
                    (layer) => layer.specification.layout?.visibility !== "none"
                );
                return {
                    id,
                    url,
                    coordinates,
                    ...(imageSizes.get(url) ?? { width: 0, height: 0 }),
                    isLoaded: Boolean(context.glMap.getSource(id)?.loaded()),
                    isVisible: Boolean(shownLayer),
                    opacity: layers[0]?.specification.paint?.["raster-opacity"] ?? 1
                };
            });

    const getPixelCount = () =>
        getImageSources().reduce((sum, { width, height }) => sum + width * height, 0);

    return {
        attachMap: (mapContext) => {
            context = mapContext;
            mapContext.glMap.once("remove", () => {
                if (context === mapContext) context = null;
            });
        },
        recordImageSize: (url, size) => {
            imageSizes.set(url, size);
            peakPixelCount = Math.max(peakPixelCount, getPixelCount());
        },
        getGlMap: () => context?.glMap ?? null,
        getImageSources,
        getPeakPixelCount: () => peakPixelCount
    };
};
