import fc from "fast-check";
import { setTimeout as sleep } from "node:timers/promises";

import { DAY_MS } from "@/utils/durations";

import {
    LAYER_WIDTHS,
    PLACES,
    createFaultRun,
    getScanTimeOfGrayLevel
} from "./support/createFaultRun";
import { getLoadedFrames, getLoop, waitForLoop } from "./support/loops";

const STEP_DURATION_MS = 700;
const HTTP_FAULT_TYPES = ["stall", "reset", "truncated", "empty", "html", 403, 404, 500];

const FAULTS = {
    ...Object.fromEntries(
        HTTP_FAULT_TYPES.map((type) => [
            `HTTP ${type}`,
            ({ server }, pattern) => server.injectFault({ type, pattern, count: 3 })
        ])
    ),
    "new satellite": ({ server }) =>
        server.replaceSatellite({ satellite: "east", spacecraftNumber: 20 }),
    "full disk": ({ app }) => app.callService("fileSystem", "setIsDiskFull", true),
    "wrong clock": async ({ app }) => {
        const now = await app.page.evaluate(() => Date.now());
        await app.page.clock.setSystemTime(now - 400 * DAY_MS);
    },
    "kill during a write": async ({ app }) => {
        // The write never returns, so its partial file is there at the next launch.
        await app.page.evaluate(() => {
            const { services, store } = window.skyspool;
            services.fileSystem.move = () => new Promise(() => {});
            store.dispatch({ type: "loops/retryRequested" });
        });
        await sleep(STEP_DURATION_MS);
        await app.relaunch();
    }
};

const ACTIONS = {
    ...Object.fromEntries(
        Object.keys(LAYER_WIDTHS).map((layer) => [
            `select ${layer}`,
            ({ app }) => app.dispatch({ type: "globe/layerSelected", payload: { layer } })
        ])
    ),
    "toggle radar": ({ app }) => app.dispatch({ type: "loops/radarToggled" }),
    background: async ({ app }) => {
        await app.setIsForeground(false);
        await app.setIsForeground(true);
    },
    export: async ({ app }) => {
        const shareButton = app.page.getByRole("button", { name: "Share", exact: true });
        if (!(await shareButton.isEnabled())) return;
        await shareButton.click();
        await app.page.getByRole("button", { name: "Create video" }).click();
        await sleep(STEP_DURATION_MS);
        await app.setIsForeground(false);
        await app.setIsForeground(true);
        await app.page
            .getByRole("button", { name: "Close" })
            .click({ position: { x: 5, y: 5 } });
        await app.page.getByRole("dialog").waitFor({ state: "detached" });
    }
};

/** Every fault once, in a random order, each with a random target and user action. */
const createSteps = (seed) => {
    const faultNames = Object.keys(FAULTS);
    const length = { minLength: faultNames.length, maxLength: faultNames.length };
    const [[faults, patterns, actions]] = fc.sample(
        fc.tuple(
            fc.shuffledSubarray(faultNames, length),
            fc.array(fc.constantFrom(/./, /\.jpg/, /\/$|ows|\.nc/), length),
            fc.shuffledSubarray(
                [...Object.keys(ACTIONS), ...Object.keys(ACTIONS)],
                length
            )
        ),
        { seed, numRuns: 1 }
    );
    return faults.map((fault, index) => ({
        fault,
        pattern: patterns[index],
        action: actions[index]
    }));
};

const expectFrameToMatchTimestamp = async (run) => {
    const frame = await run.readDisplayedFrame();
    if (!frame) return;
    expect(getScanTimeOfGrayLevel(frame.grayLevel).slice(11, 16)).toBe(frame.utcTime);
};

let run;

afterEach(() => run.server.close());

test.each([1, 2])(
    "the app comes through every fault, with seed %i",
    async (seed) => {
        run = await createFaultRun();
        const { app, server } = run;
        await waitForLoop(app);

        for (const { fault, pattern, action } of createSteps(seed)) {
            await run.publishScan();
            await FAULTS[fault](run, pattern);
            await app.page.clock.fastForward("10:00");
            await ACTIONS[action](run);
            await sleep(STEP_DURATION_MS);
            await expectFrameToMatchTimestamp(run);
            await app.callService("fileSystem", "setIsDiskFull", false);
        }

        // Stalled requests time out first, and the next poll then finds a healthy feed.
        server.clearFaults();
        await app.page.clock.fastForward("00:20");
        await sleep(STEP_DURATION_MS);
        const newestScanTime = await run.publishScan();
        await app.page.clock.fastForward("10:00");

        const state = await app.waitForState((candidate) => {
            const loop = getLoop(candidate);
            const loadedFrames = getLoadedFrames(loop);
            return (
                loadedFrames.length === loop.frames.length &&
                loadedFrames.at(-1)?.scanTime === newestScanTime
            );
        });
        expect((await run.readDisplayedFrame()).utcTime).toBe(
            newestScanTime.slice(11, 16)
        );
        await expectFrameToMatchTimestamp(run);
        expect(getLoop(state).status).toBe("ready");
        expect(
            JSON.parse(await app.callService("storage", "getItem", "skyspool.places"))
                .data
        ).toEqual(PLACES);
    },
    400000
);
