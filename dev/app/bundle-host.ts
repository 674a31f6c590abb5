import { NativeModules } from 'react-native';

/**
 * Returns the host that served this bundle, which also runs the dev server. The manifest's
 * `hostUri` is set only in Expo Go; the bundle URL is also set in a debug build.
 */
export const getBundleHost = () =>
  new URL(NativeModules.SourceCode.getConstants().scriptURL).hostname;
