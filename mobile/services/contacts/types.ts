export type AddressBook =
  | { access: 'unavailable' | 'unasked' | 'denied' }
  /** Each Nigerian mobile number, in E.164, with the name it is saved under. */
  | { access: 'granted'; names: Map<string, string> };
