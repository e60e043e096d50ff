import { type Compilable, type CompiledQuery, type QueryResult, type RawBuilder, sql } from 'kysely';
import type { Db } from './types';

class Placeholder {
  constructor(readonly name: PropertyKey) {}
}

export type Placehold<Values> = <Name extends keyof Values>(name: Name) => RawBuilder<Values[Name]>;
export type Prepared<Values, Row> = (db: Db, values: Values) => Promise<QueryResult<Row>>;

const names = new Map<string, string>();

/** The name under which PostgreSQL keeps a prepared statement's plan. Any other statement has none. */
export const statementName = (source: string): string | undefined => names.get(source);

/**
 * Builds a query once for each kind of database, since building costs more than a look-up by key does.
 * For the busiest paths only: its plan must suit any values.
 */
export function prepared<Values, Row>(
  build: (db: Db, value: Placehold<Values>) => Compilable<Row>,
): Prepared<Values, Row> {
  const byDialect = new Map<unknown, CompiledQuery<Row>>();
  return (db, values) => {
    const dialect = db.introspection.constructor;
    let query = byDialect.get(dialect);
    if (!query) {
      query = build(db, (name) => sql`${new Placeholder(name)}`).compile();
      byDialect.set(dialect, query);
      if (!names.has(query.sql)) names.set(query.sql, `prepared_${names.size}`);
    }
    const parameters = query.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name as keyof Values] : parameter,
    );
    return db.executeQuery({ ...query, parameters });
  };
}
