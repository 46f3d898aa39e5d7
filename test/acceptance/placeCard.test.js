import { KANSAS, LYON, createPlaces } from "../support/createPlaces";
import { VIEWPORTS, openApp } from "./support/openApp";
import { getForecastRows, openPlaceCard } from "./support/openPlaceCard";
import { waitUntil } from "./support/waitUntil";

const LONG_NAME = "Grandma and Grandpa’s Lakeside Homestead";
const STABLE_SAMPLE_COUNT = 6;

/** A sheet or a screen can still be moving into view when its content appears. */
const tapWhenStable = async (locator) => {
    // Playwright compares only two frames, between which a busy page's spring can stall.
    const offsets = [];
    await waitUntil(async () => {
        offsets.push((await locator.boundingBox())?.y);
        const recentOffsets = offsets.slice(-STABLE_SAMPLE_COUNT);
        return (
            recentOffsets.length === STABLE_SAMPLE_COUNT &&
            new Set(recentOffsets).size === 1
        );
    });
    await locator.tap();
};

const tapButton = (app, name) => tapWhenStable(app.page.getByRole("button", { name }));
const tapTab = (app, name) => tapWhenStable(app.page.getByRole("tab", { name }));

// The card needs no imagery, and a playing loop keeps the software GPU busy.
const openGlobe = (appOptions) =>
    openApp({ options: { imageryService: { heldTargets: ["conus"] } }, ...appOptions });

const centerMap = async (app, location) => {
    await app.waitForMap();
    await app.dispatch({
        type: "globe/cameraRequested",
        payload: { ...location, zoom: 4, isAnimated: false }
    });
    await app.waitForState(
        ({ globe }) => Math.abs(globe.viewport.lon - location.lon) < 0.01
    );
    await app.waitForMap();
};

const dropPin = async (app, location, name) => {
    await centerMap(app, location);
    await app.touch.longPress(await app.projectLocation(location));
    await app.page.getByRole("textbox", { name: "Name" }).fill(name);
    await tapButton(app, "Save");
    await app.page.getByRole("dialog").waitFor({ state: "detached" });
};

const openSheet = async (app, location) => {
    await centerMap(app, location);
    await app.touch.tap(await app.projectLocation(location));
    await app.page.getByRole("button", { name: "Show on globe" }).waitFor();
};

const openFarmSheet = async () => {
    const app = await openGlobe({ storedData: { places: createPlaces(["Farm"]) } });
    await openSheet(app, KANSAS);
    return app;
};

test("check 4: a pin in Kansas is listed, and has three days, a sun arc and a rain line", async () => {
    const app = await openGlobe({ clock: "2026-06-02T15:07:00-05:00" });
    await dropPin(app, KANSAS, "Farm");
    await tapTab(app, "Places");
    await tapButton(app, /^Farm/);

    await app.page.getByTestId("rain-line").waitFor();
    await app.page.getByTestId("sun-marker").waitFor();
    expect(await getForecastRows(app.page).count()).toBe(3);
});

test("check 5: a pin in France has no forecast, but sunrise and sunset", async () => {
    const app = await openGlobe({ clock: "2026-06-02T12:00:00Z" });
    await dropPin(app, LYON, "Lyon");
    await openSheet(app, LYON);

    await app.page.getByText("Forecast not available here").waitFor();
    const sunPanel = app.page.getByRole("img", { name: /^Sun:/ });
    expect(await sunPanel.innerText()).toMatch(/Sunrise\s5:5\d AM\sSunset\s9:2\d PM/);
});

test("check 9: offline after a relaunch, the Globe has its banner and the card its cache", async () => {
    const app = await openFarmSheet();
    await app.page.getByTestId("current-conditions").waitFor();

    await app.relaunch({
        options: {
            networkMonitor: { isOnline: false },
            weatherService: { isFailing: true }
        }
    });
    await app.page.getByText(/^You’re offline/).waitFor();
    await openSheet(app, KANSAS);

    await expect(app.page.getByText(/^Last updated .*\d:\d\d [AP]M$/)).toBecomeVisible();
    await expect(app.page.getByTestId("current-conditions")).toBecomeVisible();
    await expect(app.page.getByTestId("rain-line")).toBecomeVisible();
});

test("the sheet returns with the new name after a rename", async () => {
    const app = await openFarmSheet();
    await tapButton(app, "Rename");
    await app.page.getByRole("textbox", { name: "Name" }).fill("Cabin");
    await tapButton(app, "Save");

    await tapButton(app, "Close card");
    await expect(app).toReachState(
        ({ places }) => places.items[0].name === "Cabin" && !places.openCardId
    );
});

test("Delete closes the sheet, and Undo restores the Place", async () => {
    const app = await openFarmSheet();
    await tapButton(app, "Delete");
    await app.page.getByRole("dialog").waitFor({ state: "detached" });
    await tapButton(app, "Undo");
    await expect(app).toReachState(({ places }) => places.items.length === 1);
});

test.each([
    ["the Places tab", "/places"],
    ["a deep link", "/place/place-0"]
])("Show on globe centers the Globe on a card opened from %s", async (_, route) => {
    const app = await openPlaceCard({ fields: LYON, route, reducedMotion: "reduce" });
    if (route === "/places") await tapButton(app, /^Farm/);
    await tapButton(app, "Show on globe");

    await expect(
        app.page.getByRole("tab", { name: "Globe", selected: true })
    ).toBecomeVisible();
    await expect(app).toReachState(
        ({ globe }) => Math.abs(globe.viewport.lon - LYON.lon) < 0.01
    );
});

test("a deep link to an unknown Place leads to the Places tab", async () => {
    const app = await openApp({ route: "/place/unknown" });
    await app.page.getByText("Place not found").waitFor();
    await tapButton(app, "See your places");
    await expect(
        app.page.getByRole("tab", { name: "Places", selected: true })
    ).toBecomeVisible();
});

test.each([1, 2])("no text leaves a small screen at font scale %i", async (fontScale) => {
    const { page } = await openPlaceCard({
        fields: { name: LONG_NAME },
        viewport: VIEWPORTS.small,
        options: { fontScale }
    });
    await waitUntil(() => page.getByTestId("rain-line").count());

    const overflowingTexts = await page.locator("[dir=auto]").evaluateAll((elements) =>
        elements
            .filter((element) => {
                const range = document.createRange();
                range.selectNodeContents(element);
                const { left, right } = range.getBoundingClientRect();
                return left < 0 || right > window.innerWidth;
            })
            .map((element) => element.textContent)
    );
    expect(overflowingTexts).toEqual([]);
});
