import type { Input, Reply, Route } from '@zagaye/contract';

/** A photo or recording on this device. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface MediaSource {
  uri: string;
  headers: Record<string, string>;
}

/** The REST API. Every promise rejects with a Failure. */
export interface ApiClient {
  call<R extends Route>(route: R, input: Input<R>): Promise<Reply<R>>;
  /** `onProgress` hears the share that has been sent, from 0 to 1. */
  upload<R extends Route>(
    route: R,
    file: LocalFile,
    onProgress?: (share: number) => void,
  ): Promise<Reply<R>>;
  fetchText<R extends Route>(route: R, input: Input<R>): Promise<string>;
  /** What an image view or a player needs to load a `/media/...` path as this user. */
  mediaSource(path: string): MediaSource;
}
