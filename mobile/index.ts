import { registerRootComponent } from 'expo';
import { createApp } from './createApp';
import { createServices } from './services/create-services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('Set EXPO_PUBLIC_API_URL to the address of the Zagaye server.');

registerRootComponent(createApp(createServices(apiUrl)));
