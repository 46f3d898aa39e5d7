import { colors } from "../../src/theme.js";
import { toRadians } from "../../src/utils/geometry/math.js";
import { mixValues } from "../syntheticEarth/math.mjs";

// The mark is a globe with an S-shaped storm at its hub. An orbit unwinds from the globe
// like film from a spool and ends in a loop's frames. Lengths are in globe radii, and
// angles are in degrees, clockwise from the right.
const ORBIT_RADIUS = 1.3;
const ORBIT_WIDTH = 0.2;
const ORBIT_START_ANGLE = 20;
const ORBIT_END_ANGLE = 222;
const FRAME_ARCS = [
    [236, 253],
    [267, 279],
    [293, 299]
];
const NEWEST_FRAME_ANGLE = 317;
const STEP_COUNT = 200;

const GLOBE_GRADIENT = `
    <radialGradient id="globe" cx="0.3" cy="0.2" r="0.95">
        <stop offset="0" stop-color="${colors.accent}"/>
        <stop offset="0.45" stop-color="#1f7fe0"/>
        <stop offset="1" stop-color="#0a2a70"/>
    </radialGradient>`;

const getPoint = (radius, angle) => [
    radius * Math.cos(toRadians(angle)),
    radius * Math.sin(toRadians(angle))
];

/** `getSection(ratio)` returns the band's `{ angle, innerRadius, outerRadius }`. */
const drawBand = (getSection) => {
    const sections = Array.from({ length: STEP_COUNT + 1 }, (_, step) =>
        getSection(step / STEP_COUNT)
    );
    const points = [
        ...sections.map(({ angle, outerRadius }) => getPoint(outerRadius, angle)),
        ...sections
            .map(({ angle, innerRadius }) => getPoint(innerRadius, angle))
            .reverse()
    ];
    return `<polygon points="${points.join(" ")}"/>`;
};

const drawDot = (angle, radius) => {
    const [x, y] = getPoint(ORBIT_RADIUS, angle);
    return `<circle cx="${x}" cy="${y}" r="${radius}"/>`;
};

const drawStormArm = (startAngle) =>
    drawBand((ratio) => ({
        angle: startAngle + 215 * ratio,
        innerRadius: mixValues(0.15, 0.86, ratio ** 2.6),
        outerRadius: mixValues(0.355, 0.86, ratio ** 1.4)
    }));

const drawStorm = (color) => `
    <g fill="${color}">${drawStormArm(95)}${drawStormArm(275)}</g>
    <circle r="0.25" fill="none" stroke="${color}" stroke-width="0.21"/>`;

const drawFrame = ([startAngle, endAngle]) =>
    drawBand((ratio) => ({
        angle: mixValues(startAngle, endAngle, ratio),
        innerRadius: ORBIT_RADIUS - ORBIT_WIDTH / 2,
        outerRadius: ORBIT_RADIUS + ORBIT_WIDTH / 2
    })) +
    drawDot(startAngle, ORBIT_WIDTH / 2) +
    drawDot(endAngle, ORBIT_WIDTH / 2);

const drawOrbit = (color, newestFrameColor) => {
    const band = drawBand((ratio) => {
        const growth = Math.sin((ratio * Math.PI) / 2);
        const radius = mixValues(1.05, ORBIT_RADIUS, growth);
        return {
            angle: mixValues(ORBIT_START_ANGLE, ORBIT_END_ANGLE, ratio),
            innerRadius: radius - (growth * ORBIT_WIDTH) / 2,
            outerRadius: radius + (growth * ORBIT_WIDTH) / 2
        };
    });
    return `
        <g fill="${color}">
            ${band}${drawDot(ORBIT_END_ANGLE, ORBIT_WIDTH / 2)}
            ${FRAME_ARCS.map(drawFrame).join("")}
        </g>
        <g fill="${newestFrameColor}">${drawDot(NEWEST_FRAME_ANGLE, 0.17)}</g>`;
};

export const drawColorMark = () => `
    ${GLOBE_GRADIENT}
    <circle r="1" fill="url(#globe)"/>
    ${drawStorm("#ffffff")}
    ${drawOrbit(colors.accent, colors.sun)}`;

/** Android tints this version, so only its alpha channel matters. */
export const drawMonochromeMark = () => `
    <mask id="globe"><circle r="1" fill="#ffffff"/>${drawStorm("#000000")}</mask>
    <circle r="1" fill="#ffffff" mask="url(#globe)"/>
    ${drawOrbit("#ffffff", "#ffffff")}`;
