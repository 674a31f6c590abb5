import { name, text } from '@zagaye/contract';
import { expect, it } from 'vitest';

it.each([
  ['  Ada \n Obi ', 'Ada Obi'],
  ['Ada\u0000 Obi', 'Ada Obi'],
  ['Ada\ud800', 'Ada'],
  ['\u202eAda', 'Ada'],
  ['Ọlá 👩🏾‍🌾', 'Ọlá 👩🏾‍🌾'],
])('cleans the name %j', (typed, cleaned) => {
  expect(name.parse(typed)).toBe(cleaned);
});

it.each(['', '   ', '\u200b\u200b', '\u0000'])('refuses %j, which shows nothing', (typed) => {
  expect(name.safeParse(typed).error.issues[0].message).toBe('A name is needed');
});

it('counts a letter with its marks as one character', () => {
  const marked = 'e\u0323\u0301';
  expect(name.parse(marked.repeat(60))).toBe(marked.repeat(60));
  expect(name.safeParse(marked.repeat(61)).error.issues[0].message).toBe(
    'A name can have 60 characters at most',
  );
});

it('refuses one letter under thousands of marks', () => {
  expect(name.safeParse(`e${'\u0301'.repeat(5_000)}`).success).toBe(false);
});

it('keeps the line breaks of longer text', () => {
  expect(text('A message', { max: 10, multiline: true }).parse('one\r\ntwo')).toBe('one\ntwo');
});
