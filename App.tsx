import {
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { RootNavigator } from './src/navigation/RootNavigator';
import { restoreStore, type RestoredStore } from './src/redux/restoreStore';
import { AppShell } from './src/screens/shell/AppShell';
import { renderThumbnail } from './src/utils/drawing/thumbnail';
import type { Services } from './src/utils/platform/services';

/** Builds the root component around the services of an entry point. */
export function createApp(services: Services): ComponentType {
  const restoration = restoreStore(services, renderThumbnail);

  return function App(): ReactElement | null {
    const [restored, setRestored] = useState<RestoredStore | null>(null);
    useEffect(() => {
      restoration.then(setRestored);
    }, []);
    useEffect(() => restored?.startPersistence(), [restored]);

    // Nothing renders before the draft is restored, so no empty canvas flashes.
    if (!restored) {
      return null;
    }
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <Provider store={restored.store}>
            <AppShell>
              <RootNavigator />
            </AppShell>
          </Provider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
