import path from "node:path";
import sharp from "sharp";

import { drawColorMark, drawMonochromeMark } from "./drawMark.mjs";
import { renderEarth } from "./renderEarth.mjs";

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, "../../assets");
const ICON_SIZE = 1024;
const EARTH_SIZE = 1200;

// Half of each canvas's width, in globe radii. Android may crop an adaptive icon to the
// central 66 of its 108 dp.
const ICON_RADIUS = 1.72;
const ADAPTIVE_ICON_RADIUS = 2.6;
const SPLASH_RADIUS = 1.55;

const ICON_BACKGROUND = `
    <linearGradient id="space" x2="0" y2="1">
        <stop offset="0" stop-color="#0d1830"/>
        <stop offset="1" stop-color="#020409"/>
    </linearGradient>
    <rect x="-2" y="-2" width="4" height="4" fill="url(#space)"/>`;

// The orbit lies above and left of the globe, so the offset centers the whole mark.
const renderMark = ({ mark, radius, background = "" }) =>
    sharp(
        Buffer.from(
            `<svg xmlns="http://www.w3.org/2000/svg" width="${ICON_SIZE}" height="${ICON_SIZE}"
                viewBox="${-radius} ${-radius} ${2 * radius} ${2 * radius}">
                ${background}<g transform="translate(0.08 0.07)">${mark}</g>
            </svg>`
        )
    ).png({ compressionLevel: 9 });

const images = {
    "icon.png": renderMark({
        mark: drawColorMark(),
        radius: ICON_RADIUS,
        background: ICON_BACKGROUND
    }).removeAlpha(),
    "adaptive-icon.png": renderMark({
        mark: drawColorMark(),
        radius: ADAPTIVE_ICON_RADIUS
    }),
    "monochrome-icon.png": renderMark({
        mark: drawMonochromeMark(),
        radius: ADAPTIVE_ICON_RADIUS
    }),
    "splash.png": renderMark({ mark: drawColorMark(), radius: SPLASH_RADIUS }),
    "onboarding-earth.jpg": (await renderEarth())
        .resize(EARTH_SIZE)
        .jpeg({ quality: 84, mozjpeg: true })
};

for (const [fileName, image] of Object.entries(images)) {
    await image.toFile(path.join(OUTPUT_DIRECTORY, fileName));
}
