import { useToast } from '@/components/ui';
import { shareLink } from '@/utils/links';

export function useShareLink() {
  const toast = useToast();
  return async (path: string, text: string) => {
    if ((await shareLink(path, text)) === 'copied') toast.success('Link copied');
  };
}
