import { createReadStream } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { MediaStore } from '../ports/media-store';

/** Keeps uploads in a folder, which several servers can share over a network file system. */
export function createDiskMediaStore(folder: string): MediaStore {
  const root = path.resolve(folder);

  function fileFor(key: string) {
    const file = path.resolve(root, key);
    if (!file.startsWith(root + path.sep)) throw new Error('A media key points outside the store');
    return file;
  }

  return {
    async put(key, bytes) {
      const file = fileFor(key);
      await mkdir(path.dirname(file), { recursive: true, mode: 0o750 });
      // Flushed, so that the row written next never outlives its file in a power cut.
      await writeFile(file, bytes, { flush: true, mode: 0o640 });
    },
    read: (key, range) => createReadStream(fileFor(key), range),
    remove: async (key) => rm(fileFor(key), { force: true }),
  };
}
