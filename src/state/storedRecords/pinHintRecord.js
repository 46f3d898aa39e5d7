import { pinHintRestored } from "@/state/reducers/placesReducer";

export default {
    key: "pinHint",
    version: 1,
    // Losing it only shows the hint once more.
    isCache: true,
    selectData: (state) => state.places.isPinHintDismissed,
    createRestoreAction: pinHintRestored,
    parseData: (storedData) => ({ data: storedData === true, isIntact: true })
};
