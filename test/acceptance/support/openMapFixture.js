import sharp from "sharp";

import { openApp } from "./openApp";

export const FIXTURE_STYLE = {
    version: 8,
    projection: { type: "globe" },
    transition: { duration: 0 },
    glyphs: "file:///documents/glyphs/{fontstack}/{range}.pbf",
    sources: {},
    layers: [{ id: "ocean", type: "background", paint: { "background-color": "#00f" } }]
};

// Runs in the page. A prop whose value is "record" or "stop" becomes an event handler.
const installFixture = () => {
    const { services, react } = window.skyspool;
    const root = react.createRoot(document.getElementById("root"));
    const events = [];
    const cameraRef = { current: null };

    const createProp = (type, [name, value]) => {
        if (value !== "record" && value !== "stop") return [name, value];
        const recordEvent = (event) => {
            events.push({ type, name, ...event.nativeEvent });
            if (value === "stop") event.stopPropagation();
        };
        return [name, recordEvent];
    };

    const createNode = ([type, props, ...children]) => {
        const entries = Object.entries(props).map((entry) => createProp(type, entry));
        if (type === "Camera") entries.push(["ref", cameraRef]);
        return react.createElement(
            services.mapLibre[type],
            Object.fromEntries(entries),
            ...children.map(createNode)
        );
    };

    window.fixture = {
        events,
        cameraRef,
        render: (node) => root.render(createNode(node))
    };
};

/**
 * Opens the preview with only the MapLibre stand-in. `renderMap` takes its children as
 * `[componentName, props, ...children]` arrays.
 */
export const openMapFixture = async ({ options, ...appOptions } = {}) => {
    const app = await openApp({
        ...appOptions,
        options: { ...options, rendersApp: false }
    });
    await app.page.evaluate(installFixture);

    const renderMap = ({ mapProps, cameraProps, children = [] } = {}) =>
        app.page.evaluate(
            (node) => window.fixture.render(node),
            [
                "Map",
                { mapStyle: FIXTURE_STYLE, androidView: "texture", ...mapProps },
                [
                    "Camera",
                    {
                        initialViewState: { center: [0, 0], zoom: 2 },
                        maxZoom: 10,
                        ...cameraProps
                    }
                ],
                ...children
            ]
        );

    const writeImage = async (uri, { color = "#f00", width = 16, height = 16 } = {}) => {
        const create = { width, height, channels: 4, background: color };
        const bytes = await sharp({ create }).png().toBuffer();
        await app.callService("fileSystem", "writeBytes", uri, [...bytes]);
    };

    const getEvents = () => app.page.evaluate(() => window.fixture.events);

    return { ...app, renderMap, writeImage, getEvents };
};
