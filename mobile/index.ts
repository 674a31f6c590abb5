import { registerRootComponent } from 'expo';
import { createApp } from './createApp';
import { createServices } from './services/create-services';
import { startCrashReports } from './services/observability/crash-reports';

// metro.config.js fails the build if this is missing or invalid.
const apiUrl = process.env.EXPO_PUBLIC_API_URL!;

startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
registerRootComponent(createApp(createServices(apiUrl)));
