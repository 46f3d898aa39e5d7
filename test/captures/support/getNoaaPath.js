import path from "node:path";

export const getNoaaPath = (...segments) =>
    path.resolve(process.env.CAPTURES_DIRECTORY, "noaa", ...segments);
