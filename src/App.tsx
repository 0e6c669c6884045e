import type {ReactElement} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {LaunchScene} from 'scenes/launch';
import {useLaunchViewModel} from 'scenes/launch/useLaunchViewModel';
import {AppShell} from 'scenes/shell';
import type {Services} from 'services/Services';
import {ServicesContext} from 'services/ServicesContext';

export function App({services}: {services: Services}): ReactElement {
  const {store, status, retry} = useLaunchViewModel(services);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          {store ? (
            <Provider store={store}>
              <AppShell />
            </Provider>
          ) : (
            <LaunchScene status={status} onRetry={retry} />
          )}
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
