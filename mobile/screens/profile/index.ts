import type { Screens } from '@/navigation/types';
import { ChangeNumberScreen } from './ChangeNumberScreen';
import { ChangePinScreen } from './ChangePinScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { EmailScreen } from './EmailScreen';
import { FeesAndLimitsScreen } from './FeesAndLimitsScreen';
import { ForgotPinScreen } from './ForgotPinScreen';
import type { ProfileParams } from './params';
import { ProfileScreen } from './ProfileScreen';
import { VerificationScreen } from './VerificationScreen';

export const profileScreens: Screens<ProfileParams> = {
  Profile: ProfileScreen,
  Verification: VerificationScreen,
  FeesAndLimits: FeesAndLimitsScreen,
  ChangeNumber: ChangeNumberScreen,
  Email: EmailScreen,
  ChangePin: ChangePinScreen,
  ForgotPin: ForgotPinScreen,
  DeleteAccount: DeleteAccountScreen,
};
