// Writes the Meteocons in use to assets/weatherIcons.json, reduced to plain shapes.
import { readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";

import { colors } from "../../src/theme.js";
import { ICON_NAMES } from "../../src/utils/weatherConditions.js";

const OUTPUT_URL = new URL("../../assets/weatherIcons.json", import.meta.url);
const GRADIENT_PATTERN =
    /<linearGradient id="([^"]+)"[^>]*>\s*<stop [^>]*?stop-color="([^"]+)"/g;

// The original raindrops are too dark for the app's background.
const RAINDROP_COLOR = "#0A5AD4";

// The original snowflakes vanish at the size of a forecast row.
const SNOWFLAKE_PATTERN = /(id="Snowflake \d"[^>]*? fill=("[^"]+"))/g;

const { resolve } = createRequire(import.meta.url);

const replaceGradients = (svg) =>
    [...svg.matchAll(GRADIENT_PATTERN)].reduce(
        (result, [, id, firstColor]) => result.replaceAll(`url(#${id})`, firstColor),
        svg
    );

// Every clip path of these icons is the whole canvas.
const simplifySvg = (svg) =>
    replaceGradients(svg)
        .replace(SNOWFLAKE_PATTERN, '$1 stroke=$2 stroke-width="1.5"')
        .replace(/<defs>.*<\/defs>/s, "")
        .replace(/ (id|clip-path|xmlns)="[^"]*"/g, "")
        .replace(/\d+\.\d{3,}/g, (number) => String(Number(Number(number).toFixed(2))))
        .replaceAll(RAINDROP_COLOR, colors.accent)
        .replaceAll("\n", "")
        .replaceAll('"', "'");

const icons = {};
for (const name of ICON_NAMES) {
    const path = resolve(`@meteocons/svg-static/fill/${name}.svg`);
    icons[name] = simplifySvg(await readFile(path, "utf8"));
}
await writeFile(OUTPUT_URL, `${JSON.stringify(icons, null, 4)}\n`);
