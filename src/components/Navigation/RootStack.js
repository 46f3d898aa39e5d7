import { DarkTheme, Stack, ThemeProvider } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect } from "react";
import { useSelector } from "react-redux";

import useLocationSync from "@/hooks/useLocationSync";
import { colors } from "@/theme";

const NAVIGATION_THEME = {
    ...DarkTheme,
    colors: { ...DarkTheme.colors, background: colors.screen, primary: colors.accent }
};

const RootStack = () => {
    const isOnboarded = useSelector((state) => state.settings.onboarded);

    useLocationSync();

    useEffect(() => {
        hideSplashScreen();
    }, []);

    return (
        <ThemeProvider value={NAVIGATION_THEME}>
            <Stack screenOptions={{ headerShown: false }}>
                <Stack.Protected guard={isOnboarded}>
                    <Stack.Screen name="(tabs)" options={{ animation: "fade" }} />
                    <Stack.Screen name="place/[id]" />
                </Stack.Protected>
                <Stack.Protected guard={!isOnboarded}>
                    <Stack.Screen name="onboarding" />
                </Stack.Protected>
            </Stack>
        </ThemeProvider>
    );
};

export default RootStack;
