import type { AudioSource } from 'expo-audio';
import type { MediaSource } from '../api/api-client';

/** A phone's player streams, and sends the credentials itself. */
export const toPlayable = async (source: MediaSource): Promise<AudioSource> => source;
