/** Returns `{ table, row }` for every row outside the practice bank's schema. */
export async function dumpRows({ pool }, excludedTables = []) {
  const { rows: tables } = await pool.query(
    `select format('select %L as table, to_jsonb(source) as row from %I.%I source', tablename, schemaname, tablename) as query
     from pg_tables where schemaname in ('public', 'graphile_worker') and tablename not like all ($1)`,
    [excludedTables],
  );
  const { rows } = await pool.query(tables.map(({ query }) => query).join(' union all '));
  return rows;
}
