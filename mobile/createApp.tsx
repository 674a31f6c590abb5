import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { Provider } from 'react-redux';
import { KitProvider } from '@/components/shared';
import { ServicesContext } from '@/context/services';
import { AppNavigation } from '@/navigation/AppNavigation';
import { CrashBoundary } from '@/navigation/CrashBoundary';
import type { Services } from '@/services/services';
import { createStore } from '@/store/create-store';

/** The root component, bound to the services that an entry point hands in. */
export function createApp(services: Services) {
  void preventAutoHideAsync();
  const { store, watchServices } = createStore(services);

  return function App() {
    useEffect(() => watchServices(), []);
    return (
      <ServicesContext value={services}>
        <Provider store={store}>
          <KitProvider>
            <CrashBoundary>
              <AppNavigation />
            </CrashBoundary>
          </KitProvider>
        </Provider>
      </ServicesContext>
    );
  };
}
