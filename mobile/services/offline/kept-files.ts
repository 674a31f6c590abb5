import { Directory, File, Paths } from 'expo-file-system';

// The system may empty the cache folder, and iOS moves the app's folders at each update: so an
// unsent file goes among the documents, and is remembered by name and not by address.
const folder = () => new Directory(Paths.document, 'outbox');

export async function keepFile(name: string, uri: string): Promise<void> {
  folder().create({ idempotent: true });
  await new File(uri).move(new File(folder(), name));
}

export async function keptFileUri(name: string): Promise<string | null> {
  const file = new File(folder(), name);
  return file.exists ? file.uri : null;
}

export async function dropKeptFile(name: string): Promise<void> {
  const file = new File(folder(), name);
  if (file.exists) file.delete();
}

export async function dropAllKeptFiles(): Promise<void> {
  if (folder().exists) folder().delete();
}
