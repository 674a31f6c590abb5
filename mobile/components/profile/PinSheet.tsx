import type { ReactNode } from 'react';

interface PinSheetProps {
  visible: boolean;
  title: string;
  children?: ReactNode;
  onSubmit: (pin: string) => Promise<unknown>;
  onClose: () => void;
}

export function PinSheet(_props: PinSheetProps) {
  return null;
}
