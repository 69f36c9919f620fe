import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { usePlaceDownload } from './api/usePlaces';
import { ErrorBoundary, ToastHost } from './components/common';
import { RootNavigator } from './navigation/RootNavigator';
import { useNotificationConnection } from './notifications/useNotificationConnection';
import { useStores } from './runtime/RuntimeContext';
import { useDeviceEvents } from './runtime/useDeviceEvents';
import { useSaveFailureToast } from './runtime/useSaveFailureToast';
import { CrashScreen } from './screens/crash/CrashScreen';
import { darkTheme, lightTheme, ThemeContext } from './theme';

/** Applies the theme, runs the app-wide effects and mounts the navigator. */
export function AppShell(): ReactElement {
  const themeMode = useStore(useStores().settings, state => state.themeMode);
  const systemScheme = useColorScheme();
  const isDark = (themeMode === 'system' ? systemScheme : themeMode) === 'dark';
  useDeviceEvents();
  usePlaceDownload();
  useNotificationConnection();
  useSaveFailureToast();

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <ErrorBoundary Fallback={CrashScreen}>
        <NavigationContainer theme={isDark ? DarkTheme : DefaultTheme}>
          <RootNavigator />
        </NavigationContainer>
      </ErrorBoundary>
      <ToastHost />
    </ThemeContext>
  );
}
