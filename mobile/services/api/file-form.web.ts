import type { LocalFile } from './api-client';

export async function toFileForm({ uri, name, mimeType }: LocalFile): Promise<FormData> {
  const bytes = await (await fetch(uri)).blob();
  const form = new FormData();
  form.append('file', new File([bytes], name, { type: mimeType }));
  return form;
}
