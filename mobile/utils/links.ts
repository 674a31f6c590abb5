import { createURL } from 'expo-linking';
import { shareText } from '@/services/device';

/** Offers a link to an app path, such as `shops/<id>`, under a line of text. */
export const shareLink = (path: string, text: string) => shareText(`${text}\n${createURL(path)}`);
