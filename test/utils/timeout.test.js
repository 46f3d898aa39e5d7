import { applyTimeout } from "@/utils/timeout";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a promise that resolves in time gives its value", async () => {
    await expect(applyTimeout(Promise.resolve("value"), 1000)).resolves.toBe("value");
});

test("a pending promise rejects after the timeout", async () => {
    const result = applyTimeout(new Promise(() => {}), 1000);

    jest.advanceTimersByTime(1000);

    await expect(result).rejects.toThrow("Timed out after 1000 ms");
});

test("no timer remains after the promise settles", async () => {
    await applyTimeout(Promise.resolve(), 1000);

    expect(jest.getTimerCount()).toBe(0);
});
