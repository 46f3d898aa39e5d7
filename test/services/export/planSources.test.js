import { estimateDownloadByteCount, planSources } from "@/services/export/planSources";
import { getFixedExtent, getMesoscaleExtent } from "@/utils/layers";

const VIEW = {
    lat: 26,
    lon: -85,
    zoom: 7,
    bearing: 0,
    width: 390,
    height: 844,
    pixelRatio: 3
};
const LISTED_WIDTHS = {
    conus: [625, 1250, 2500, 5000, 10000],
    east_full: [678, 1808, 5424, 10848],
    meso1: [1000, 2000]
};

const RADAR_IMAGE = {
    scanTime: "time",
    url: "cached",
    bounds: { n: 30, s: 20, e: -80, w: -90 },
    expiresAt: Infinity
};

const imageryService = { getRadarImageUrl: ({ scanTime }) => `radar/${scanTime}` };

const createFrame = ({ layer = "conus", name = "a", radarImage = null } = {}) => ({
    layer,
    satellite: "east",
    radarImage,
    extent: getFixedExtent(layer, "east") ?? getMesoscaleExtent({ x: -0.027, y: 0.076 }),
    sizes: LISTED_WIDTHS[layer].map((width) => ({
        url: `${layer}/${name}/${width}`,
        width,
        byteCount: width
    }))
});

const createSnapshot = (changes) => ({
    view: VIEW,
    frames: [createFrame()],
    backgroundFrame: null,
    radar: null,
    ...changes
});

const createPlan = (changes) =>
    planSources({ snapshot: createSnapshot(changes), imageryService });

test.each([
    ["conus", 5000],
    ["east_full", 5424],
    ["meso1", 2000]
])("a close view of %s uses the source of width %i", (layer, width) => {
    const plan = createPlan({ frames: [createFrame({ layer })] });

    expect(plan.frames[0].source.width).toBe(width);
});

test("a whole-globe view uses no more source pixels than the screen shows", () => {
    const plan = createPlan({
        view: { ...VIEW, zoom: 0.8 },
        frames: [createFrame({ layer: "east_full" })]
    });

    expect(plan.frames[0].source.width).toBe(1808);
});

test("a scan whose full size is not listed uses its largest size within the limit", () => {
    const frame = createFrame();
    frame.sizes = frame.sizes.filter(({ width }) => width !== 5000);

    expect(createPlan({ frames: [frame] }).frames[0].source.width).toBe(2500);
});

test("the background frame stays at the playing size", () => {
    const plan = createPlan({ backgroundFrame: createFrame({ layer: "east_full" }) });

    expect(plan.background.source.width).toBe(1808);
});

test("a radar scan that two frames share is listed once", () => {
    const plan = createPlan({
        frames: ["a", "b"].map((name) => createFrame({ name, radarImage: RADAR_IMAGE })),
        radar: { region: "conus", opacity: 1 }
    });

    expect(plan.sources.map(({ url }) => url)).toEqual([
        "conus/a/5000",
        "radar/time",
        "conus/b/5000"
    ]);
});

test("a radar scan that the server no longer lists uses the image on the globe", () => {
    const plan = createPlan({
        frames: [createFrame({ radarImage: { ...RADAR_IMAGE, expiresAt: 0 } })],
        radar: { region: "conus", opacity: 1 }
    });

    expect(plan.frames[0].radar).toMatchObject({
        source: { url: "cached" },
        bounds: RADAR_IMAGE.bounds
    });
});

test("estimateDownloadByteCount omits cached sources", async () => {
    const frames = ["a", "b", "c"].map((name) => createFrame({ name }));
    const frameLoader = { hasSourceFile: async ({ url }) => url === "conus/b/5000" };

    const byteCount = await estimateDownloadByteCount({
        snapshot: createSnapshot({ frames }),
        services: { imageryService, frameLoader }
    });

    expect(byteCount).toBe(10000);
});
