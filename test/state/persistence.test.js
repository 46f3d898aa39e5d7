import { DEFAULT_SETTINGS, settingsChanged } from "@/state/reducers/settingsReducer";

import { createMemoryStorage } from "../support/createMemoryStorage";
import { getQuarantinedTexts, launchStore } from "../support/launchStore";

const KEY = "skyspool.settings";

const changeSettings = async (store, changes) => {
    store.dispatch(settingsChanged(changes));
    await new Promise(setImmediate);
};

const getNoticeMessage = (store) => store.getState().notices.current?.message;

test("a change survives a relaunch", async () => {
    const storage = createMemoryStorage();
    await changeSettings(await launchStore(storage), { tempUnit: "C" });

    const store = await launchStore(storage);

    expect(store.getState().settings.tempUnit).toBe("C");
});

test("a first launch writes nothing", async () => {
    const storage = createMemoryStorage();

    await launchStore(storage);

    expect(storage.items.size).toBe(0);
});

describe.each([
    ["malformed JSON", '{"version":1,"da'],
    ["an unknown version", '{"version":99,"data":{}}'],
    ["null data", '{"version":1,"data":null}']
])("a record with %s", (name, text) => {
    test("is quarantined unchanged", async () => {
        const storage = createMemoryStorage({ [KEY]: text });

        await launchStore(storage);

        expect(getQuarantinedTexts(storage)).toEqual([text]);
    });

    test("is reported to the user", async () => {
        const store = await launchStore(createMemoryStorage({ [KEY]: text }));

        expect(getNoticeMessage(store)).toContain("settings couldn’t be read");
    });
});

test("an invalid field takes its default, and the other fields are kept", async () => {
    const data = { ...DEFAULT_SETTINGS, tempUnit: "C", loopLength: 500 };
    const storage = createMemoryStorage({ [KEY]: JSON.stringify({ version: 1, data }) });

    const store = await launchStore(storage);

    expect(store.getState().settings).toEqual({ ...DEFAULT_SETTINGS, tempUnit: "C" });
});

test("a record that cannot be read is not overwritten", async () => {
    const storage = createMemoryStorage({ [KEY]: "stored value" });
    storage.getItem = () => Promise.reject(new Error("EIO"));

    await changeSettings(await launchStore(storage), { tempUnit: "C" });

    expect(storage.items.get(KEY)).toBe("stored value");
});

test("a failed write is reported to the user", async () => {
    const storage = createMemoryStorage();
    const store = await launchStore(storage);
    storage.setItem = () => Promise.reject(new Error("ENOSPC"));

    await changeSettings(store, { tempUnit: "C" });

    expect(getNoticeMessage(store)).toContain("Couldn’t save your settings");
});

test("a damaged cache record is ignored without a message", async () => {
    const store = await launchStore(createMemoryStorage({ "skyspool.loops": "{" }));

    expect(getNoticeMessage(store)).toBeUndefined();
});
