import { useMemo } from 'react';
import { useServices } from '@/context/services';

/** The address and credentials with which to load an uploaded photo or voice note. */
export function useMediaSource(url: string | null | undefined, size: 'thumb' | 'full') {
  const { api } = useServices();
  return useMemo(
    () => (url ? api.mediaSource(size === 'thumb' ? `${url}?size=thumb` : url) : null),
    [api, url, size],
  );
}
