import {
  findFocusedRoute,
  getStateFromPath,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import { linkConfig } from './links';

/** Opens an app path, such as `orders/<id>`, above the current screen, so that Back returns to it. */
export function useOpenLink() {
  const navigation = useNavigation();
  return (path: string) => {
    const state = getStateFromPath(path, linkConfig);
    const target = state && findFocusedRoute(state);
    // A newer server may know paths that this app does not.
    if (!target) return;
    const isTab = state.routes.at(-1)?.name === 'Tabs';
    navigation.dispatch(
      isTab
        ? StackActions.popTo('Tabs', { screen: target.name })
        : StackActions.push(target.name, target.params),
    );
  };
}
