import { expect, it } from 'vitest';
import { describeApi } from '../../dev/server/openapi';

it('matches the published reference, which `npm run docs:api` rewrites', async () => {
  await expect(`${JSON.stringify(describeApi(), null, 1)}\n`).toMatchFileSnapshot(
    '../../docs/openapi.json',
  );
});
