import { setImmediate as waitForWrites } from "node:timers/promises";

import { createStore } from "@/state";
import { connectStorage } from "@/state/persistence";

/** Resolves with a store restored from `storage`, after an earlier store's writes. */
export const launchStore = async (storage, services = {}) => {
    await waitForWrites();
    const store = createStore(services);
    await connectStorage(store, storage);
    return store;
};

export const getQuarantinedTexts = (storage) =>
    [...storage.items]
        .filter(([key]) => key.includes("quarantine"))
        .map(([, text]) => text);
