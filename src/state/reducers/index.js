import { combineReducers } from "@reduxjs/toolkit";

import globeReducer from "./globeReducer";
import networkReducer from "./networkReducer";
import noticesReducer from "./noticesReducer";
import settingsReducer from "./settingsReducer";

export default combineReducers({
    globe: globeReducer,
    network: networkReducer,
    notices: noticesReducer,
    settings: settingsReducer
});
