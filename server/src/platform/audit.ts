import type { Area } from './area';
import type { Context } from './context';
import type { Sweep } from './sweeps';

/** Everything that any area finds wrong with the books. */
export async function auditAreas(ctx: Context, areas: Area[]): Promise<string[]> {
  const problems: string[][] = [];
  for (const area of areas) problems.push((await area.audit?.(ctx)) ?? []);
  return problems.flat();
}

export const dailyAudit = (areas: Area[]): Sweep => ({
  name: 'audit',
  schedule: '0 2 * * *',
  async run(ctx) {
    const problems = await auditAreas(ctx, areas);
    if (problems.length > 0) ctx.log.error({ problems }, 'the audit found problems');
    return 0;
  },
});
