import { Tabs } from "expo-router/js-tabs";

import TabBar from "./TabBar";

const TabLayout = () => (
    <Tabs
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
    >
        <Tabs.Screen name="index" options={{ title: "Globe" }} />
        <Tabs.Screen name="places" options={{ title: "Places" }} />
        <Tabs.Screen name="settings" options={{ title: "Settings" }} />
    </Tabs>
);

export default TabLayout;
