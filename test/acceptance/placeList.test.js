import { createNumberedPlaces, createPlaces } from "../support/createPlaces";
import { openApp } from "./support/openApp";
import { waitUntil } from "./support/waitUntil";

const ROW_HEIGHT = 94;
const SHORT_SWIPE = [-100, 0];
const LONG_SWIPE = [-280, 0];

let app;

const getRow = (name) => app.page.getByRole("button", { name: new RegExp(`^${name},`) });

const getRowNames = async () => {
    const labels = await app.page
        .getByRole("button", { name: /local time/ })
        .evaluateAll((rows) => rows.map((row) => row.ariaLabel));
    return labels.map((label) => label.split(",")[0]);
};

const expectRowNames = (expectedNames) =>
    expect(
        async () => String(await getRowNames()) === String(expectedNames)
    ).toBecomeTruthy();

const openPlaces = async (places = createPlaces(["Home", "Farm", "Cabin"])) => {
    app = await openApp({ route: "/places", storedData: { places } });
    await getRow(places[0].name).getByText("°").waitFor();
};

const swipeRow = async (name, delta) => {
    const { x, y, width, height } = await getRow(name).boundingBox();
    await app.touch.drag([x + width - 20, y + height / 2], delta);
};

const expectRowOffset = (name, expectedX) =>
    expect(
        async () => Math.round((await getRow(name).boundingBox()).x) === expectedX
    ).toBecomeTruthy();

// A lifted row is scaled up, which moves its left edge into the gutter.
const dragRow = (name, deltaY) =>
    app.touch.drag(getRow(name), [0, deltaY], {
        holdUntil: () => waitUntil(async () => (await getRow(name).boundingBox()).x < 15),
        holdMs: 200
    });

test("check 11: a swiped Place is removed and stays gone after a relaunch", async () => {
    await openPlaces();

    await swipeRow("Farm", LONG_SWIPE);
    await expectRowNames(["Home", "Cabin"]);
    await app.relaunch({ route: "/places" });

    await getRow("Home").waitFor();
    expect(await getRowNames()).toEqual(["Home", "Cabin"]);
});

test("a short swipe reveals a button that deletes the Place", async () => {
    await openPlaces();
    await swipeRow("Farm", SHORT_SWIPE);
    await expectRowOffset("Farm", -76);

    await app.touch.tap(app.page.getByText("Delete", { exact: true }).nth(1));

    await expectRowNames(["Home", "Cabin"]);
});

test("swiping a second row closes the first", async () => {
    await openPlaces();
    await swipeRow("Farm", SHORT_SWIPE);
    await expectRowOffset("Farm", -76);

    await swipeRow("Home", SHORT_SWIPE);

    await expectRowOffset("Farm", 16);
});

test("Undo restores a deleted Place at its position", async () => {
    await openPlaces();
    await swipeRow("Farm", LONG_SWIPE);

    await app.page.getByRole("button", { name: "Undo" }).tap();

    await expectRowNames(["Home", "Farm", "Cabin"]);
    await expectRowOffset("Farm", 16);
});

test("a held row is dragged to a position that survives a relaunch", async () => {
    await openPlaces();

    await dragRow("Home", 1.8 * ROW_HEIGHT);
    await expectRowNames(["Farm", "Cabin", "Home"]);
    await app.relaunch({ route: "/places" });

    await getRow("Home").waitFor();
    expect(await getRowNames()).toEqual(["Farm", "Cabin", "Home"]);
});

test("a row that is released exactly on its new position is reordered", async () => {
    await openPlaces();
    const { y: expectedY } = await getRow("Farm").boundingBox();

    await dragRow("Home", ROW_HEIGHT);

    await expectRowNames(["Farm", "Home", "Cabin"]);
    await waitUntil(async () => (await getRow("Home").boundingBox()).y === expectedY);
});

test("a tap on a row opens its card", async () => {
    await openPlaces();

    await app.touch.tap(getRow("Farm"));

    await expect(app.page.getByRole("heading", { name: "Farm" })).toBecomeVisible();
    expect(app.page.url()).toMatch(/\/place\/place-1$/);
});

test("rows below the screen load their weather once they are scrolled to", async () => {
    await openPlaces(createNumberedPlaces(50));
    await getRow("Place 7").getByText("°").waitFor();
    expect((await app.getState()).weather.caches).not.toHaveProperty("place-11");

    await app.touch.drag([195, 700], [0, -550]);

    await getRow("Place 12").getByText("°").waitFor();
});
