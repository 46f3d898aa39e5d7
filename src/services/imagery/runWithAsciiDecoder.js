/**
 * Runs a synchronous `operation` with a TextDecoder that accepts the label "ascii".
 * jsfive decodes HDF5 link names with that label, and the TextDecoder that Expo installs
 * on a phone throws for every label but UTF-8's. ASCII is a subset of UTF-8.
 */
export const runWithAsciiDecoder = (operation) => {
    const RuntimeTextDecoder = globalThis.TextDecoder;
    globalThis.TextDecoder = function TextDecoder(label, options) {
        return new RuntimeTextDecoder(label === "ascii" ? "utf-8" : label, options);
    };
    try {
        return operation();
    } finally {
        globalThis.TextDecoder = RuntimeTextDecoder;
    }
};
