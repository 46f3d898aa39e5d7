// Everything in this directory runs on the rendering thread, so it may call only worklets,
// and a worklet must be defined above its callers. `graphics` holds Skia, its enums and
// `createSurface(width, height)`.

// Bilinear filtering skips source pixels above a reduction of 2.
const MAX_BILINEAR_REDUCTION = 2;

/** Calls `action(track)`, then disposes every Skia object that was passed to `track`. */
export const runWithDisposal = (action) => {
    "worklet";
    const objects = [];
    try {
        return action((object) => {
            if (object) objects.push(object);
            return object;
        });
    } finally {
        objects.reverse().forEach((object) => object.dispose());
    }
};

// The GPU context would keep a whole 5424 px frame as a texture of 118 MB.
const cropImage = (Skia, track, image, region) => {
    "worklet";
    const left = Math.floor(region.left * image.width());
    const top = Math.floor(region.top * image.height());
    const width = Math.ceil(region.right * image.width()) - left;
    const height = Math.ceil(region.bottom * image.height()) - top;
    const surface = track(Skia.Surface.Make(width, height));
    surface.getCanvas().drawImage(image, -left, -top);
    return { image: track(surface.makeImageSnapshot()), origin: [left, top] };
};

/** Returns a shader that samples the pass's image in the coordinates of `imageRect`. */
const createImageShader = (graphics, track, { bytes, imageRect, region, drawnWidth }) => {
    "worklet";
    const { Skia, FilterMode, MipmapMode, TileMode } = graphics;
    const image = track(
        Skia.Image.MakeImageFromEncoded(track(Skia.Data.fromBytes(bytes)))
    );
    if (!image) throw new Error(`Cannot decode an image of ${bytes.length} bytes`);

    const crop = region
        ? cropImage(Skia, track, image, region)
        : { image, origin: [0, 0] };
    const [left, top, right, bottom] = imageRect;
    const scaleX = (right - left) / image.width();
    const scaleY = (bottom - top) / image.height();
    const cropLeft = left + crop.origin[0] * scaleX;
    const cropTop = top + crop.origin[1] * scaleY;
    const needsMipmaps =
        drawnWidth && image.width() > MAX_BILINEAR_REDUCTION * drawnWidth;
    return track(
        crop.image.makeShaderOptions(
            TileMode.Clamp,
            TileMode.Clamp,
            FilterMode.Linear,
            needsMipmaps ? MipmapMode.Linear : MipmapMode.None,
            track(Skia.Matrix([scaleX, 0, cropLeft, 0, scaleY, cropTop, 0, 0, 1]))
        )
    );
};

const createRuntimeShader = (
    { Skia },
    track,
    { sksl, uniforms, matrix },
    imageShader
) => {
    "worklet";
    const effect = track(Skia.RuntimeEffect.Make(sksl));
    const values = Array.from(
        { length: effect.getUniformCount() },
        (_, index) => uniforms[effect.getUniformName(index)]
    ).flat();
    return track(
        effect.makeShaderWithChildren(
            values,
            [imageShader],
            matrix && track(Skia.Matrix(matrix))
        )
    );
};

export const drawPass = (graphics, canvas, pass) => {
    "worklet";
    runWithDisposal((track) => {
        const imageShader = createImageShader(graphics, track, pass);
        const paint = track(graphics.Skia.Paint());
        paint.setAntiAlias(false);
        paint.setAlphaf(pass.opacity);
        paint.setShader(
            pass.shader
                ? createRuntimeShader(graphics, track, pass.shader, imageShader)
                : imageShader
        );
        canvas.drawRect(pass.rect, paint);
    });
};

/** Calls `draw(canvas)` on a surface of `color` and returns `convert(snapshot)`. */
export const renderImage = (graphics, { width, height, color, draw, convert }) => {
    "worklet";
    return runWithDisposal((track) => {
        const surface = track(graphics.createSurface(width, height));
        if (!surface) throw new Error(`Cannot create a ${width}x${height} surface`);

        const canvas = surface.getCanvas();
        canvas.clear(graphics.Skia.Color(color ?? "transparent"));
        draw(canvas);
        surface.flush();
        const result = convert(track(surface.makeImageSnapshot()));
        if (!result) throw new Error(`Cannot read back a ${width}x${height} surface`);
        return result;
    });
};

/** Draws one pass on a transparent image and returns the encoded file. */
export const encodePass = (graphics, { pass, width, height, format, quality }) => {
    "worklet";
    return renderImage(graphics, {
        width,
        height,
        draw: (canvas) => drawPass(graphics, canvas, pass),
        convert: (image) => image.encodeToBytes(graphics.ImageFormat[format], quality)
    });
};
