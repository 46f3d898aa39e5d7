import pLimit from "p-limit";

import { noticeShown } from "./reducers/noticesReducer";
import storedRecords from "./storedRecords";

const getStorageKey = (record) => `skyspool.${record.key}`;

const parseRecord = (record, text) => {
    try {
        const { version, data } = JSON.parse(text);
        return version === record.version ? record.parseData(data) : { isIntact: false };
    } catch {
        return { isIntact: false };
    }
};

const writeRecord = (storage, record, data) =>
    storage.setItem(
        getStorageKey(record),
        JSON.stringify({ version: record.version, data })
    );

const restoreRecord = async (store, storage, record) => {
    const key = getStorageKey(record);
    const text = await storage.getItem(key);
    if (text === null) return;

    const { data, isIntact } = parseRecord(record, text);
    if (data !== undefined) store.dispatch(record.createRestoreAction(data));
    if (isIntact || record.isCache) return;

    await storage.setItem(`${key}.quarantine.${Date.now()}`, text);
    await writeRecord(storage, record, record.selectData(store.getState()));
    store.dispatch(
        noticeShown({
            message: `Some of your saved ${record.label} couldn’t be read. Skyspool set them aside and kept the rest.`
        })
    );
};

const writeRecordOnChange = (store, storage, record) => {
    const limit = pLimit(1);
    let latestData = record.selectData(store.getState());

    const writeLatestData = async () => {
        try {
            await writeRecord(storage, record, latestData);
        } catch {
            if (record.isCache) return;
            store.dispatch(
                noticeShown({
                    message: `Couldn’t save your ${record.label}. Free up some storage, then make the change again.`
                })
            );
        }
    };

    store.subscribe(() => {
        const data = record.selectData(store.getState());
        if (data === latestData) return;
        latestData = data;
        // A write that is already queued will pick up this change.
        if (limit.pendingCount === 0) limit(writeLatestData);
    });
};

const connectRecord = async (store, storage, record) => {
    try {
        await restoreRecord(store, storage, record);
    } catch {
        if (!record.isCache) {
            // The stored value has no copy, so it must not be overwritten.
            store.dispatch(
                noticeShown({
                    message: `Couldn’t open your saved ${record.label}. Changes won’t be saved until you restart Skyspool.`
                })
            );
            return;
        }
    }
    writeRecordOnChange(store, storage, record);
};

/** Restores every stored record into `store`, then writes each later change. */
export const connectStorage = (store, storage) =>
    Promise.all(storedRecords.map((record) => connectRecord(store, storage, record)));
