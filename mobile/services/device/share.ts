import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { ShareOutcome, TextFile } from './share-types';

export async function shareText(text: string): Promise<ShareOutcome> {
  const { action } = await Share.share({ message: text });
  return action === Share.dismissedAction ? 'dismissed' : 'shared';
}

export async function shareTextFile({ name, text, mimeType }: TextFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  // As bytes: a native string can drop the byte order mark by which Excel recognises UTF-8.
  file.write(new TextEncoder().encode(text));
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
