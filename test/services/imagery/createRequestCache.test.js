import { createRequestCache } from "@/services/imagery/createRequestCache";

const createCache = (fetchValue) => createRequestCache({ fetchValue, maxEntryCount: 2 });

test("shares one request between concurrent callers", async () => {
    const fetchValue = jest.fn().mockResolvedValue("value");
    const cache = createCache(fetchValue);
    await Promise.all([cache.getValue("a"), cache.getValue("a")]);
    expect(fetchValue).toHaveBeenCalledTimes(1);
});

test("evicts the oldest key above maxEntryCount", async () => {
    const fetchValue = jest.fn().mockResolvedValue("value");
    const cache = createCache(fetchValue);
    for (const key of ["a", "b", "c", "b", "a"]) await cache.getValue(key);
    expect(fetchValue.mock.calls.flat()).toEqual(["a", "b", "c", "a"]);
});

test("requests a key again after a failure", async () => {
    const cache = createCache(
        jest.fn().mockRejectedValueOnce(new Error("failure")).mockResolvedValue("value")
    );
    await expect(cache.getValue("a")).rejects.toThrow("failure");
    await expect(cache.getValue("a")).resolves.toBe("value");
});

test("cancels only the caller whose signal aborts", async () => {
    const cache = createCache(jest.fn().mockResolvedValue("value"));
    const controller = new AbortController();
    const requests = [cache.getValue("a", controller.signal), cache.getValue("a")];
    controller.abort();
    expect(await Promise.allSettled(requests)).toMatchObject([
        { reason: { code: "ERR_CANCELED" } },
        { value: "value" }
    ]);
});

test("starts no request for a signal that has already aborted", async () => {
    const fetchValue = jest.fn();
    await expect(
        createCache(fetchValue).getValue("a", AbortSignal.abort())
    ).rejects.toThrow();
    expect(fetchValue).not.toHaveBeenCalled();
});
