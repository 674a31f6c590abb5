import { useState } from 'react';
import { useToast } from '@/components/ui';
import { pickPhotos, type PhotoSource } from '@/services/media/photos';

/** `pick` gives no photos if the user backs out, refuses the camera, or chooses an unreadable file. */
export function usePhotoPicker() {
  const toast = useToast();
  const [cameraDenied, setCameraDenied] = useState(false);

  async function pick(source: PhotoSource, max: number) {
    const picked = await pickPhotos(source, max).catch(() => {
      toast.error('We couldn’t read that photo. Choose another.');
      return [];
    });
    setCameraDenied(picked === 'denied');
    return picked === 'denied' ? [] : picked;
  }

  return { pick, cameraDenied, dismissDenial: () => setCameraDenied(false) };
}
