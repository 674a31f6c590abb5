import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { SetupError } from './setup-error';

const DEBIAN_SOCKET_FOLDER = '/var/run/postgresql';
const NO_SUCH_DATABASE = '3D000';
const CONNECT_TIMEOUT_MS = 10_000;
const URL_FORM = 'postgresql://user:password@localhost:5432/zagaye_dev';

function checkedUrl(url: string) {
  try {
    if (/^postgres(ql)?:\/\//.test(url) && databaseName(url)) return url;
  } catch {
    // The parser's own error would print the password.
  }
  throw new SetupError(`DATABASE_URL must look like ${URL_FORM}.`);
}

function explainRefusal({ host, port, user }: pg.Client, error: Error) {
  const advice = `set DATABASE_URL to ${URL_FORM}.`;
  if (/password/i.test(error.message)) {
    return `PostgreSQL needs the right password for "${user}": ${advice}`;
  }
  return error instanceof pg.DatabaseError
    ? `PostgreSQL refused the connection (${error.message}): ${advice}`
    : `PostgreSQL isn't answering at ${host}:${port}: start it, or ${advice}`;
}

/** DATABASE_URL, or `zagaye_dev` on the local server, reached as psql would reach it. */
export function devDatabaseUrl(): string {
  const { DATABASE_URL, PGHOST, PGUSER } = process.env;
  if (DATABASE_URL) return checkedUrl(DATABASE_URL);
  const host = PGHOST ?? (existsSync(DEBIAN_SOCKET_FOLDER) ? DEBIAN_SOCKET_FOLDER : 'localhost');
  const user = PGUSER ?? userInfo().username;
  return `postgresql:///zagaye_dev?${new URLSearchParams({ host, user })}`;
}

export const databaseName = (url: string) => new pg.Client(url).database!;

/** The address of another database on the same server. */
export const siblingDatabase = (url: string, name: string) =>
  url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

export async function withConnection<T>(url: string, work: (client: pg.Client) => Promise<T>) {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect().catch((cause: Error) => {
      throw new SetupError(explainRefusal(client, cause), { cause });
    });
    return await work(client);
  } finally {
    await client.end();
  }
}

const fromOutside = (url: string, work: (client: pg.Client, name: string) => Promise<unknown>) =>
  withConnection(siblingDatabase(url, 'postgres'), (client) => work(client, databaseName(url)));

export async function createDatabase(url: string, templateName = 'template0') {
  const template = pg.escapeIdentifier(templateName);
  await fromOutside(url, (client, name) =>
    client
      .query(`create database ${pg.escapeIdentifier(name)} template ${template} encoding 'UTF8'`)
      .catch((cause: Error) => {
        throw new SetupError(
          `PostgreSQL wouldn't create the database "${name}" for "${client.user}" (${cause.message}).`,
        );
      }),
  );
}

export async function createDatabaseIfMissing(url: string) {
  try {
    await withConnection(url, async () => {});
  } catch (error) {
    const { cause } = error as { cause?: { code?: string } };
    if (cause?.code !== NO_SUCH_DATABASE) throw error;
    await createDatabase(url);
  }
}

export async function dropDatabase(url: string) {
  await fromOutside(url, async (client, name) => {
    // `with (force)` would also signal autovacuum, which an ordinary role may not.
    await client.query(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = $1 and usename = current_user`,
      [name],
    );
    await client.query(`drop database if exists ${pg.escapeIdentifier(name)}`);
  });
}
