export const TILES_ASSET = require("@/assets/baseMap/tiles.pmtiles");

// Metro bundles only files that are required by a literal path.
export const GLYPH_ASSETS = {
    "0-255": require("@/assets/baseMap/glyphs/0-255.pbf"),
    "256-511": require("@/assets/baseMap/glyphs/256-511.pbf"),
    "512-767": require("@/assets/baseMap/glyphs/512-767.pbf"),
    "768-1023": require("@/assets/baseMap/glyphs/768-1023.pbf"),
    "1024-1279": require("@/assets/baseMap/glyphs/1024-1279.pbf"),
    "7680-7935": require("@/assets/baseMap/glyphs/7680-7935.pbf"),
    "8192-8447": require("@/assets/baseMap/glyphs/8192-8447.pbf")
};
