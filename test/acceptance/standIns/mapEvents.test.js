import { openMapFixture } from "../support/openMapFixture";
import { waitUntil } from "../support/waitUntil";

const CENTER = [195, 422];
const PRESS_PROPS = { onPress: "record", onLongPress: "record" };

const createPinNode = (id, onPress) => [
    "GeoJSONSource",
    {
        id,
        onPress,
        data: {
            type: "Feature",
            properties: { id },
            geometry: { type: "Point", coordinates: [0, 0] }
        }
    },
    ["Layer", { type: "circle", paint: { "circle-radius": 2 } }]
];

describe("events of the map stand-in", () => {
    let fixture;

    const mountMap = async (tree) => {
        await fixture.renderMap(tree);
        await fixture.waitForMap();
    };

    const waitForEvents = () =>
        waitUntil(async () => {
            const events = await fixture.getEvents();
            return events.length > 0 && events;
        });

    beforeEach(async () => {
        fixture = await openMapFixture();
    });

    test("a long press by touch reports its position and no press", async () => {
        await mountMap({ mapProps: PRESS_PROPS });

        await fixture.touch.longPress(CENTER);

        expect(await waitForEvents()).toMatchObject([
            {
                name: "onLongPress",
                point: CENTER,
                lngLat: [expect.closeTo(0), expect.closeTo(0)]
            }
        ]);
    });

    test("a long press by mouse reports no press", async () => {
        await mountMap({ mapProps: PRESS_PROPS });

        await fixture.page.mouse.click(...CENTER, { delay: 900 });

        expect(await waitForEvents()).toMatchObject([{ name: "onLongPress" }]);
    });

    test("a long press is reported although the page was too busy to run its timer", async () => {
        await mountMap({ mapProps: PRESS_PROPS });
        await fixture.page.evaluate(() => {
            window.setTimeout = () => 0;
        });

        await fixture.page.mouse.click(...CENTER, { delay: 900 });

        expect(await waitForEvents()).toMatchObject([{ name: "onLongPress" }]);
    });

    test("a press within the hitbox reaches the topmost source, then the map", async () => {
        await mountMap({
            mapProps: PRESS_PROPS,
            children: [createPinNode("lower", "record"), createPinNode("upper", "record")]
        });

        await fixture.touch.tap([CENTER[0] + 20, CENTER[1]]);

        expect(await waitForEvents()).toMatchObject([
            { type: "GeoJSONSource", features: [{ properties: { id: "upper" } }] },
            { type: "Map" }
        ]);
    });

    test("stopPropagation keeps a source's press from the map", async () => {
        await mountMap({
            mapProps: PRESS_PROPS,
            children: [createPinNode("pin", "stop")]
        });

        await fixture.touch.tap(CENTER);

        expect(await waitForEvents()).toMatchObject([{ type: "GeoJSONSource" }]);
    });

    test("a press outside the hitbox reaches only the map", async () => {
        await mountMap({
            mapProps: PRESS_PROPS,
            children: [createPinNode("pin", "record")]
        });

        await fixture.touch.tap([CENTER[0] + 40, CENTER[1]]);

        expect(await waitForEvents()).toMatchObject([{ type: "Map", name: "onPress" }]);
    });

    test.each([
        ["a drag", true, () => fixture.touch.drag(CENTER, [-80, 0])],
        [
            "flyTo",
            false,
            () =>
                fixture.page.evaluate(() =>
                    window.fixture.cameraRef.current.flyTo({
                        center: [20, 0],
                        duration: 100
                    })
                )
        ]
    ])(
        "%s ends with userInteraction %s",
        async (description, userInteraction, moveEast) => {
            await mountMap({ mapProps: { onRegionDidChange: "record" } });

            await moveEast();

            const event = await waitUntil(async () =>
                (await fixture.getEvents()).find(({ center }) => center[0] > 5)
            );
            expect(event).toMatchObject({ userInteraction, bearing: 0, pitch: 0 });
        }
    );
});
