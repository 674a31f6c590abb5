import { copyText } from './clipboard';
import type { ShareOutcome, TextFile } from './share-types';

const DOWNLOAD_START_MS = 10_000;

export async function shareText(text: string): Promise<ShareOutcome> {
  if (!navigator.share) return (await copyText(text)) ? 'copied' : 'dismissed';
  try {
    await navigator.share({ text });
    return 'shared';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'dismissed';
    throw error;
  }
}

export async function shareTextFile({ name, text, mimeType }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: `${mimeType};charset=utf-8` }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}
