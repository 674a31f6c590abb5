export type ProfileParams = {
  Profile: undefined;
  Verification: undefined;
  FeesAndLimits: undefined;
  ChangeNumber: undefined;
  Email: undefined;
  ChangePin: undefined;
  ForgotPin: undefined;
  DeleteAccount: undefined;
};
