import { act } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { DeviceEventEmitter, type AppStateStatus } from 'react-native';
import { pass } from './phone';

async function emitDeviceEvent(name: string, payload?: unknown) {
  await act(async () => DeviceEventEmitter.emit(name, payload));
  await pass();
}

export const setAppState = (state: AppStateStatus) => emitDeviceEvent('change', state);

/** Has no effect under the iOS preset. */
export const pressAndroidBackButton = () => emitDeviceEvent('hardwareBackPress');

/** Delivers a link to the running app. expo-linking also records it as the most recent link. */
export function openUrl(url: string) {
  jest.mocked(getLinkingURL).mockReturnValue(url);
  return emitDeviceEvent('url', { url });
}
