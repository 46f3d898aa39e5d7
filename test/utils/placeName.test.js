import fc from "fast-check";

import { countCharacters, normalizePlaceName } from "@/utils/placeName";

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 500 };
const EMOJI_SEQUENCES = ["👨‍👩‍👧‍👦", "🇺🇸", "👍🏽", "1️⃣", "🏳️‍🌈", "🏴󠁧󠁢󠁳󠁣󠁴󠁿", "🌩️"];

// Node's segmenter is independent of the library under test.
const splitGraphemes = (text) =>
    Array.from(new Intl.Segmenter().segment(text), ({ segment }) => segment);

const textArbitrary = fc.string({
    unit: fc.oneof(
        fc.constantFrom(
            ...EMOJI_SEQUENCES,
            " ",
            "\n",
            "\t",
            "\u200b",
            "é",
            "東",
            "ش",
            "की"
        ),
        fc.string({ unit: "binary-ascii", minLength: 1, maxLength: 1 })
    ),
    maxLength: 80,
    size: "max"
});

const checkProperty = (arbitrary, assertion) =>
    fc.assert(fc.property(arbitrary, assertion), PROPERTY_OPTIONS);

test("surrounding whitespace is removed", () => {
    expect(normalizePlaceName("  Farm \n")).toBe("Farm");
});

test("a pasted line break becomes one space", () => {
    expect(normalizePlaceName("Lake\r\n\thouse")).toBe("Lake house");
});

test.each(["", "   ", "\n\t", "\u200b\u200d", "\u3164", "\u0000"])(
    "the invisible name %j becomes the default",
    (text) => {
        expect(normalizePlaceName(text)).toBe("Pinned place");
    }
);

test.each(["東京", "القاهرة", "मुंबई", "Zürich", "می\u200cخواهم"])(
    "%s is unchanged",
    (name) => {
        expect(normalizePlaceName(name)).toBe(name);
    }
);

test.each(EMOJI_SEQUENCES)("%s counts as one character", (emoji) => {
    expect(countCharacters(emoji)).toBe(1);
});

test("a cut that ends on a space is trimmed", () => {
    expect(normalizePlaceName(`${"a".repeat(39)} b`)).toBe("a".repeat(39));
});

test("any text gives 1 to 40 characters", () => {
    checkProperty(textArbitrary, (text) => {
        const characterCount = splitGraphemes(normalizePlaceName(text)).length;
        expect(characterCount).toBeGreaterThanOrEqual(1);
        expect(characterCount).toBeLessThanOrEqual(40);
    });
});

test("any text gives a trimmed name without control characters", () => {
    checkProperty(textArbitrary, (text) => {
        expect(normalizePlaceName(text)).not.toMatch(/^\s|\s$|\p{Cc}/u);
    });
});

test("normalization is idempotent for any code points", () => {
    const binaryArbitrary = fc.string({ unit: "binary", maxLength: 80, size: "max" });
    checkProperty(fc.oneof(textArbitrary, binaryArbitrary), (text) => {
        const name = normalizePlaceName(text);
        expect(normalizePlaceName(name)).toBe(name);
    });
});

test("truncation never splits an emoji sequence", () => {
    const charactersArbitrary = fc.array(fc.constantFrom(...EMOJI_SEQUENCES, "a"), {
        minLength: 38,
        maxLength: 60
    });
    checkProperty(charactersArbitrary, (characters) => {
        expect(normalizePlaceName(characters.join(""))).toBe(
            characters.slice(0, 40).join("")
        );
    });
});
