import { createErrorPage, createServiceException } from "./errorResponses.js";

const REDIRECT_PREFIX = "/redirected";

const truncateBody = (response) => {
    const body = Buffer.from(response.body ?? "");
    return { ...response, body: body.subarray(0, body.length >> 1), gzipBody: null };
};

// Each fault turns the response that the request would have had into another.
const FAULTS = {
    stall: (response) => ({ ...response, interruption: "stall" }),
    reset: (response) => ({ ...response, interruption: "reset" }),
    truncated: truncateBody,
    empty: (response) => ({ ...response, body: "", gzipBody: null }),
    html: () => ({ ...createErrorPage(503), status: 200 }),
    xml: () => createServiceException("Injected fault"),
    301: (response, url) => ({
        status: 301,
        headers: { Location: REDIRECT_PREFIX + url }
    }),
    403: () => createErrorPage(403),
    404: () => createErrorPage(404),
    500: () => createErrorPage(500)
};

/** Returns the URL that a 301 fault redirected from, or `url` itself. */
export const removeRedirectPrefix = (url) =>
    url.startsWith(REDIRECT_PREFIX) ? url.slice(REDIRECT_PREFIX.length) : url;

const matchesUrl = (pattern, url) =>
    typeof pattern === "string" ? url.includes(pattern) : url.search(pattern) !== -1;

export const createFaultInjector = () => {
    let rules = [];

    /** Applies to the next `count` URLs that contain or match `pattern`. */
    const injectFault = ({ type, pattern = "", count = 1 }) => {
        if (!FAULTS[type]) throw new Error(`Unknown fault type ${type}`);
        rules.push({ type: String(type), pattern, remainingCount: count });
    };

    const clearFaults = () => {
        rules = [];
    };

    const applyFault = (url, response) => {
        const isRedirected = url.startsWith(REDIRECT_PREFIX);
        const rule = rules.find(
            ({ type, pattern, remainingCount }) =>
                remainingCount > 0 &&
                matchesUrl(pattern, url) &&
                !(isRedirected && type === "301")
        );
        if (!rule) return response;
        rule.remainingCount -= 1;
        return FAULTS[rule.type](response, url);
    };

    return { injectFault, clearFaults, applyFault };
};
