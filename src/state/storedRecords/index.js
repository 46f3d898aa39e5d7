import backgroundFrameRecord from "./backgroundFrameRecord";
import loopsRecord from "./loopsRecord";
import pinHintRecord from "./pinHintRecord";
import placeCacheRecord from "./placeCacheRecord";
import placesRecord from "./placesRecord";
import settingsRecord from "./settingsRecord";

/**
 * Each record is stored as `{ version, data }` under `skyspool.<key>`, and has:
 * - `label`: its name in messages to the user.
 * - `isCache`: true when the data can be downloaded again, so damage needs no message.
 * - `selectData(state)`: the data to store. It is written when its identity changes.
 * - `parseData(storedData)`: `{ data, isIntact }` with every valid part; it may throw.
 * - `createRestoreAction(data)`: the action that puts the data into the state.
 */
export default [
    settingsRecord,
    placesRecord,
    pinHintRecord,
    placeCacheRecord,
    loopsRecord,
    backgroundFrameRecord
];
