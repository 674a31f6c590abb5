import type { Bank, BankAccount } from '@zagaye/contract';

export const OTHER_BANKS: Bank[] = [
  { code: '044', name: 'Access Bank' },
  { code: '050', name: 'Ecobank' },
  { code: '214', name: 'FCMB' },
  { code: '070', name: 'Fidelity Bank' },
  { code: '011', name: 'First Bank' },
  { code: '058', name: 'GTBank' },
  { code: '221', name: 'Stanbic IBTC' },
  { code: '232', name: 'Sterling Bank' },
  { code: '033', name: 'UBA' },
  { code: '032', name: 'Union Bank' },
  { code: '035', name: 'Wema Bank' },
  { code: '057', name: 'Zenith Bank' },
];

const GIVEN_NAMES = ['ADAEZE', 'BABATUNDE', 'FATIMA', 'IBRAHIM', 'NKECHI', 'OLUMIDE', 'YETUNDE'];
const SURNAMES = ['ABUBAKAR', 'ADEBAYO', 'DANJUMA', 'NWOSU', 'OKORO'];

/** The same number always has the same holder. A number that ends in 000 has none. */
export function holderOf({ bankCode, accountNumber }: BankAccount): string | null {
  if (accountNumber.endsWith('000') || !OTHER_BANKS.some(({ code }) => code === bankCode)) {
    return null;
  }
  const pick = (names: string[]) => names[Number(accountNumber) % names.length];
  return `${pick(GIVEN_NAMES)} ${pick(SURNAMES)}`;
}
