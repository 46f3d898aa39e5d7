import { setTimeout as sleep } from "node:timers/promises";

const STEP_COUNT = 8;
const STEP_DURATION_MS = 16;
const LONG_PRESS_DURATION_MS = 900;
// A finger that rests before it lifts leaves no inertia.
const REST_DURATION_MS = 250;

const interpolate = (start, end, progress) => start + (end - start) * progress;

const getFingerPair = ([x, y], distance, degrees) => {
    const offsetX = (distance / 2) * Math.cos((degrees * Math.PI) / 180);
    const offsetY = (distance / 2) * Math.sin((degrees * Math.PI) / 180);
    return [
        [x - offsetX, y - offsetY],
        [x + offsetX, y + offsetY]
    ];
};

/** Resolves a target, which is an [x, y] point or a Playwright locator, to a point. */
const getPoint = async (target) => {
    if (Array.isArray(target)) return target;
    const { x, y, width, height } = await target.boundingBox();
    return [x + width / 2, y + height / 2];
};

/** Real touch input, through the Chrome DevTools Protocol. */
export const createTouchscreen = async (page) => {
    const client = await page.context().newCDPSession(page);

    const sendTouch = (type, points, timestamp) =>
        client.send("Input.dispatchTouchEvent", {
            type,
            timestamp,
            touchPoints: points.map(([x, y], id) => ({ x, y, id }))
        });

    // The page's own timer ends the hold, so its long-press timers have fired by then.
    const holdFingers = async (points, { holdUntil, holdMs = 0 }) => {
        await sendTouch("touchStart", points);
        await holdUntil?.();
        await page.evaluate(
            (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)),
            holdMs
        );
    };

    const moveFingers = async (getPoints, hold) => {
        const sendMove = (step) => sendTouch("touchMove", getPoints(step / STEP_COUNT));
        if (hold) await holdFingers(getPoints(0), hold);
        // The first events are sent at once, so that a busy page cannot see a long press.
        await Promise.all([
            !hold && sendTouch("touchStart", getPoints(0)),
            sendMove(1),
            sendMove(2)
        ]);
        for (let step = 3; step <= STEP_COUNT; step++) {
            await sendMove(step);
            await sleep(STEP_DURATION_MS);
        }
        await sleep(REST_DURATION_MS);
        await sendTouch("touchEnd", []);
    };

    return {
        // Both events are sent at once, with one timestamp (in seconds), so that a busy
        // page does not see a long press.
        tap: async (target) => {
            const point = await getPoint(target);
            const timestamp = Date.now() / 1000;
            await Promise.all([
                sendTouch("touchStart", [point], timestamp),
                sendTouch("touchEnd", [], timestamp)
            ]);
        },

        longPress: async (target) => {
            await holdFingers([await getPoint(target)], {
                holdMs: LONG_PRESS_DURATION_MS
            });
            await sendTouch("touchEnd", []);
        },

        drag: async (target, [deltaX, deltaY], hold) => {
            const [x, y] = await getPoint(target);
            await moveFingers(
                (progress) => [[x + deltaX * progress, y + deltaY * progress]],
                hold
            );
        },

        pinch: async (target, scale) => {
            const center = await getPoint(target);
            const startDistance = 140 / Math.sqrt(scale);
            await moveFingers((progress) =>
                getFingerPair(center, startDistance * interpolate(1, scale, progress), 0)
            );
        },

        rotate: async (target, clockwiseDegrees) => {
            const center = await getPoint(target);
            await moveFingers((progress) =>
                getFingerPair(center, 200, clockwiseDegrees * progress)
            );
        }
    };
};
