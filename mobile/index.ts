import { registerRootComponent } from 'expo';
import { createApp } from './createApp';
import { createServices } from './services/create-services';
import { startCrashReports } from './services/observability/crash-reports';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('Set EXPO_PUBLIC_API_URL to the address of the Zagaye server.');

startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
registerRootComponent(createApp(createServices(apiUrl)));
