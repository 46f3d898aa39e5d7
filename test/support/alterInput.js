import fc from "fast-check";

export const PROPERTY_OPTIONS = { seed: 20261007, numRuns: 300 };

/** Generates copies of `bytes` with up to eight bytes replaced below `maxOffset`. */
export const createAlteredBytes = (bytes, maxOffset = bytes.length) =>
    fc
        .array(fc.tuple(fc.nat(maxOffset - 1), fc.nat(255)), {
            minLength: 1,
            maxLength: 8
        })
        .map((edits) => {
            const copy = new Uint8Array(bytes);
            for (const [offset, value] of edits) copy[offset] = value;
            return copy;
        });

const replaceSpan = (text, { index, length, replacement }) =>
    text.slice(0, index) + replacement + text.slice(index + length);

/** Generates copies of `text` with up to four short spans deleted or replaced. */
export const createAlteredText = (text) => {
    const edit = fc.record({
        index: fc.nat(text.length),
        length: fc.nat(12),
        replacement: fc.string({
            unit: fc.constantFrom(...'0199<>/"&.,:_-x \n'),
            maxLength: 6
        })
    });
    return fc
        .array(edit, { minLength: 1, maxLength: 4 })
        .map((edits) => edits.reduce(replaceSpan, text));
};

/** Returns the result of `parse`, or `fallback` if it throws an Error. */
export const parseOrFallBack = (parse, fallback) => {
    try {
        return parse();
    } catch (error) {
        expect(error.message).toEqual(expect.any(String));
        return fallback;
    }
};
