import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';
import type { Response } from 'express';

export type CsvRow = (string | number | null)[];

/** Kobo as a number of naira that a spreadsheet can add up. */
export const nairaCell = (kobo: number) => kobo / 100;

// The library's own escaping would also turn a negative number into text.
const keepAsText = (text: string) =>
  /^\s*[=+\-@\uff1d\uff0b\uff0d\uff20]/.test(text) ? `'${text}` : text;

/** Streams a download. The byte-order mark keeps accents whole in Excel. */
export async function sendCsv(
  response: Response,
  filename: string,
  rows: Iterable<CsvRow> | AsyncIterable<CsvRow>,
) {
  response.attachment(filename);
  const writer = stringify({
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;\t]/,
    cast: { string: keepAsText },
  });
  await pipeline(rows, writer, response);
}
