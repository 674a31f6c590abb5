import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { cleanupAsync, render } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import type { ComponentProps, ReactElement } from 'react';
import { Provider } from 'react-redux';
import { KitProvider } from '@/components/shared';
import { ServicesContext } from '@/context/services';
import { createApp } from '@/createApp';
import { SignedInStack } from '@/navigation/SignedInStack';
import type { StackParams } from '@/navigation/types';
import { createStore } from '@/store/create-store';
import { pass, type Phone } from './phone';

/** Launches the whole app, by a link such as `orders/<id>` if given. A second call is a restart. */
export async function renderApp(phone: Phone, link?: string) {
  await cleanupAsync();
  jest.mocked(getLinkingURL).mockReturnValue(link ? `zagaye://${link}` : null);
  const App = createApp(await phone.launch());
  render(<App />);
  await pass();
  await pass();
}

/** Draws one component as the signed-in user, with the store and the kit around it. */
export async function renderPart(
  phone: Phone,
  part: ReactElement,
  initialState?: ComponentProps<typeof NavigationContainer>['initialState'],
) {
  const services = await phone.launch();
  const { store, watchServices } = createStore(services);
  const navigation = createNavigationContainerRef<StackParams>();
  watchServices();
  await pass();
  render(
    <ServicesContext value={services}>
      <Provider store={store}>
        <KitProvider>
          <NavigationContainer ref={navigation} initialState={initialState}>
            {part}
          </NavigationContainer>
        </KitProvider>
      </Provider>
    </ServicesContext>,
  );
  await pass();
  return { store, navigation };
}

/** Opens one screen of the real stack, with no tabs beneath it. */
export const renderScreen = <Name extends keyof StackParams>(
  phone: Phone,
  name: Name,
  params?: StackParams[Name],
) => renderPart(phone, <SignedInStack />, { routes: [{ name, params }] });
