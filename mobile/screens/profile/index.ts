import type { Screens } from '@/navigation/types';
import type { ProfileParams } from './params';

export const profileScreens: Screens<ProfileParams> = {
  Profile: () => null,
  Verification: () => null,
};
