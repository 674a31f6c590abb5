import Constants from 'expo-constants';

/** The computer that served this bundle, which also runs the dev server. */
export const bundleHost = () => Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
