import { once } from "node:events";
import http from "node:http";

import { addCaptures } from "./replay/addCaptures.js";
import { createArchiveRoutes } from "./replay/createArchiveRoutes.js";
import { createCatalog } from "./replay/createCatalog.js";
import {
    createFaultInjector,
    removeRedirectPrefix
} from "./replay/createFaultInjector.js";
import { createImageryRoutes } from "./replay/createImageryRoutes.js";
import { createPublisher } from "./replay/createPublisher.js";
import { createRadarRoutes } from "./replay/createRadarRoutes.js";
import { createThrottle } from "./replay/createThrottle.js";
import { createWeatherRoutes } from "./replay/createWeatherRoutes.js";
import { createErrorPage } from "./replay/errorResponses.js";
import { readCaptures } from "./replay/readCaptures.js";
import { sendResponse } from "./replay/sendResponse.js";
import { shiftCaptures } from "./replay/shiftCaptures.js";

const HOST = "127.0.0.1";

const loadCatalog = async ({
    directory,
    mesoscale,
    shiftedTo,
    derivedWidths = [],
    areImagesPadded
}) => {
    const catalog = createCatalog({ areImagesPadded });
    const captures = directory ? await readCaptures({ directory, mesoscale }) : [];
    await addCaptures({
        catalog,
        captures: shiftedTo ? shiftCaptures(captures, Date.parse(shiftedTo)) : captures,
        derivedWidths
    });
    return catalog;
};

const createRouter = ({
    catalog,
    directory,
    weatherDirectory = directory,
    areListingsPadded
}) => {
    const routes = [
        createImageryRoutes({ catalog, areListingsPadded }),
        createArchiveRoutes({ catalog }),
        createRadarRoutes({ catalog })
    ];
    if (weatherDirectory) {
        const routeWeather = createWeatherRoutes({ directory: weatherDirectory });
        routes.push((url) => routeWeather(url, url.origin));
    }
    return async (url, requestHeaders) => {
        for (const route of routes) {
            const response = await route(url, requestHeaders);
            if (response) return response;
        }
        return createErrorPage(404);
    };
};

/**
 * Starts a loopback server that stands in for all of NOAA's hosts, in their wire formats.
 * docs/replay.md lists the options and the methods of the result.
 */
export const startReplayServer = async ({ port = 0, ...options } = {}) => {
    const catalog = await loadCatalog(options);
    const routeRequest = createRouter({ catalog, ...options });
    const { injectFault, clearFaults, applyFault } = createFaultInjector();
    const throttle = createThrottle(options.throttle);
    const requests = [];
    const server = http.createServer().listen(port, HOST);
    await once(server, "listening");
    const origin = `http://${HOST}:${server.address().port}`;

    const getResponse = async ({ url, method, headers }) => {
        if (method === "OPTIONS") return { status: 204 };
        try {
            const routedUrl = new URL(origin + removeRedirectPrefix(url));
            return applyFault(url, await routeRequest(routedUrl, headers));
        } catch (error) {
            return { status: 500, contentType: "text/plain", body: error.stack };
        }
    };

    server.on("request", async ({ url, method, headers }, output) => {
        const logEntry = { url, headers, status: null, byteCount: 0 };
        // Only a browser sends preflight requests.
        if (method !== "OPTIONS") requests.push(logEntry);
        const response = await getResponse({ url, method, headers });
        await sendResponse({ response, output, throttle, logEntry });
    });

    const close = () =>
        new Promise((resolve) => {
            server.close(() => resolve());
            server.closeAllConnections();
        });

    return {
        url: origin,
        close,
        requests,
        injectFault,
        clearFaults,
        setThrottle: throttle.setThrottle,
        ...createPublisher(catalog)
    };
};
