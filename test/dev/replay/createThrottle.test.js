import { createThrottle } from "../../../dev/replay/createThrottle";

const recordEndTime = (promise) => promise.then(() => performance.now());

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

test("shares the bandwidth between concurrent transfers", async () => {
    const throttle = createThrottle({ bitsPerSecond: 8000 });
    const transfers = [1000, 1000].map(throttle.waitForTransfer).map(recordEndTime);
    await jest.runAllTimersAsync();
    expect(await Promise.all(transfers)).toEqual([1000, 2000]);
});

test("delays a response by latencyMs", async () => {
    const endTime = recordEndTime(createThrottle({ latencyMs: 50 }).waitForLatency());
    await jest.runAllTimersAsync();
    expect(await endTime).toBe(50);
});
