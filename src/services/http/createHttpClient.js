import axios, { AxiosError } from "axios";
import axiosRetry from "axios-retry";

import env from "../../../env.js";

const RETRY_DELAY_FACTOR_MS = 250;

// In Node, a body above `maxContentLength` fails with ERR_BAD_RESPONSE and no status.
const FINAL_ERROR_CODES = [
    AxiosError.ERR_CANCELED,
    AxiosError.ECONNABORTED,
    AxiosError.ERR_BAD_RESPONSE
];

const isRetryable = (error) =>
    error.response?.status >= 300
        ? axiosRetry.isRetryableError(error)
        : !FINAL_ERROR_CODES.includes(error.code);

const createTimeoutError = (url, timeoutMs) =>
    new AxiosError(`GET ${url} exceeded timeoutMs ${timeoutMs}`, AxiosError.ECONNABORTED);

const createSizeError = (url, maxByteCount) =>
    new AxiosError(
        `The body of ${url} exceeds maxByteCount ${maxByteCount}`,
        AxiosError.ERR_BAD_RESPONSE
    );

const getBodyLength = (body) => body?.byteLength ?? body?.length ?? 0;

// For a text response, React Native on Android does not update `loaded`.
const getExpectedByteCount = ({ loaded, total = 0, event }) =>
    Math.max(loaded, total, getBodyLength(event?.target?.response));

// XMLHttpRequest reports the URL after redirects in `responseURL`, Node in `responseUrl`.
const getFinalUrl = ({ request, config }) =>
    request?.responseURL || request?.res?.responseUrl || config.url;

/**
 * Returns a client for GET requests without cookies. It repeats a request up to
 * `retryCount` times after a network error, a 429 or a 5xx, all within `timeoutMs`.
 */
export const createHttpClient = ({
    headers: defaultHeaders,
    retryCount = 0,
    timeoutMs = env.REQUEST_TIMEOUT_MS
} = {}) => {
    const client = axios.create({
        headers: defaultHeaders,
        timeout: timeoutMs,
        // React Native's XMLHttpRequest sends and stores cookies by default.
        withCredentials: false
    });
    axiosRetry(client, {
        retries: retryCount,
        retryCondition: isRetryable,
        retryDelay: (retryNumber, error) =>
            axiosRetry.exponentialDelay(retryNumber, error, RETRY_DELAY_FACTOR_MS)
    });

    /** Resolves { data, finalUrl }, or rejects with an AxiosError. */
    const fetchResource = async ({
        url,
        signal,
        responseType = "text",
        maxByteCount,
        headers
    }) => {
        const controller = new AbortController();
        let limitError = null;
        const abortRequest = () => controller.abort();
        const failRequest = (error) => {
            limitError = error;
            abortRequest();
        };
        // The XMLHttpRequest adapter ignores `maxContentLength`.
        const checkByteCount = (byteCount) => {
            if (byteCount > maxByteCount) failRequest(createSizeError(url, maxByteCount));
        };
        const checkBody = (body) => {
            checkByteCount(getBodyLength(body));
            if (limitError) throw limitError;
            return body;
        };

        // On iOS and in Node, axios's `timeout` only limits the time between two packets.
        const timer = setTimeout(
            () => failRequest(createTimeoutError(url, timeoutMs)),
            timeoutMs
        );
        if (signal?.aborted) abortRequest();
        signal?.addEventListener("abort", abortRequest);

        try {
            const response = await client.get(url, {
                headers,
                responseType,
                signal: controller.signal,
                maxContentLength: maxByteCount,
                onDownloadProgress: (progress) =>
                    checkByteCount(getExpectedByteCount(progress)),
                transformResponse: [checkBody, ...axios.defaults.transformResponse]
            });
            // axios returns the text itself when it cannot parse it.
            if (responseType === "json" && typeof response.data === "string") {
                throw new AxiosError(
                    `The body of ${url} is not JSON`,
                    AxiosError.ERR_BAD_RESPONSE
                );
            }
            return { data: response.data, finalUrl: getFinalUrl(response) };
        } catch (error) {
            throw limitError ?? error;
        } finally {
            clearTimeout(timer);
            signal?.removeEventListener("abort", abortRequest);
        }
    };

    return { fetchResource };
};
