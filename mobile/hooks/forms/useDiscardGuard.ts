import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from '@/components/shared';
import { useAppNavigation } from '../useAppNavigation';

/** Asks before a screen with unsaved changes is left. Call what it returns once they are saved. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const mayLeave =
      isSaved.current ||
      (await confirm({
        title: 'Discard your changes?',
        message: 'They have not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return () => {
    isSaved.current = true;
  };
}
