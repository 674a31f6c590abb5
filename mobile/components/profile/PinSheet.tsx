import type { ReactNode } from 'react';
import { Sheet } from '@/components/shared';
import { useAppNavigation } from '@/hooks';
import { PinPrompt } from './PinPrompt';

interface PinSheetProps {
  visible: boolean;
  title: string;
  /** What the PIN will agree to. It stands above the pad. */
  children?: ReactNode;
  /** Whatever it rejects with is shown on the pad. On success, close the sheet yourself. */
  onSubmit: (pin: string) => Promise<unknown>;
  onClose: () => void;
}

export function PinSheet({ children, onSubmit, ...sheet }: PinSheetProps) {
  const navigation = useAppNavigation();

  function resetPin() {
    sheet.onClose();
    navigation.navigate('ForgotPin');
  }

  return (
    <Sheet {...sheet}>
      {children}
      <PinPrompt onSubmit={onSubmit} onForgot={resetPin} />
    </Sheet>
  );
}
