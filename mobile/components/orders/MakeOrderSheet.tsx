import type { Person } from '@zagaye/contract';

interface MakeOrderSheetProps {
  buyer: Person;
  visible: boolean;
  onClose: () => void;
}

export function MakeOrderSheet(_props: MakeOrderSheetProps) {
  return null;
}
