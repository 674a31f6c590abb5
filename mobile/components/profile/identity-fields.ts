import { addLagosDays, lagosDay } from '@zagaye/contract';

// No length limit: it would cut the end off a number that is pasted with spaces.
const ID_NUMBER = { inputMode: 'numeric', autoComplete: 'off', placeholder: '11 digits' } as const;

export const BVN_FIELD = {
  ...ID_NUMBER,
  name: 'bvn',
  label: 'BVN',
  hint: 'Forgot it? Dial *565*0# on your bank line.',
} as const;

export const NIN_FIELD = {
  ...ID_NUMBER,
  name: 'nin',
  label: 'NIN',
  hint: 'It is on your NIN slip, or dial *346#.',
} as const;

export const birthField = (now: Date) =>
  ({
    name: 'dateOfBirth',
    label: 'Date of birth',
    min: '1900-01-01',
    max: addLagosDays(lagosDay(now), -1),
  }) as const;
