import type { LocalFile } from './api-client';

export async function toFileForm({ uri, name, mimeType }: LocalFile): Promise<FormData> {
  const form = new FormData();
  // React Native streams a part described like this straight from the disk.
  form.append('file', { uri, name, type: mimeType } as unknown as Blob);
  return form;
}
