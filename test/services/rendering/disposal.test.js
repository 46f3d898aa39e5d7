import {
    createTestRenderer,
    loadGraphics
} from "../../support/rendering/createTestRenderer";
import {
    createComposerOptions,
    createImage,
    createScan
} from "../../support/rendering/testImages";

const PLAN = { bounds: { n: 60, s: 10, e: -50, w: -140 }, width: 16, height: 16 };
const NOT_AN_IMAGE = new Uint8Array(100);

// A canvas belongs to its surface.
const needsDisposal = (value) => value?.__typename__ && value.__typename__ !== "Canvas";

/** Returns a renderer and the set of Skia objects that it has created and not disposed. */
const createTrackedRenderer = () => {
    const liveObjects = new Set();
    const observeValue = (value) => {
        const isApiObject = value?.CanvasKit || value?.Surface || value?.Skia;
        if (!isApiObject) return value;
        if (needsDisposal(value)) liveObjects.add(value);
        return new Proxy(value, {
            get: (target, key) => {
                if (key === "dispose") liveObjects.delete(target);
                if (key === "CanvasKit") return target[key];
                if (typeof target[key] !== "function") return observeValue(target[key]);
                return (...args) => observeValue(target[key](...args));
            }
        });
    };
    return {
        renderer: createTestRenderer(loadGraphics().then(observeValue)),
        liveObjects
    };
};

const createFrame = async () => ({
    ...(await createScan()),
    radar: {
        bytes: await createImage({ width: 8, height: 8, color: "red" }),
        bounds: PLAN.bounds,
        opacity: 0.5
    },
    caption: { title: "Title", subtitle: "Subtitle" }
});

const createOptions = (zoom = -2) =>
    createComposerOptions({ camera: { width: 32, height: 32, zoom } });

test("reprojectFrame disposes every Skia object", async () => {
    const { renderer, liveObjects } = createTrackedRenderer();

    await renderer.reprojectFrame({ ...(await createScan()), ...PLAN });

    expect(liveObjects.size).toBe(0);
});

test("a failed reprojectFrame disposes every Skia object", async () => {
    const { renderer, liveObjects } = createTrackedRenderer();
    const request = { ...(await createScan()), ...PLAN, sourceBytes: NOT_AN_IMAGE };

    await expect(renderer.reprojectFrame(request)).rejects.toThrow("Cannot decode");

    expect(liveObjects.size).toBe(0);
});

test("a composer holds two images and a typeface after any number of frames", async () => {
    const { renderer, liveObjects } = createTrackedRenderer();
    const composer = await renderer.createComposer(await createOptions());
    const frame = await createFrame();

    await Promise.all(Array.from({ length: 24 }, () => composer.composeFrame(frame)));

    const typeNames = [...liveObjects].map((object) => object.__typename__);
    expect(typeNames.sort()).toEqual(["Image", "Image", "Typeface"]);
});

test("a composer draws no underlay for a scan that fills the view", async () => {
    const { renderer, liveObjects } = createTrackedRenderer();
    const composer = await renderer.createComposer(await createOptions(6));

    await composer.composeFrame(await createFrame());

    const typeNames = [...liveObjects].map((object) => object.__typename__);
    expect(typeNames.sort()).toEqual(["Image", "Typeface"]);
});

test("dispose frees the composer's objects after the frame in progress", async () => {
    const { renderer, liveObjects } = createTrackedRenderer();
    const composer = await renderer.createComposer(await createOptions());
    const frame = await createFrame();

    await Promise.all([
        composer.composeFrame(frame),
        composer.dispose(),
        composer.dispose()
    ]);

    expect(liveObjects.size).toBe(0);
});

test("a failed createComposer disposes every Skia object", async () => {
    const { renderer, liveObjects } = createTrackedRenderer();
    const options = await createOptions();
    options.baseMap.aboveBytes = NOT_AN_IMAGE;

    await expect(renderer.createComposer(options)).rejects.toThrow("Cannot decode");

    expect(liveObjects.size).toBe(0);
});
