import fontnik from "fontnik";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";
import { promisify } from "node:util";

const FONT_PATH = createRequire(import.meta.url).resolve(
    "@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf"
);

const RANGE_SIZE = 256;
const FIRST_PRINTABLE_CODE_POINT = 0x20;

// Latin, Greek, Cyrillic, Vietnamese and punctuation. src/services/baseMap/baseMapAssets.js
// requires the file of each range.
const RANGE_STARTS = [0x0000, 0x0100, 0x0200, 0x0300, 0x0400, 0x1e00, 0x2000];

/** Writes one file for each range and returns their paths. */
export const writeGlyphs = async (outputDirectory) => {
    const font = await readFile(FONT_PATH);
    await mkdir(outputDirectory, { recursive: true });
    return Promise.all(
        RANGE_STARTS.map(async (start) => {
            const end = start + RANGE_SIZE - 1;
            const filePath = path.join(outputDirectory, `${start}-${end}.pbf`);
            await writeFile(
                filePath,
                await promisify(fontnik.range)({ font, start, end })
            );
            return filePath;
        })
    );
};

/** Returns the printable code points that the glyph files contain, in ascending order. */
export const listCodePoints = async () => {
    const [face] = await promisify(fontnik.load)(await readFile(FONT_PATH));
    return face.points
        .filter((codePoint) => codePoint >= FIRST_PRINTABLE_CODE_POINT)
        .filter((codePoint) =>
            RANGE_STARTS.includes(codePoint - (codePoint % RANGE_SIZE))
        )
        .sort((a, b) => a - b);
};

/** Merges ascending code points into inclusive [first, last] intervals. */
export const mergeIntoIntervals = (codePoints) => {
    const intervals = [];
    for (const codePoint of codePoints) {
        const lastInterval = intervals.at(-1);
        if (lastInterval?.[1] === codePoint - 1) {
            lastInterval[1] = codePoint;
        } else {
            intervals.push([codePoint, codePoint]);
        }
    }
    return intervals;
};
