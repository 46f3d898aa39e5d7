import { runWithDisposal } from "./drawing.js";

// On a phone, font.getTextWidth rounds each glyph's width down to a whole pixel.
const measureText = (font, text) => {
    "worklet";
    const widths = font.getGlyphWidths(font.getGlyphIDs(text));
    return widths.reduce((sum, width) => sum + width, 0);
};

/** Draws the caption on a rounded plate in the lower left corner of an image of `size`. */
export const drawCaption = (
    { Skia },
    canvas,
    size,
    { typeface, style, title, subtitle }
) => {
    "worklet";
    runWithDisposal((track) => {
        const createPaint = (color) => {
            const paint = track(Skia.Paint());
            paint.setColor(Skia.Color(color));
            return paint;
        };
        const lines = [
            { text: title, ...style.title },
            { text: subtitle, ...style.subtitle }
        ].map((line) => ({ ...line, font: track(Skia.Font(typeface, line.fontSize)) }));

        const textWidth = Math.max(
            ...lines.map(({ font, text }) => measureText(font, text))
        );
        const width = textWidth + 2 * style.paddingX;
        const height =
            style.title.lineHeight + style.subtitle.lineHeight + 2 * style.paddingY;
        const scale = Math.min(1, (size.width - 2 * style.marginX) / width);

        canvas.save();
        canvas.translate(style.marginX, size.height - style.marginY - height * scale);
        canvas.scale(scale, scale);
        canvas.drawRRect(
            { rect: { x: 0, y: 0, width, height }, rx: style.radius, ry: style.radius },
            createPaint(style.plateColor)
        );
        let top = style.paddingY;
        lines.forEach(({ text, font, color, lineHeight }) => {
            const { ascent, descent } = font.getMetrics();
            const baseline = top + (lineHeight - ascent - descent) / 2;
            canvas.drawText(text, style.paddingX, baseline, createPaint(color), font);
            top += lineHeight;
        });
        canvas.restore();
    });
};
