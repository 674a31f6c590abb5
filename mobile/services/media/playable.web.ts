import type { AudioSource } from 'expo-audio';
import type { MediaSource } from '../api/api-client';

/** A browser's player can't send credentials, so the note is fetched for it. */
export async function toPlayable({ uri, headers }: MediaSource): Promise<AudioSource> {
  const response = await fetch(uri, { headers });
  if (!response.ok) throw new Error(`A voice note was answered with ${response.status}`);
  return { uri: URL.createObjectURL(await response.blob()) };
}
