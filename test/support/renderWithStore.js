import { render } from "@testing-library/react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";

import SheetProvider from "@/components/Common/SheetProvider";
import { ServicesContext } from "@/hooks/useServices";
import { createStore } from "@/state";

import { createTestServices } from "./createTestServices";

const SAFE_AREA_METRICS = {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, bottom: 34, left: 0, right: 0 }
};

/** Renders `element` inside the app's providers, after dispatching `actions`. */
export const renderWithStore = (element, options = {}) => {
    const services = createTestServices(options.services);
    const store = options.store ?? createStore(services);
    options.actions?.forEach((action) => store.dispatch(action));

    const Providers = ({ children }) => (
        <ServicesContext value={services}>
            <Provider store={store}>
                <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
                    <GestureHandlerRootView>
                        <SheetProvider>{children}</SheetProvider>
                    </GestureHandlerRootView>
                </SafeAreaProvider>
            </Provider>
        </ServicesContext>
    );

    return { store, services, ...render(element, { wrapper: Providers }) };
};
