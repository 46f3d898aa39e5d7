import { preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import SheetProvider from "@/components/Common/SheetProvider";
import useLaunch from "@/hooks/useLaunch";
import { colors } from "@/theme";

import RootStack from "./RootStack";
import RouteToast from "./RouteToast";

preventAutoHideAsync();

const RootLayout = () => {
    const isReady = useLaunch();

    return (
        <GestureHandlerRootView style={styles.root}>
            <StatusBar style="light" />
            <SheetProvider>{isReady && <RootStack />}</SheetProvider>
            {isReady && <RouteToast />}
        </GestureHandlerRootView>
    );
};

const styles = StyleSheet.create({
    root: { flex: 1, overflow: "hidden", backgroundColor: colors.space }
});

export default RootLayout;
