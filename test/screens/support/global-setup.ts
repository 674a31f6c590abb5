import { databaseName } from '../../../dev/server/database';
import { createScratchDatabase } from '../../support/server/world';
import { prepareSeedTemplate } from './seed-template';

/** Seeds the template that workers copy. Set SEED_DATABASE to a database name to keep and reuse it. */
export default async function globalSetup() {
  if (process.env.SEED_DATABASE) return prepareSeedTemplate();

  const template = await createScratchDatabase();
  process.env.SEED_DATABASE = databaseName(template.url);
  try {
    await prepareSeedTemplate();
  } catch (error) {
    await template.drop();
    throw error;
  }
  return template.drop;
}
