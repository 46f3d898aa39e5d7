import { createFakeNetworkMonitor } from "../../../dev/standIns/createFakeNetworkMonitor";

test("reports the current value, then each change until unsubscribed", () => {
    const monitor = createFakeNetworkMonitor({ isOnline: false });
    const values = [];
    const unsubscribe = monitor.subscribe((isOnline) => values.push(isOnline));

    monitor.setIsOnline(true);
    monitor.setIsOnline(true);
    unsubscribe();
    monitor.setIsOnline(false);

    expect(values).toEqual([false, true]);
});
