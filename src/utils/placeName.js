import { collectGraphemes } from "unicode-segmenter/grapheme";

import env from "../../env.js";

export const DEFAULT_PLACE_NAME = "Pinned place";

const WHITESPACE_AND_CONTROL_RUNS = /[\s\u0000-\u001f\u007f-\u009f]+/g;
// Spaces, joiners, direction marks, variation selectors and fillers draw nothing.
const INVISIBLE_TEXT =
    /^[\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\ufe00-\ufe0f]*$/;

/** Counts characters as a reader does: an emoji sequence or an accented letter is one. */
export const countCharacters = (text) => collectGraphemes(text).length;

/** Cuts `text` to MAX_PLACE_NAME_LENGTH grapheme clusters. */
const truncatePlaceName = (text) =>
    collectGraphemes(text).slice(0, env.MAX_PLACE_NAME_LENGTH).join("");

/** Returns a trimmed, single-line, visible name within the length limit. */
export const normalizePlaceName = (text) => {
    const singleLine = text.replace(WHITESPACE_AND_CONTROL_RUNS, " ").trim();
    const name = truncatePlaceName(singleLine).trim();
    return INVISIBLE_TEXT.test(name) ? DEFAULT_PLACE_NAME : name;
};
