import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from '@/components/shared';
import { useAppNavigation } from '../useAppNavigation';

const DISCARD_PROMPT = {
  title: 'Discard your changes?',
  message: 'They have not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

/** Asks before a screen with unsaved changes is left. Call what it returns once they are saved. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isSaved.current || (await confirm(DISCARD_PROMPT))) navigation.dispatch(data.action);
  });

  return () => {
    isSaved.current = true;
  };
}

/** Wraps a sheet's `onClose` so that it asks for confirmation while `hasChanges` is true. */
export function useGuardedClose(hasChanges: boolean, onClose: () => void) {
  const confirm = useConfirm();
  return async () => {
    if (!hasChanges || (await confirm(DISCARD_PROMPT))) onClose();
  };
}
