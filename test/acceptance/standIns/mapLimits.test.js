import { FIXTURE_STYLE, openMapFixture } from "../support/openMapFixture";
import { waitUntil } from "../support/waitUntil";

const IMAGE_URL = "file:///cache/frame.png";

const createCoordinates = (west) => [
    [west, 10],
    [west + 20, 10],
    [west + 20, -10],
    [west, -10]
];

const withImage = (sourceProps, layerProps) => ({
    children: [
        [
            "ImageSource",
            {
                id: "frame",
                url: IMAGE_URL,
                coordinates: createCoordinates(0),
                ...sourceProps
            },
            ["Layer", { id: "frame", type: "raster", ...layerProps }]
        ]
    ]
});

const LABEL_NODE = [
    "GeoJSONSource",
    { id: "label", data: { type: "Point", coordinates: [0, 0] } },
    ["Layer", { type: "symbol", layout: { "text-field": "Ж", "text-font": ["Roboto"] } }]
];

describe("the map stand-in fails where a phone would", () => {
    let fixture;

    // Takes the errors out of the list, which would otherwise fail the test.
    const takeErrors = async () => {
        await waitUntil(() => fixture.errors.length > 0);
        await fixture.page.close();
        return fixture.errors.splice(0).join("\n");
    };

    beforeEach(async () => {
        fixture = await openMapFixture();
        await fixture.writeImage(IMAGE_URL);
        await fixture.writeImage("file:///cache/wide.png", { width: 4097, height: 1 });
        await fixture.callService(
            "fileSystem",
            "writeBytes",
            "file:///cache/empty.png",
            []
        );
    });

    test.each([
        [
            "a data URL",
            withImage({ url: "data:image/png;base64," }),
            "must start with file:///"
        ],
        [
            "a missing file",
            withImage({ url: "file:///cache/none.png" }),
            "does not exist"
        ],
        [
            "an empty file",
            withImage({ url: "file:///cache/empty.png" }),
            "not a complete image"
        ],
        [
            "an image over 4096 px",
            withImage({ url: "file:///cache/wide.png" }),
            "over 4096 px"
        ],
        [
            "an unknown beforeId",
            withImage({}, { beforeId: "none" }),
            "beforeId none does not exist"
        ],
        [
            "a missing glyph range",
            { children: [LABEL_NODE] },
            "1024-1279.pbf does not exist"
        ],
        ["maxZoom 11", { cameraProps: { maxZoom: 11 } }, "maxZoom must be at most 10"]
    ])("when it mounts with %s", async (description, tree, expectedMessage) => {
        await fixture.renderMap(tree);

        expect(await takeErrors()).toContain(expectedMessage);
    });

    test.each([
        ["url", withImage({ url: "file:///cache/other.png" })],
        ["coordinates", withImage({ coordinates: createCoordinates(5) })],
        ["beforeId", withImage({}, { beforeId: "ocean" })],
        ["mapStyle", { mapProps: { mapStyle: { ...FIXTURE_STYLE, layers: [] } } }]
    ])("when %s changes while mounted", async (propName, changedTree) => {
        await fixture.renderMap(withImage());
        await fixture.waitForMap();

        await fixture.renderMap(changedTree);

        expect(await takeErrors()).toMatch(
            new RegExp(`${propName}.* changed while mounted`)
        );
    });
});
