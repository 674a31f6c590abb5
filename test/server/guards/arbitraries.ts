import fc from 'fast-check';

/** `numRuns` applies to each field of each request. */
export const FUZZ_OPTIONS = {
  seed: Number(process.env.FUZZ_SEED ?? 2030),
  numRuns: Number(process.env.FUZZ_RUNS ?? 8),
  // Requests change the server's state, so a shrunk input would not meet the same conditions.
  endOnFailure: true,
};

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
const UNUSED_IDS = [
  '00000000-0000-0000-0000-000000000000',
  'ffffffff-ffff-ffff-ffff-ffffffffffff',
  '7d9f3c1e-5b2a-4c8d-9e6f-0a1b2c3d4e5f',
];

// The edges of PostgreSQL's integer types, of a double, and of a JavaScript date.
const boundaryNumber = fc.constantFrom(
  ...[0, -1, 0.5, 2 ** 15, 2 ** 31 - 1, 2 ** 31, -(2 ** 31) - 1, 8.64e15 + 1],
  ...[Number.MAX_SAFE_INTEGER, Number.MIN_SAFE_INTEGER, 2 ** 63, Number.MAX_VALUE],
);

const INVISIBLE_CHARACTERS = [...'\0\udfff\ud800\ufeff\uffff\u202e\u200d\u0301\u009b\r\n'];
// These have a meaning in SQL patterns, array literals, text search, paths or spreadsheets.
const SYNTAX_FRAGMENTS = [...`%_\\'"{,&|!( `, ':*', '$1', '../', '=1+1'];

const textFragment = fc.constantFrom(
  ...INVISIBLE_CHARACTERS,
  ...SYNTAX_FRAGMENTS,
  ...['Ọ̀ṣun', 'ƙ', 'İ', 'ß', 'ﷺ', '０８', '٠٨', '👨‍👩‍👧‍👦', '__proto__', 'constructor', 'null'],
  // Each grows about 18-fold under Unicode compatibility normalisation.
  'ﷺ'.repeat(50),
);

const unusualText = fc.oneof(
  { arbitrary: fc.string({ unit: textFragment, minLength: 1, maxLength: 6 }), weight: 4 },
  fc.string({ unit: 'binary' }),
  fc
    .tuple(textFragment, fc.constantFrom(59, 139, 499))
    .map(([text, count]) => text.slice(0, 2).repeat(count)),
);

export const anyValue = fc.oneof(
  fc.constantFrom(undefined, null, true, '', [], {}, [null], { length: 1e9 }, { toString: 1 }),
  boundaryNumber,
  unusualText,
  fc.jsonValue({ maxDepth: 2 }),
);

const cursorPart = fc.oneof(boundaryNumber, fc.boolean(), fc.constantFrom(...UNUSED_IDS));
const forgedCursor = fc
  .oneof(cursorPart, fc.tuple(cursorPart, cursorPart))
  .map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'));

const boundaryDay = fc.constantFrom(
  '0000-01-01',
  '1900-01-01',
  '1969-12-31',
  '2030-02-30',
  '2032-02-29',
  '2199-12-31',
  '9999-12-31',
);

/** Returns values of the same kind as `valid`, which often pass validation and reach the handler. */
function createSameKindArbitrary(field, valid, knownIds) {
  if (field === 'cursor') return forgedCursor;
  if (typeof valid === 'number') return boundaryNumber;
  if (Array.isArray(valid))
    return fc.constantFrom(0, 2, 50, 300).map((count) => Array(count).fill(valid).flat());
  if (typeof valid !== 'string') return anyValue;
  if (UUID.test(valid)) return fc.constantFrom(valid.toUpperCase(), ...UNUSED_IDS, ...knownIds);
  if (/^\d{4}-\d\d-\d\d/.test(valid))
    return boundaryDay.map((day) => day + valid.slice(day.length));
  return fc.oneof(
    unusualText,
    unusualText.map((suffix) => valid + suffix),
  );
}

// Every field of the type gets these, whatever the seed.
const FIXED_EXAMPLES = {
  string: [`a${INVISIBLE_CHARACTERS.join('')}`, SYNTAX_FRAGMENTS.join('')],
  number: [2 ** 31, Number.MAX_SAFE_INTEGER],
};

/** Returns `{ arbitrary, examples }` for each field of `input`, at any depth, changing only it. */
export function listFieldMutations(input, knownIds) {
  return Object.entries(input).flatMap(([field, valid]) => {
    const replaceField = (value) => Object.assign(structuredClone(input), { [field]: value });
    const sameKind = createSameKindArbitrary(field, valid, knownIds);
    const own = {
      arbitrary: fc.oneof({ arbitrary: sameKind, weight: 2 }, anyValue),
      examples: FIXED_EXAMPLES[typeof valid] ?? [],
    };
    const nested = typeof valid === 'object' && valid ? listFieldMutations(valid, knownIds) : [];
    return [own, ...nested].map(({ arbitrary, examples }) => ({
      arbitrary: arbitrary.map(replaceField),
      examples: examples.map(replaceField),
    }));
  });
}

/** Returns an arbitrary for `file` with some bytes overwritten, and sometimes truncated. */
export const corruptFile = (file) =>
  fc
    .tuple(
      fc.array(fc.tuple(fc.nat(file.length - 1), fc.constantFrom(0, 1, 0x7f, 0xff)), {
        maxLength: 8,
      }),
      fc.option(fc.nat(file.length), { freq: 2, nil: undefined }),
    )
    .map(([overwrites, length]) => {
      const bytes = Buffer.from(file);
      for (const [index, byte] of overwrites) bytes[index] = byte;
      return bytes.subarray(0, length);
    });
