import { createFrameRenderer } from "@/services/rendering/createFrameRenderer";

import {
    createTestRenderer,
    loadGraphics
} from "../../support/rendering/createTestRenderer";
import {
    createComposerOptions,
    createImage,
    createScan
} from "../../support/rendering/testImages";

jest.mock("@shopify/react-native-skia", () => ({
    ...require("@shopify/react-native-skia/lib/commonjs/headless"),
    // Filled in once CanvasKit has loaded
    Skia: {}
}));
jest.mock("react-native-worklets", () =>
    require("../../support/rendering/workletRuntime")
);

const PLAN = { bounds: { n: 60, s: 10, e: -50, w: -140 }, width: 16, height: 16 };

beforeAll(async () => {
    const { Skia } = await loadGraphics();
    Object.assign(jest.requireMock("@shopify/react-native-skia").Skia, Skia);
});

test("reprojection runs with only its worklets' captured closures", async () => {
    const request = { ...(await createScan({ color: "teal" })), ...PLAN };

    const result = await createFrameRenderer().reprojectFrame(request);

    expect(result).toEqual(await createTestRenderer().reprojectFrame(request));
});

test("composition runs with only its worklets' captured closures", async () => {
    const options = await createComposerOptions();
    options.background = await createScan({ layer: "east_full", color: "white" });
    const frame = {
        ...(await createScan({ color: "teal" })),
        radar: {
            bytes: await createImage({ width: 8, height: 8, color: "red" }),
            bounds: PLAN.bounds,
            opacity: 0.5
        },
        caption: { title: "Title", subtitle: "Subtitle" }
    };
    const composeFrame = async (renderer) => {
        const composer = await renderer.createComposer(options);
        const bytes = await composer.composeFrame(frame);
        await composer.dispose();
        return bytes;
    };

    const bytes = await composeFrame(createFrameRenderer());

    expect(bytes).toEqual(await composeFrame(createTestRenderer()));
});

test("an error on the worklet runtime rejects the call", async () => {
    const options = { ...(await createComposerOptions()), fontBytes: new Uint8Array(10) };

    await expect(createFrameRenderer().createComposer(options)).rejects.toThrow(
        "Cannot decode a font of 10 bytes"
    );
});
