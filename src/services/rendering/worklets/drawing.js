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

export const drawPass = (graphics, canvas, pass) => {
    "worklet";
    const { Skia, FilterMode, MipmapMode, TileMode } = graphics;
    runWithDisposal((track) => {
        const data = track(Skia.Data.fromBytes(pass.bytes));
        const image = track(Skia.Image.MakeImageFromEncoded(data));
        if (!image) {
            throw new Error(`Cannot decode an image of ${pass.bytes.length} bytes`);
        }

        const crop = pass.region
            ? cropImage(Skia, track, image, pass.region)
            : { image, origin: [0, 0] };
        const needsMipmaps =
            pass.drawnWidth !== null &&
            image.width() > MAX_BILINEAR_REDUCTION * pass.drawnWidth;
        const imageShader = track(
            crop.image.makeShaderOptions(
                TileMode.Clamp,
                TileMode.Clamp,
                FilterMode.Linear,
                needsMipmaps ? MipmapMode.Linear : MipmapMode.None
            )
        );

        const effect = track(Skia.RuntimeEffect.Make(pass.sksl));
        const uniforms = {
            ...pass.uniforms,
            cropOrigin: crop.origin,
            imageSize: [image.width(), image.height()]
        };
        const values = Array.from(
            { length: effect.getUniformCount() },
            (_, index) => uniforms[effect.getUniformName(index)]
        ).flat();

        const paint = track(Skia.Paint());
        paint.setAntiAlias(false);
        paint.setAlphaf(pass.opacity);
        paint.setShader(track(effect.makeShaderWithChildren(values, [imageShader])));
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
