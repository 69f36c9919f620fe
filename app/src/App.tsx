import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { loadHomeSnapshots } from './api/homeCollections';
import { AppShell } from './AppShell';
import { LighthouseMark } from './components/common';
import { loadRuntime, type Runtime } from './runtime/runtime';
import { RuntimeContext } from './runtime/RuntimeContext';
import type { Services } from './services/services';
import { lightColors } from './theme';

export function App({ services }: { services: Services }): ReactElement {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  useEffect(() => {
    loadRuntime(services).then(async loadedRuntime => {
      await loadHomeSnapshots(loadedRuntime);
      setRuntime(loadedRuntime);
    });
  }, [services]);

  return (
    <SafeAreaProvider style={styles.root}>
      {runtime ? (
        <RuntimeContext value={runtime}>
          <QueryClientProvider client={runtime.queryClient}>
            <I18nextProvider i18n={runtime.i18n}>
              <AppShell />
            </I18nextProvider>
          </QueryClientProvider>
        </RuntimeContext>
      ) : (
        <View style={styles.launchScreen}>
          <LighthouseMark size={96} />
        </View>
      )}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  root: { backgroundColor: lightColors.brand },
  launchScreen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
