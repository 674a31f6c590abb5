import type { MediaSize } from '@zagaye/contract';
import { useMemo } from 'react';
import { useServices } from '@/context/services';

const MAX_ICON_POINTS = 64;

/** The address and credentials with which to load an uploaded photo or voice note. */
export function useMediaSource(url: string | null | undefined, size: MediaSize) {
  const { api } = useServices();
  return useMemo(
    () => (url ? api.mediaSource(size === 'full' ? url : `${url}?size=${size}`) : null),
    [api, url, size],
  );
}

/** The source of the smallest copy of a photo that is sharp in a square of `sidePoints`. */
export const useThumbnailSource = (url: string | null | undefined, sidePoints: number) =>
  useMediaSource(url, sidePoints <= MAX_ICON_POINTS ? 'icon' : 'thumb');
