import { ExpoRoot } from "expo-router";
import { Provider } from "react-redux";

import { ServicesContext } from "@/hooks/useServices";

const routes = require.context("../app");

const App = ({ services, store }) => (
    <ServicesContext value={services}>
        <Provider store={store}>
            <ExpoRoot context={routes} />
        </Provider>
    </ServicesContext>
);

export default App;
