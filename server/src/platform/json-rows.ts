import { type Column, type Placeholder, sql } from 'drizzle-orm';

/** Selects the objects of a JSON array as rows. Each field has the name and type of its `columns` entry. */
export function selectJsonRows(json: Placeholder, columns: Record<string, Column>) {
  const fields = Object.entries(columns).map(([key, column]) => `"${key}" ${column.getSQLType()}`);
  // The condition is always true. It cuts the planner's estimate from 100 rows to 1, so that a join
  // to these rows uses an index and not a table scan.
  return sql`select * from json_to_recordset(${json}) as json_row(${sql.raw(fields.join())})
    where num_nulls(json_row) = 0`;
}
