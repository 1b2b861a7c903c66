import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ErrorBoundary } from './src/components/common/ErrorBoundary';
import { FlashMessageHost } from './src/components/common/FlashMessageHost';
import { AdaptersContext } from './src/context/AdaptersContext';
import { ConfirmProvider } from './src/context/ConfirmContext';
import { i18n } from './src/locales';
import { RootNavigator } from './src/navigation/RootNavigator';
import { createAppStore, persistSession } from './src/store';

/** adapters holds the HTTP client and the platform services: see AdaptersContext.js. */
export const App = ({ adapters }) => {
  const [store] = useState(() => createAppStore(adapters));
  useEffect(() => persistSession(store), [store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AdaptersContext value={adapters}>
          <Provider store={store}>
            <I18nextProvider i18n={i18n}>
              <ErrorBoundary>
                <ConfirmProvider>
                  <RootNavigator />
                </ConfirmProvider>
              </ErrorBoundary>
              <FlashMessageHost />
            </I18nextProvider>
          </Provider>
        </AdaptersContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
