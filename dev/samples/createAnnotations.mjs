import { createRequire } from "node:module";
import sharp from "sharp";

import { LAYERS, SATELLITES } from "../../src/utils/layers.js";

const FONT_PATH = createRequire(import.meta.url).resolve(
    "@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf"
);

// The annotations fill this part of the area that the app masks.
const MASK_FILL_RATIO = 0.85;

const createCaption = async ({ text, width, height }) => {
    const input = await sharp({
        text: {
            text,
            font: `Roboto ${Math.floor(height * 0.7)}px`,
            fontfile: FONT_PATH,
            rgba: true
        }
    })
        .png()
        .toBuffer();
    return sharp({ create: { width, height, channels: 3, background: "#ffffff" } })
        .composite([{ input }])
        .png()
        .toBuffer();
};

const createLogo = (size) =>
    Buffer.from(
        `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 2 2">
            <circle cx="1" cy="1" r="1" fill="#1b5fae"/>
            <circle cx="1" cy="1" r="0.5" fill="none" stroke="#ffffff" stroke-width="0.2"/>
        </svg>`
    );

/** Returns sharp overlays for a caption strip and a logo where NOAA burns in its own. */
export const createAnnotations = async ({ layer, satellite, width, height }) => {
    const captionHeight = Math.floor(
        height * LAYERS[layer].mask.captionHeight * MASK_FILL_RATIO
    );
    const logoSize = Math.round(width * 0.064);
    const margin = Math.round(width * 0.018);
    const caption = await createCaption({
        text: `Skyspool sample - ${SATELLITES[satellite].name} - Not real weather`,
        width,
        height: captionHeight
    });
    return [
        { input: caption, left: 0, top: height - captionHeight },
        {
            input: createLogo(logoSize),
            left: margin,
            top: height - captionHeight - logoSize
        }
    ];
};
