import { registerRootComponent } from 'expo';
import { createApp } from '@/createApp';
import { createServices } from '@/services/create-services';
import { getBundleHost } from './bundle-host';
import { createLocalPush } from './local-push';

const port = process.env.EXPO_PUBLIC_API_PORT ?? '4000';
const services = createServices(`http://${getBundleHost()}:${port}`);

registerRootComponent(createApp({ ...services, push: createLocalPush(services.realtime) }));
