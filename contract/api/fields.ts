import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { formatNaira, parseNaira } from '../rules/naira';
import { NIGERIAN_NUMBER_NEEDED, parseNigerianMobile } from '../rules/phone';

// Lower case, as PostgreSQL returns them, so that ids compare equal in code too.
export const id = z.uuid().toLowerCase();
export const instant = z.iso.datetime();
export const kobo = z.int();

export const day = z.iso
  .date('Enter a real date')
  .refine((value) => value >= '1900' && value < '2200', 'Enter a real date');

export const pin = z.string('Enter your 4-digit PIN').regex(/^\d{4}$/, 'A PIN has 4 digits');

export const phone = z.string(NIGERIAN_NUMBER_NEEDED).transform((typed, check) => {
  const number = parseNigerianMobile(typed);
  if (number) return number;
  check.addIssue({
    code: 'custom',
    message: NIGERIAN_NUMBER_NEEDED,
    params: { code: 'invalid_phone' },
  });
  return z.NEVER;
});

export function amountBetween(label: string, minKobo: number, maxKobo: number) {
  const message = `${label} must be between ${formatNaira(minKobo)} and ${formatNaira(maxKobo)}`;
  return z.int(message).min(minKobo, message).max(maxKobo, message);
}

/** For forms: typed naira in, kobo out. Pipe it into the field's own kobo schema. */
export const typedNaira = z.string().transform((typed, check) => {
  const amount = parseNaira(typed);
  if (amount.problem === undefined) return amount.kobo;
  check.addIssue({ code: 'custom', message: amount.problem });
  return z.NEVER;
});

// Control characters and halves of surrogate pairs show nothing, and PostgreSQL refuses some.
const UNSTORABLE = /[\u0000-\u0008\u000b-\u001f\u007f\ud800-\udfff]/gu;
// These would let a name reorder the amount printed beside it.
const DIRECTION_OVERRIDES = /[\u202a-\u202e\u2066-\u2069]/g;
const VISIBLE = /[^\s\u200b-\u200f\u2060]/;
// One character can be piled high with accents; a family emoji, the longest real one, has 15 units.
const MAX_UNITS_PER_CHARACTER = 16;

interface TextRules {
  max: number;
  mayBeEmpty?: boolean;
  multiline?: boolean;
}

/** Text that a person wrote: cleaned, trimmed, and counted as people count characters. */
export function text(label: string, { max, mayBeEmpty = false, multiline = false }: TextRules) {
  const fits = (value: string) =>
    value.length <= max ||
    (value.length <= max * MAX_UNITS_PER_CHARACTER && countGraphemes(value) <= max);

  return z
    .string(`${label} is needed`)
    .overwrite((value) => value.replace(UNSTORABLE, ''))
    .overwrite((value) =>
      multiline ? value : value.replace(DIRECTION_OVERRIDES, '').replace(/\s+/g, ' '),
    )
    .trim()
    .refine((value) => mayBeEmpty || VISIBLE.test(value), `${label} is needed`)
    .refine(fits, `${label} can have ${max.toLocaleString('en')} characters at most`)
    .meta({ maxLength: max });
}

export const name = text('A name', { max: LIMITS.nameCharacters });
export const note = text('A note', { max: LIMITS.noteCharacters, mayBeEmpty: true });
export const searchText = text('A search', { max: LIMITS.nameCharacters, mayBeEmpty: true });

export const byId = z.object({ id });

const pageSize = `A page has between 1 and ${LIMITS.pageRows} rows`;

export const PageQuery = z.object({
  cursor: z.string().max(400).optional(),
  limit: z.coerce
    .number<number>(pageSize)
    .int(pageSize)
    .min(1, pageSize)
    .max(LIMITS.pageRows, pageSize)
    .default(30),
});

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** What any user may see of another. */
export const Person = z
  .object({ id, displayName: z.string(), photoUrl: z.string().nullable() })
  .meta({ id: 'Person' });
export type Person = z.infer<typeof Person>;
