import { afterEach, expect, test, vi } from 'vitest';
import { useCircles } from './setup';

const { people, run } = useCircles();

afterEach(() => vi.unstubAllEnvs());

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'a server in %s stores and returns 31 March as round 3 of a monthly circle from 31 January',
  async (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    const circle = await run(await people(3), { frequency: 'monthly', startDate: '2031-01-31' });
    expect(circle.state).toBe('running');
    expect(circle.rounds.map((round) => round.dueDate)).toEqual([
      '2031-01-31',
      '2031-02-28',
      '2031-03-31',
    ]);
  },
);
