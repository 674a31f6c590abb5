import { BackHandler } from 'react-native';

/** Calls back with each key typed outside a text field. Phones report none. */
export function listenForKeys(_onKey: (key: string) => void): () => void {
  return () => {};
}

/** `onPress` returns true if it handled Android's back button. Returns the unsubscribe function. */
export function listenForBackButton(onPress: () => boolean): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', onPress);
  return () => subscription.remove();
}
