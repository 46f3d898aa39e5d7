import { drawCaption } from "@/services/rendering/worklets/caption";

const GLYPH_WIDTH = 10.75;
const LINE_STYLE = { fontSize: 20, lineHeight: 24, color: "white" };
const STYLE = {
    title: LINE_STYLE,
    subtitle: LINE_STYLE,
    plateColor: "black",
    radius: 4,
    paddingX: 0,
    paddingY: 0,
    marginX: 0,
    marginY: 0
};

// Measures as the native font does. CanvasKit's getTextWidth keeps the fractions.
const createNativeFont = () => ({
    getGlyphIDs: (text) => Array.from(text, () => 1),
    getGlyphWidths: (glyphIds) => glyphIds.map(() => GLYPH_WIDTH),
    getTextWidth: (text) => text.length * Math.trunc(GLYPH_WIDTH),
    getMetrics: () => ({ ascent: -18, descent: 5 }),
    dispose: jest.fn()
});

test("the plate's width includes the fractions of glyph widths", () => {
    const Skia = {
        Color: jest.fn(),
        Font: createNativeFont,
        Paint: () => ({ setColor: jest.fn(), dispose: jest.fn() })
    };
    const canvas = {
        save: jest.fn(),
        translate: jest.fn(),
        scale: jest.fn(),
        drawRRect: jest.fn(),
        drawText: jest.fn(),
        restore: jest.fn()
    };
    const caption = { style: STYLE, title: "10:51 AM", subtitle: "NOAA" };

    drawCaption({ Skia }, canvas, { width: 400, height: 400 }, caption);

    const [plate] = canvas.drawRRect.mock.lastCall;
    expect(plate.rect.width).toBe(caption.title.length * GLYPH_WIDTH);
});
