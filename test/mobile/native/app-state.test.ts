import { AppState } from 'react-native';
import { selectForeground } from '@/store/connection';
import { createStore } from '@/store/create-store';
import { createPhone, setAppState } from '../../support/app';

test('the store is in the foreground after Android recreates the activity', async () => {
  const { store, watchServices } = createStore(await createPhone().launch());
  const unsubscribe = watchServices();
  await setAppState('background');
  unsubscribe();

  AppState.currentState = 'active';
  watchServices();

  expect(selectForeground(store.getState())).toBe(true);
});
