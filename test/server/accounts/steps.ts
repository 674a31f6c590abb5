import { routes } from '@zagaye/contract';
import type { World } from '../../support/server';

export const MINUTE = 60;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export async function askForCode(world: World, phone: string) {
  await world.guest.call(routes.requestCode, { phone });
  return world.code(phone);
}

/** A new device that has given the right code, and nothing more. */
export async function newDevice(world: World, phone: string) {
  const code = await askForCode(world, phone);
  const reply = await world.guest.call(routes.verifyCode, { phone, code });
  return { ...world.withToken(reply.token), reply };
}

export const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

export const inParallel = <T>(count: number, attempt: (index: number) => Promise<T>) =>
  Promise.all(Array.from({ length: count }, (_, index) => attempt(index)));

/** How many answers had each refusal code, with `ok` for none. */
export function tally(answers: { error?: { code: string } }[]) {
  const counts: Record<string, number> = {};
  for (const { error: { code } = { code: 'ok' } } of answers)
    counts[code] = (counts[code] ?? 0) + 1;
  return counts;
}
