import storedRecords from "@/state/storedRecords";

import { createMemoryStorage } from "../support/createMemoryStorage";
import { launchStore } from "../support/launchStore";
import version1 from "./storedFormatVersion1.json";

// The fixture is what released versions wrote. Never edit it: add one for a new version.
test.each(Object.keys(version1))("version 1 of %s opens whole", async (key) => {
    const items = Object.entries(version1).map(([name, data]) => [
        `skyspool.${name}`,
        JSON.stringify({ version: 1, data })
    ]);

    const store = await launchStore(createMemoryStorage(Object.fromEntries(items)));

    const record = storedRecords.find((candidate) => candidate.key === key);
    expect(record.selectData(store.getState())).toEqual(version1[key]);
});

test("every stored record has a fixture", () => {
    expect(storedRecords.map(({ key }) => key).sort()).toEqual(
        Object.keys(version1).sort()
    );
});
