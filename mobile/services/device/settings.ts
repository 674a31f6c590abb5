import { openSettings as openAppSettings } from 'expo-linking';

/** Opens the app's page in the system settings. Null where there is no such page to open. */
export const openSettings: (() => Promise<void>) | null = openAppSettings;
