import { assertNativeLimit } from "./nativeLimits";

/**
 * Mirrors the mounted sources and layers into `glMap`.
 *
 * React runs a layer's effect before its source's, and possibly before the style has
 * loaded. Changes are therefore collected and applied together in a microtask, which
 * runs after the commit and before the map draws its next frame.
 */
export const createStyleRegistry = (glMap) => {
    const sources = new Map();
    const layers = new Map();
    const appliedSources = new Set();
    const appliedLayers = new Set();
    const changedEntries = new Set();
    let isActive = false;

    const removeUnmounted = (appliedEntries, mountedEntries, removeById) => {
        for (const entry of appliedEntries) {
            if (mountedEntries.get(entry.id) === entry) continue;
            appliedEntries.delete(entry);
            removeById(entry.id);
        }
    };

    const applySource = (source) => {
        if (!appliedSources.has(source)) {
            appliedSources.add(source);
            glMap.addSource(source.id, source.specification);
        } else if (source.specification.type === "geojson") {
            glMap.getSource(source.id).setData(source.specification.data);
        }
    };

    // As on a phone, a property that a later render omits keeps its last value.
    const updateLayer = ({ id, specification: { paint, layout, filter } }) => {
        for (const [name, value] of Object.entries(paint ?? {})) {
            glMap.setPaintProperty(id, name, value);
        }
        for (const [name, value] of Object.entries(layout ?? {})) {
            glMap.setLayoutProperty(id, name, value);
        }
        if (filter) glMap.setFilter(id, filter);
    };

    const applyLayer = (layer) => {
        if (appliedLayers.has(layer)) return updateLayer(layer);
        const { beforeId, ...specification } = layer.specification;
        assertNativeLimit(
            !beforeId || glMap.getLayer(beforeId),
            `layer ${layer.id} is never added, because beforeId ${beforeId} does not exist`
        );
        appliedLayers.add(layer);
        glMap.addLayer({ ...specification, id: layer.id }, beforeId);
    };

    const applyChanges = () => {
        if (!isActive) return;
        removeUnmounted(appliedLayers, layers, (id) => glMap.removeLayer(id));
        removeUnmounted(appliedSources, sources, (id) => glMap.removeSource(id));
        const takeChange = (entry) => changedEntries.delete(entry);
        [...sources.values()].filter(takeChange).forEach(applySource);
        [...layers.values()].filter(takeChange).forEach(applyLayer);
    };

    const mountEntry = (entries, id) => {
        assertNativeLimit(!entries.has(id), `id ${id} is mounted twice`);
        const entry = { id, specification: null };
        entries.set(id, entry);
        return {
            update: (specification) => {
                entry.specification = specification;
                changedEntries.add(entry);
                queueMicrotask(applyChanges);
            },
            unmount: () => {
                entries.delete(id);
                changedEntries.delete(entry);
                queueMicrotask(applyChanges);
            }
        };
    };

    glMap.once("style.load", () => {
        isActive = true;
        // maplibre-gl would swallow an error thrown inside this event.
        queueMicrotask(applyChanges);
    });
    glMap.once("remove", () => {
        isActive = false;
    });

    return {
        mountSource: (id) => mountEntry(sources, id),
        mountLayer: (id) => mountEntry(layers, id),
        getSources: () => [...sources.values()],
        getLayers: (sourceId) =>
            [...layers.values()].filter(
                (layer) => layer.specification.source === sourceId
            )
    };
};
