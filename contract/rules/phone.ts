import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

export const NIGERIAN_NUMBER_NEEDED = 'A Nigerian number is needed';

/** The E.164 form of a Nigerian mobile number, however it was typed or pasted; otherwise null. */
export function parseNigerianMobile(typed: string): string | null {
  const number = parsePhoneNumberFromString(
    typed.normalize('NFKC').replace(/^\s*00(?=234)/, '+'),
    'NG',
  );
  return number?.country === 'NG' && !number.ext && number.getType() === 'MOBILE'
    ? number.number
    : null;
}

/** +2348031234567 as 0803 123 4567. */
export const formatPhone = (e164: string) =>
  parsePhoneNumberFromString(e164)?.formatNational() ?? e164;
