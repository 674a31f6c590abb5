import { init } from '@sentry/react-native';
import Constants from 'expo-constants';
import { toAnonymousReport } from './anonymous-report';

/** Sends crashes to Sentry. Without a DSN, nothing starts and nothing is sent. */
export function startCrashReports(dsn: string | undefined) {
  if (!dsn) return;
  init({
    dsn,
    release: `zagaye@${Constants.expoConfig?.version}`,
    sendDefaultPii: false,
    // The native SDKs send reports of their own, which would not pass through `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    beforeSend: toAnonymousReport,
  });
}
