import { PortalProvider } from "@gorhom/portal";
import { createContext, useState } from "react";
import { StyleSheet, View } from "react-native";

export const SetOpenSheetCountContext = createContext(null);

/**
 * Shows every Sheet above `children`. Android has no modal views, so this also hides
 * `children` from TalkBack while a sheet is open.
 */
const SheetProvider = ({ children }) => {
    const [openSheetCount, setOpenSheetCount] = useState(0);

    return (
        <SetOpenSheetCountContext value={setOpenSheetCount}>
            <PortalProvider>
                <View
                    // Otherwise each opening and closing reparents the native screens.
                    collapsable={false}
                    importantForAccessibility={
                        openSheetCount > 0 ? "no-hide-descendants" : "auto"
                    }
                    style={styles.screens}
                >
                    {children}
                </View>
            </PortalProvider>
        </SetOpenSheetCountContext>
    );
};

const styles = StyleSheet.create({
    screens: { flex: 1 }
});

export default SheetProvider;
