import { ForgotPin } from '@/components/profile/ForgotPin';
import type { ScreenProps } from '@/navigation/types';

export function ForgotPinScreen({ navigation }: ScreenProps<'ForgotPin'>) {
  return <ForgotPin onDone={() => navigation.goBack()} />;
}
