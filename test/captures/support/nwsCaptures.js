import { readFileSync } from "node:fs";
import path from "node:path";

import { createWeatherRoutes } from "../../../dev/replay/createWeatherRoutes";
import { startWeatherServer } from "../../support/startWeatherServer";

const NWS_DIRECTORY = path.join(process.env.CAPTURES_DIRECTORY, "nws");
const OCTOBER_CLOCK = "2026-10-09T02:39:04Z";

export const KANSAS = {
    setName: "linn-ks",
    lat: 39.7456,
    lon: -97.0892,
    clock: OCTOBER_CLOCK
};
export const PHOENIX = {
    setName: "phoenix-az",
    lat: 33.4484,
    lon: -112.074,
    clock: OCTOBER_CLOCK
};
export const SAN_JUAN = {
    setName: "san-juan-pr",
    lat: 18.4655,
    lon: -66.1057,
    clock: OCTOBER_CLOCK
};
export const UTQIAGVIK = {
    setName: "utqiagvik-ak",
    lat: 71.2906,
    lon: -156.7886,
    clock: OCTOBER_CLOCK
};
export const NEW_YORK = {
    setName: "new-york-ny",
    lat: 40.7128,
    lon: -74.006,
    clock: "2026-01-20T18:51:30Z"
};
export const KANSAS_OVERNIGHT = {
    ...KANSAS,
    setName: "kansas-overnight-quantitative",
    clock: "2026-09-02T07:51:00Z"
};

const servers = [];

afterEach(() => servers.splice(0).forEach((server) => server.close()));

// The name of an error body starts with its HTTP status.
const readResponse = (filePath) => ({
    status: parseInt(path.basename(filePath), 10) || 200,
    body: readFileSync(path.join(NWS_DIRECTORY, filePath))
});

/**
 * Serves one set until the test ends. `replacements` maps a part of a URL path, as a
 * regular expression, to the captured file that answers it instead.
 */
export const serveSet = async ({ setName, replacements = {} }) => {
    const getSetResponse = createWeatherRoutes({
        directory: path.join(NWS_DIRECTORY, setName)
    });
    const server = await startWeatherServer((url, origin) => {
        const pattern = Object.keys(replacements).find((key) => url.pathname.match(key));
        if (pattern) return readResponse(replacements[pattern]);
        return getSetResponse(url, origin) ?? { status: 404 };
    });
    servers.push(server);
    return server;
};
