import { preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import SheetProvider from "@/components/Common/SheetProvider";
import Toast from "@/components/Common/Toast";
import useLaunch from "@/hooks/useLaunch";
import { colors } from "@/theme";

import RootStack from "./RootStack";

preventAutoHideAsync();

const RootLayout = () => {
    const isReady = useLaunch();

    return (
        <GestureHandlerRootView style={styles.root}>
            <StatusBar style="light" />
            <SheetProvider>{isReady && <RootStack />}</SheetProvider>
            {isReady && <Toast />}
        </GestureHandlerRootView>
    );
};

const styles = StyleSheet.create({
    root: { flex: 1, overflow: "hidden", backgroundColor: colors.space }
});

export default RootLayout;
