// Runs the client on React Native's own XMLHttpRequest, over a fake native module.
const REQUEST_ID = 1;
const URL = "http://127.0.0.1/old/";

const mockListeners = new Map();
const mockNetworking = {
    addListener: (eventName, listener) => {
        mockListeners.set(eventName, listener);
        return { remove: () => mockListeners.delete(eventName) };
    },
    sendRequest: jest.fn(),
    abortRequest: jest.fn()
};

jest.mock("react-native/Libraries/Network/RCTNetworking", () => ({
    __esModule: true,
    default: mockNetworking
}));

// axios chooses its adapter when it loads.
globalThis.XMLHttpRequest =
    require("react-native/Libraries/Network/XMLHttpRequest").default;
const { createHttpClient } = require("@/services/http/createHttpClient");

const emitEvent = (eventName, ...args) =>
    mockListeners.get(eventName)([REQUEST_ID, ...args]);

const startRequest = async (options) => {
    const result = createHttpClient().fetchResource({ url: URL, ...options });
    await jest.advanceTimersByTimeAsync(0);
    const [onCreated, withCredentials] =
        mockNetworking.sendRequest.mock.lastCall.slice(-2);
    onCreated(REQUEST_ID);
    emitEvent("didReceiveNetworkResponse", 200, {}, "http://127.0.0.1/new/");
    return { result, withCredentials };
};

const finishRequest = (body) => {
    emitEvent("didReceiveNetworkData", body);
    emitEvent("didCompleteNetworkResponse", null, false);
};

beforeEach(() => {
    jest.useFakeTimers();
    jest.clearAllMocks();
});

afterEach(() => jest.useRealTimers());

test("turns cookies off", async () => {
    const { withCredentials } = await startRequest();
    expect(withCredentials).toBe(false);
});

test("reports the URL after a redirect", async () => {
    const { result } = await startRequest();
    finishRequest("body");
    expect(await result).toEqual({ data: "body", finalUrl: "http://127.0.0.1/new/" });
});

test("returns a binary body", async () => {
    const { result } = await startRequest({ responseType: "arraybuffer" });
    finishRequest("AQID");
    expect([...new Uint8Array((await result).data)]).toEqual([1, 2, 3]);
});

test("aborts a text above maxByteCount whose progress has no byte counts", async () => {
    const { result } = await startRequest({ maxByteCount: 10 });
    emitEvent("didReceiveNetworkIncrementalData", "a".repeat(11), -1, -1);
    await expect(result).rejects.toThrow("maxByteCount 10");
    expect(mockNetworking.abortRequest).toHaveBeenCalledWith(REQUEST_ID);
});

test("rejects a body above maxByteCount that arrives without progress", async () => {
    const { result } = await startRequest({ maxByteCount: 10 });
    finishRequest("a".repeat(11));
    await expect(result).rejects.toThrow("maxByteCount 10");
});

test("aborts after 15 s without help from the native timeout", async () => {
    const { result } = await startRequest();
    jest.advanceTimersByTime(15000);
    await expect(result).rejects.toThrow("timeoutMs 15000");
    expect(mockNetworking.abortRequest).toHaveBeenCalledWith(REQUEST_ID);
});
