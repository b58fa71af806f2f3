import pg from 'pg';
import type { Queryable, Sql } from './sql';

const { builtins, getTypeParser } = pg.types;
const parseInstant: (text: string) => Date = getTypeParser(builtins.TIMESTAMPTZ);

export const columnTypes = new pg.TypeOverrides();
columnTypes.setTypeParser(builtins.DATE, String);
columnTypes.setTypeParser(builtins.TIMESTAMPTZ, text => parseInstant(text).toISOString());
// Counts and minor units stay far below 2^53, so a number holds them exactly.
columnTypes.setTypeParser(builtins.INT8, Number);
columnTypes.setTypeParser(builtins.NUMERIC, Number);

interface Prepared {
  name: string;
  fields?: string[];
}

// Statement texts come from the source and never from input, so this stays small.
const preparedByText = new Map<string, Prepared>();

function prepare(text: string): Prepared {
  let prepared = preparedByText.get(text);
  if (!prepared) {
    prepared = { name: `s${preparedByText.size}` };
    preparedByText.set(text, prepared);
  }
  return prepared;
}

const camelCase = (name: string): string =>
  name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());

export type WithClient = <T>(use: (client: pg.PoolClient) => Promise<T>) => Promise<T>;

export function queryable(withClient: WithClient): Queryable {
  async function execute<Row>({ text, values }: Sql): Promise<{ rows: Row[]; count: number }> {
    const prepared = prepare(text);
    const result = await withClient(client =>
      client.query<unknown[]>({ name: prepared.name, text, values, rowMode: 'array' }),
    );
    const fields = (prepared.fields ??= result.fields.map(field => camelCase(field.name)));
    const rows = result.rows.map(cells => {
      const row: Record<string, unknown> = {};
      fields.forEach((field, index) => (row[field] = cells[index]));
      return row as Row;
    });
    return { rows, count: result.rowCount ?? 0 };
  }

  return {
    all: async <Row>(statement: Sql) => (await execute<Row>(statement)).rows,
    first: async <Row>(statement: Sql) => (await execute<Row>(statement)).rows[0],
    one: async <Row>(statement: Sql) => {
      const [row] = (await execute<Row>(statement)).rows;
      if (!row) {
        throw new Error(`No row from: ${statement.text}`);
      }
      return row;
    },
    run: async statement => (await execute(statement)).count,
    script: async text => {
      await withClient(client => client.query(text));
    },
  };
}
