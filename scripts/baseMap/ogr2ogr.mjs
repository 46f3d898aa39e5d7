import { execFileSync } from "node:child_process";

const OGR2OGR_PATH = process.env.OGR2OGR_PATH ?? "ogr2ogr";
const MAX_OUTPUT_BYTES = 100e6;

/** Returns standard output. Warnings and errors go to this process's standard error. */
export const runOgr2ogr = (args, input) =>
    execFileSync(OGR2OGR_PATH, args, {
        input,
        encoding: "utf8",
        maxBuffer: MAX_OUTPUT_BYTES
    });

/** Throws unless ogr2ogr runs and has the PMTiles driver. */
export const checkOgr2ogr = () => {
    try {
        runOgr2ogr(["--format", "PMTiles"]);
    } catch (cause) {
        throw new Error(
            `"${OGR2OGR_PATH}" is missing or has no PMTiles driver. Install GDAL 3.8 or later, and put ogr2ogr on PATH or set OGR2OGR_PATH.`,
            { cause }
        );
    }
};
