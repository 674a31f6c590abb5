export type ProfileParams = {
  Profile: undefined;
  Verification: undefined;
};
