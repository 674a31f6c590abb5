import { useEffect, useEffectEvent, useState } from 'react';
import type { LocalFile } from '@/services/api/api-client';
import { useUploadMediaMutation } from '@/store/chats/api';
import { errorText } from '@/utils/errors';

/** Uploads photos one by one, so that they keep their order. One that fails waits to be retried. */
export function usePhotoUploads(onUploaded: (url: string) => void) {
  const [upload] = useUploadMediaMutation();
  const [waiting, setWaiting] = useState<{ file: LocalFile; share: number; problem?: string }[]>(
    [],
  );
  const next = waiting.find(({ problem }) => !problem)?.file;
  const report = useEffectEvent(onUploaded);

  const remove = (file: LocalFile) => setWaiting((all) => all.filter((one) => one.file !== file));

  useEffect(() => {
    if (!next) return;
    let wanted = true;
    const change = (changes: { share?: number; problem?: string }) =>
      wanted &&
      setWaiting((all) => all.map((one) => (one.file === next ? { ...one, ...changes } : one)));

    void upload({ file: next, onProgress: (share) => change({ share }) }).then(
      ({ data, error }) => {
        if (!data) return change({ problem: errorText(error) });
        if (!wanted) return;
        report(data.url);
        remove(next);
      },
    );
    return () => void (wanted = false);
  }, [next, upload]);

  const add = (files: LocalFile[]) =>
    setWaiting((all) => [...all, ...files.map((file) => ({ file, share: 0 }))]);
  const retry = (file: LocalFile) => {
    remove(file);
    add([file]);
  };
  return { waiting, busy: next !== undefined, add, retry, remove };
}
