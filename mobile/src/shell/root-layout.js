import { useIsRestoring } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { DarkTheme, Stack, ThemeProvider } from "expo-router";
import { hide as hideSplash } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { KeyboardAvoidingView, StyleSheet } from "react-native";
import { ToastHost } from "@/components/toast-host";
import { colors } from "@/design/tokens";
import { useFreshService } from "@/hooks/use-service";
import { watchConnectivity } from "@/services/connectivity";
import { persistOptions, queryClient } from "@/services/query-client";
import { stageOf, useSession } from "@/state/session";
import { OfflineFrame } from "./offline-frame";
import { useStackOptions } from "./use-stack-options";

const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page } };

function Gate() {
  const stage = useSession(stageOf);
  useFreshService();
  useEffect(() => void hideSplash(), []);

  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Protected guard={stage === "rider"}>
        <Stack.Screen name="(rider)" />
      </Stack.Protected>
      <Stack.Protected guard={stage === "signedOut"}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
      <Stack.Protected guard={stage === "newcomer"}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
      <Stack.Protected guard={stage === "leaving"}>
        <Stack.Screen name="keep-account" />
      </Stack.Protected>
    </Stack>
  );
}

function WhenRestored({ children }) {
  const restoringCache = useIsRestoring();
  const restoredSession = useSession((session) => session.restored);
  return restoredSession && !restoringCache ? children : null;
}

export function RootLayout() {
  useEffect(watchConnectivity, []);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <ThemeProvider value={theme}>
        <StatusBar style="light" />
        <WhenRestored>
          {/* At the root because it assumes a y offset of 0: below a banner its padding would be too small. */}
          <KeyboardAvoidingView testID="app-root" behavior="padding" style={styles.root}>
            <OfflineFrame>
              <Gate />
              <ToastHost />
            </OfflineFrame>
          </KeyboardAvoidingView>
        </WhenRestored>
      </ThemeProvider>
    </PersistQueryClientProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page }
});
