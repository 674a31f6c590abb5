import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { formatPhone } from '@zagaye/contract';
import { BANK_NAME } from '../../dev/server/bank/terms';
import { TEST_LOGINS } from '../../dev/server/seed/cast';

const DEV_ONLY_STRINGS = [
  BANK_NAME,
  'practice_bank',
  'practice-',
  ...Object.values(TEST_LOGINS).flatMap(({ name, phone, bvn, nin }) => [
    name,
    phone.replace('+234', ''),
    formatPhone(phone),
    bvn,
    nin,
  ]),
];

/** Returns the test logins and stand-in identifiers that occur in any file under `directory`. */
export async function findDevOnlyStrings(directory: string) {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  const contents = await Promise.all(
    entries
      .filter((entry) => entry.isFile())
      .map((file) => readFile(path.join(file.parentPath, file.name))),
  );
  return DEV_ONLY_STRINGS.filter((text) => contents.some((content) => content.includes(text)));
}
