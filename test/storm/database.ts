import pg from 'pg';

/** Raw SQL access to the run's database, which also holds the practice bank's schema. */
export function openDatabase(connectionString: string) {
  const pool = new pg.Pool({ connectionString, max: 1 });
  pool.on('connect', (client) => {
    client.setTypeParser(pg.types.builtins.INT8, Number);
    client.setTypeParser(pg.types.builtins.NUMERIC, Number);
  });
  // `close` resolves before the socket has closed, so dropping the database can still terminate it.
  pool.on('error', () => {});
  return {
    queryRows: async <Row extends pg.QueryResultRow>(text: string, ...values: unknown[]) =>
      (await pool.query<Row>(text, values)).rows,
    close: () => pool.end(),
  };
}
