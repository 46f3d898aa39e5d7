import { drawCaption } from "./caption.js";
import { drawPass, renderImage, runWithDisposal } from "./drawing.js";

export const disposeScene = (graphics, scene) => {
    "worklet";
    Object.values(scene).forEach((object) => object.dispose());
};

/**
 * Returns what every frame of a video shares: the images that lie under and over the loop,
 * and the typeface. They outlive this call, so they are in memory and not textures.
 */
export const createScene = (graphics, request) => {
    "worklet";
    const { Skia } = graphics;
    const flattenPasses = (passes, color) =>
        renderImage(graphics, {
            width: request.width,
            height: request.height,
            color,
            draw: (canvas) => passes.forEach((pass) => drawPass(graphics, canvas, pass)),
            convert: (image) => image.makeNonTextureImage()
        });
    const createTypeface = (track) => {
        const data = track(Skia.Data.fromBytes(request.fontBytes));
        const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
        if (typeface) return typeface;
        throw new Error(`Cannot decode a font of ${request.fontBytes.length} bytes`);
    };

    const scene = {};
    try {
        scene.typeface = runWithDisposal(createTypeface);
        scene.underlay = flattenPasses(request.underlayPasses, request.spaceColor);
        scene.overlay = flattenPasses(request.overlayPasses);
        return scene;
    } catch (error) {
        disposeScene(graphics, scene);
        throw error;
    }
};

/** Draws the passes between the scene's two images and returns a JPEG file. */
export const encodeScene = (graphics, request) => {
    "worklet";
    const { scene, isUnderlayVisible, passes, caption, quality } = request;
    const size = { width: scene.underlay.width(), height: scene.underlay.height() };
    return renderImage(graphics, {
        ...size,
        draw: (canvas) => {
            if (isUnderlayVisible) canvas.drawImage(scene.underlay, 0, 0);
            passes.forEach((pass) => drawPass(graphics, canvas, pass));
            canvas.drawImage(scene.overlay, 0, 0);
            if (caption) {
                drawCaption(graphics, canvas, size, {
                    ...caption,
                    typeface: scene.typeface
                });
            }
        },
        convert: (image) => image.encodeToBytes(graphics.ImageFormat.JPEG, quality)
    });
};
