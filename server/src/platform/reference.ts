import { randomInt } from 'node:crypto';

// Crockford's base 32: no letter that can be misread when a receipt is read out over the phone.
const ALPHABET = '0123456789abcdefghjkmnpqrstvwxyz';
const LENGTH = 16;

/** A new reference for a call to the partner: 80 random bits. */
export const newReference = () =>
  Array.from({ length: LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
