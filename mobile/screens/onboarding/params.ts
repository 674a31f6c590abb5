export type OnboardingParams = { Phone: undefined };
