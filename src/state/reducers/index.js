import { combineReducers } from "@reduxjs/toolkit";

import exportReducer from "./exportReducer";
import globeReducer from "./globeReducer";
import locationReducer from "./locationReducer";
import loopsReducer from "./loopsReducer";
import networkReducer from "./networkReducer";
import noticesReducer from "./noticesReducer";
import placesReducer from "./placesReducer";
import playbackReducer from "./playbackReducer";
import settingsReducer from "./settingsReducer";
import stagingReducer from "./stagingReducer";
import surroundingsReducer from "./surroundingsReducer";
import weatherReducer from "./weatherReducer";

export default combineReducers({
    export: exportReducer,
    globe: globeReducer,
    location: locationReducer,
    loops: loopsReducer,
    network: networkReducer,
    notices: noticesReducer,
    places: placesReducer,
    playback: playbackReducer,
    settings: settingsReducer,
    staging: stagingReducer,
    surroundings: surroundingsReducer,
    weather: weatherReducer
});
