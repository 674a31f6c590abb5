/** Whole naira as kobo, so that constants read as people say them. */
export const naira = (amount: number) => amount * 100;

/** ₦10,000, with kobo only where there are some. */
export function formatNaira(kobo: number): string {
  const size = Math.abs(kobo);
  const whole = String(Math.trunc(size / 100)).replace(/\B(?=(\d{3})+$)/g, ',');
  const fraction = size % 100 === 0 ? '' : `.${String(size % 100).padStart(2, '0')}`;
  return `${kobo < 0 ? '−' : ''}₦${whole}${fraction}`;
}

export type ParsedAmount = { kobo: number; problem?: never } | { kobo?: never; problem: string };

const CURRENCY_MARKS = /^(?:₦|ngn|n|#)\s*|\s*(?:naira|ngn)$/gi;
const DIRECTION_MARKS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const MAX_WHOLE_DIGITS = 12;

/** Reads an amount as people type it. It works on the digits, so no float ever rounds a kobo. */
export function parseNaira(typed: string): ParsedAmount {
  const text = typed
    .normalize('NFKC')
    .replace(DIRECTION_MARKS, '')
    .trim()
    .replace(CURRENCY_MARKS, '');
  if (text === '') return { problem: 'Enter an amount' };
  if (/^[-−]/.test(text)) return { problem: 'The amount must be more than ₦0' };

  const parts = /^([\d, ]*)(?:\.(\d*))?$/.exec(text);
  if (!parts || !/\d/.test(text)) return { problem: 'Write the amount in digits, like 2,500' };

  const [, grouped = '', fraction = ''] = parts;
  if (!/^(?:\d*|[1-9]\d{0,2}(?:[, ]\d{3})+)$/.test(grouped)) {
    return { problem: 'Commas go before three digits (2,500). Use a full stop for kobo (2.50)' };
  }
  if (fraction.length > 2) return { problem: 'Kobo has two digits at most, like 10.99' };

  const whole = grouped.replace(/\D/g, '');
  if (whole.length > MAX_WHOLE_DIGITS) return { problem: 'That amount is too large' };

  const kobo = Number(whole + fraction.padEnd(2, '0'));
  return kobo > 0 ? { kobo } : { problem: 'The amount must be more than ₦0' };
}
