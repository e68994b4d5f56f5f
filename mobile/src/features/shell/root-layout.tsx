import { DarkTheme, DefaultTheme, type Theme, ThemeProvider } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { watchAppFocus } from '@/platform/app-focus';
import { startCrashReports } from '@/platform/crash-reports';
import { watchInstallPrompt } from '@/platform/home-screen';
import { installOfflineShell } from '@/platform/offline-shell';
import { watchConnection } from '@/platform/online';
import { queryClient } from '@/platform/query-client';
import { restoreSession, useSession } from '@/platform/session';
import { Column } from '@/ui/column';
import { ConfirmHost } from '@/ui/confirm';
import { KeyboardProvider } from '@/ui/keyboard-space';
import { useColors, useScheme } from '@/ui/theme';
import { ToastHost } from '@/ui/toast';
import { AccountWatchers } from './account-watchers';
import { CrashBoundary } from './crash-boundary';
import { adoptFirstLook, endFirstLook } from './first-look';
import { GestureRoot } from './gesture-root';
import { fetchLaterScreens } from './later';
import { useRememberLink } from './return-link';
import { SIGNED_IN_ROUTES, SIGNED_OUT_ROUTES } from './routes';
import { Scene, STACK_PRESENTATION } from './scene';

function useNavigationTheme(): Theme {
  const { accent, page, ink, border, danger } = useColors();
  return {
    ...(useScheme() === 'dark' ? DarkTheme : DefaultTheme),
    colors: { primary: accent, background: page, card: page, text: ink, border, notification: danger },
  };
}

startCrashReports();
watchInstallPrompt();
void SplashScreen.preventAutoHideAsync();

function Routes({ signedIn }: { signedIn: boolean }): ReactElement {
  useRememberLink();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <>
      <Stack
        screenOptions={{ headerShown: false, presentation: STACK_PRESENTATION }}
        screenLayout={({ children }) => <Scene>{children}</Scene>}
      >
        <Stack.Protected guard={signedIn}>
          {SIGNED_IN_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!signedIn}>
          {SIGNED_OUT_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
      </Stack>
      {signedIn && <AccountWatchers />}
    </>
  );
}

export function RootLayout(): ReactElement {
  const session = useSession();
  const ready = session !== undefined;
  const navigationTheme = useNavigationTheme();
  useEffect(() => {
    adoptFirstLook();
    void restoreSession();
  }, []);
  useEffect(() => {
    if (!ready) return;
    endFirstLook();
    fetchLaterScreens();
    installOfflineShell();
  }, [ready]);
  useEffect(() => watchConnection(), []);
  useEffect(() => watchAppFocus(), []);
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider value={navigationTheme}>
        <StatusBar style="auto" />
        <GestureRoot>
          <KeyboardProvider>
            <Column>
              <CrashBoundary>{ready && <Routes signedIn={session !== null} />}</CrashBoundary>
              <ToastHost />
              <ConfirmHost />
            </Column>
          </KeyboardProvider>
        </GestureRoot>
      </ThemeProvider>
    </QueryClientProvider>
  );
}
