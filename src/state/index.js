import { configureStore } from "@reduxjs/toolkit";

import rootReducer from "./reducers";

export const createStore = (services) =>
    configureStore({
        reducer: rootReducer,
        middleware: (getDefaultMiddleware) =>
            getDefaultMiddleware({
                thunk: { extraArgument: services },
                // Both checks walk the whole state at every playback step.
                immutableCheck: false,
                serializableCheck: false
            })
    });
