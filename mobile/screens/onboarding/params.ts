import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type OnboardingParams = {
  Welcome: undefined;
  Code: { phone: string };
  Name: undefined;
  ChoosePin: undefined;
  Unlock: undefined;
  ForgotPin: undefined;
};

export type OnboardingProps<Name extends keyof OnboardingParams> = NativeStackScreenProps<
  OnboardingParams,
  Name
>;

const SIGN_UP_STEPS = ['Welcome', 'Code', 'Name', 'ChoosePin'] as const;

export const progressAt = (screen: (typeof SIGN_UP_STEPS)[number]) => ({
  step: SIGN_UP_STEPS.indexOf(screen) + 1,
  total: SIGN_UP_STEPS.length,
});
