import path from "node:path";
import { parseArgs } from "node:util";

const OPTIONS = {
    recent: { type: "boolean" },
    "derived-widths": { type: "string" },
    "mesoscale-center": { type: "string" },
    "weather-directory": { type: "string" }
};

const parseNumbers = (text) => {
    const numbers = text.split(",").map(Number);
    if (numbers.some(Number.isNaN)) throw new Error(`Expected numbers, received ${text}`);
    return numbers;
};

const parseCenter = (text) => {
    const [x, y] = parseNumbers(text);
    if (y === undefined) throw new Error(`Expected x,y in radians, received ${text}`);
    return { x, y };
};

/** Converts the arguments of `npm run dev:replay` to options of `startReplayServer`. */
export const parseReplayArguments = (args) => {
    const { values, positionals } = parseArgs({
        args,
        options: OPTIONS,
        allowPositionals: true
    });
    const center = values["mesoscale-center"];
    return {
        directory: positionals[0] && path.resolve(positionals[0]),
        weatherDirectory: values["weather-directory"],
        shiftedTo: values.recent && new Date().toISOString(),
        derivedWidths: values["derived-widths"] && parseNumbers(values["derived-widths"]),
        mesoscale: center && { center: parseCenter(center) }
    };
};
