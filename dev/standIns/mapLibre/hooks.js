import { createContext, useId, useLayoutEffect, useRef, useState } from "react";

import { assertNativeLimit } from "./nativeLimits";

/** `{ glMap, registry, pressTargets }` of the enclosing Map. */
export const MapContext = createContext(null);

/** Throws when `value` differs from its value at mount. */
export const useConstantProp = (name, value) => {
    const json = JSON.stringify(value);
    const [initialJson] = useState(json);
    assertNativeLimit(
        json === initialJson,
        `${name} changed while mounted; keep it constant or mount a new key`
    );
};

export const useConstantId = (id) => {
    const generatedId = useId();
    useConstantProp("id", id);
    return id ?? generatedId;
};

/** Keeps a source or a layer in the style registry while the component is mounted. */
export const useStyleEntry = (mountEntry, id, specification) => {
    const entryRef = useRef(null);
    // The JSON round trip drops undefined props, which maplibre-gl would reject.
    const json = JSON.stringify(specification);

    useLayoutEffect(() => {
        entryRef.current = mountEntry(id);
        return entryRef.current.unmount;
    }, [mountEntry, id]);

    useLayoutEffect(() => {
        entryRef.current.update(JSON.parse(json));
    }, [mountEntry, id, json]);
};
