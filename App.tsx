/** The whole app. Each entry point hands it the adapters of its platform. */
import {
  notifyManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { i18n } from './src/i18n';
import { Start } from './src/navigation/Start';
import type { Platform } from './src/platform/platform';
import { useIsDark } from './src/theme/palette';

// Everything is read from the device, so nothing waits for a network or is asked for twice.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: Infinity },
    mutations: { networkMode: 'always' },
  },
});

// With the default timer, a second tap can arrive before its button has heard that the first is at work.
notifyManager.setScheduler(notify => Promise.resolve().then(notify));

export function App({ platform }: { platform: Platform }): ReactElement {
  const dark = useIsDark();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <QueryClientProvider client={queryClient}>
            <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
            <Start platform={platform} />
          </QueryClientProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
