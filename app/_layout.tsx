import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppProviders } from '@/components/shell/AppProviders';
import { ConnectionBanner } from '@/components/shell/ConnectionBanner';
import { purgeExpiredQueries } from '@/services/api/queryCache';
import { restoreSession } from '@/services/session/sessionActions';
import { useSessionStore } from '@/stores/useSessionStore';
import { fontAssets } from '@/theme/fontAssets';

export { CrashView as ErrorBoundary } from '@/components/shell/CrashView';

void SplashScreen.preventAutoHideAsync();

export default function AppLayout() {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isRestored = useSessionStore((state) => state.isRestored);
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const hasBusiness = useSessionStore((state) => Boolean(state.session?.business));
  const hasBranch = useSessionStore((state) => state.branchId !== null);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void restoreSession().then(purgeExpiredQueries);
  }, []);

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders>
      <StatusBar style="dark" />
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.root}>
        <ConnectionBanner />
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={hasBranch}>
            <Stack.Screen name="(main)" />
          </Stack.Protected>
          <Stack.Protected guard={!isSignedIn}>
            <Stack.Screen name="(auth)/sign-in" />
          </Stack.Protected>
          <Stack.Protected guard={isSignedIn && !hasBusiness}>
            <Stack.Screen name="(auth)/setup" />
          </Stack.Protected>
          <Stack.Protected guard={hasBusiness && !hasBranch}>
            <Stack.Screen name="(auth)/branch" />
          </Stack.Protected>
        </Stack>
      </SafeAreaView>
    </AppProviders>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
