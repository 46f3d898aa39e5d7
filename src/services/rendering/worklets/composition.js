import { drawCaption } from "./caption.js";
import { drawPass, renderImage, runWithDisposal } from "./drawing.js";

export const disposeObjects = (graphics, objects) => {
    "worklet";
    objects.forEach((object) => object.dispose());
};

export const createTypeface = ({ Skia }, fontBytes) => {
    "worklet";
    return runWithDisposal((track) => {
        const data = track(Skia.Data.fromBytes(fontBytes));
        const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
        if (typeface) return typeface;
        throw new Error(`Cannot decode a font of ${fontBytes.length} bytes`);
    });
};

/** Draws the passes into an image that outlives this call, so in memory and not a texture. */
export const flattenPasses = (graphics, { passes, width, height, color }) => {
    "worklet";
    return renderImage(graphics, {
        width,
        height,
        color,
        draw: (canvas) => passes.forEach((pass) => drawPass(graphics, canvas, pass)),
        convert: (image) => image.makeNonTextureImage()
    });
};

/** Draws the passes between `underlay`, which may be null, and `overlay`. Returns a JPEG file. */
export const encodeScene = (graphics, request) => {
    "worklet";
    const { underlay, passes, overlay, caption, quality } = request;
    const size = { width: overlay.width(), height: overlay.height() };
    return renderImage(graphics, {
        ...size,
        draw: (canvas) => {
            if (underlay) canvas.drawImage(underlay, 0, 0);
            passes.forEach((pass) => drawPass(graphics, canvas, pass));
            canvas.drawImage(overlay, 0, 0);
            if (caption) drawCaption(graphics, canvas, size, caption);
        },
        convert: (image) => image.encodeToBytes(graphics.ImageFormat.JPEG, quality)
    });
};
