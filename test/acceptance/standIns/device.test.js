import { openApp } from "../support/openApp";

const getTitleBox = async (options) => {
    const app = await openApp({ route: "/places", options });
    const box = await app.page.getByRole("heading", { name: "Places" }).boundingBox();
    await app.page.close();
    return box;
};

test("safeAreaInsets moves the content below the status bar", async () => {
    const box = await getTitleBox({ safeAreaInsets: { top: 120, bottom: 34 } });

    expect(box.y).toBeGreaterThanOrEqual(120);
});

test("fontScale enlarges text up to its maxFontSizeMultiplier", async () => {
    const defaultBox = await getTitleBox({});
    const scaledBox = await getTitleBox({ fontScale: 2 });

    expect(scaledBox.height / defaultBox.height).toBeCloseTo(1.4, 1);
});

test("a desktop window shows the app in a centered column", async () => {
    const viewport = { width: 1012, height: 800 };
    const app = await openApp({
        route: "/places",
        viewport,
        isMobile: false,
        hasTouch: false
    });

    const box = await app.page.locator("#root").boundingBox();

    expect(box).toMatchObject({ x: 300, width: 412 });
});

test("files remain after a relaunch", async () => {
    const app = await openApp({ options: { rendersApp: false } });
    await app.callService("fileSystem", "writeBytes", "file:///cache/a", [1]);

    await app.relaunch();

    expect(await app.callService("fileSystem", "exists", "file:///cache/a")).toBe(true);
});

test("the network monitor follows the browser's online state", async () => {
    const app = await openApp({ options: { rendersApp: false } });

    await app.page.context().setOffline(true);

    await expect(
        async () => !(await app.callService("networkMonitor", "getIsOnline"))
    ).toBecomeTruthy();
});
