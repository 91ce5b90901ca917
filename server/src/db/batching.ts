import DataLoader from "dataloader";
import { sql, type SQL } from "drizzle-orm";
import { DatabaseError } from "pg";

/** Bounds one statement's parameter, since an input can be a response of 5 MB. */
const MAX_BATCH_SIZE = 16;
/** SQLSTATE classes: data exception, integrity constraint violation and transaction rollback. */
const INPUT_ERROR_PATTERN = /^(?:22|23|40)/;

type RunBatch<Input, Output> = (inputs: readonly Input[]) => Promise<Output[]>;

function isInputError(error: unknown): boolean {
  const cause = error instanceof Error ? error.cause : undefined;
  return cause instanceof DatabaseError && INPUT_ERROR_PATTERN.test(cause.code ?? "");
}

/**
 * Combines the calls of one turn of the event loop into one statement, because a round trip costs the server more
 * than a row does. Nothing is cached and no call waits for a timer. `runBatch` returns an output for each input,
 * in order. An input that PostgreSQL refuses fails only its own call.
 */
export function batchCalls<Input, Output>(
  runBatch: RunBatch<Input, Output>,
): (input: Input) => Promise<Output> {
  const options = { cache: false, batchScheduleFn: (dispatch: () => void) => setImmediate(dispatch) };
  const singleLoader = new DataLoader(runBatch, { ...options, maxBatchSize: 1 });
  const batchLoader = new DataLoader(runBatch, { ...options, maxBatchSize: MAX_BATCH_SIZE });
  return async (input) => {
    try {
      return await batchLoader.load(input);
    } catch (error) {
      if (isInputError(error)) return singleLoader.load(input);
      throw error;
    }
  };
}

interface InputTable<Name extends string> {
  /** For a FROM clause. Its rows come from the placeholder `inputs`, and also have the column `index`. */
  source: SQL;
  getColumn: (name: Name) => SQL;
}

export const INPUT_INDEX = sql<number>`input.index`;

/** Each key of `columnTypes` names both a column and an input's property. */
export function defineInputTable<Name extends string>(columnTypes: Record<Name, string>): InputTable<Name> {
  const columns = Object.entries<string>(columnTypes).map(([name, type]) => `"${name}" ${type}`);
  return {
    source: sql`json_to_recordset(${sql.placeholder("inputs")}) as input (index integer, ${sql.raw(columns.join(", "))})`,
    getColumn: (name) => sql.raw(`input."${name}"`),
  };
}

/** The placeholder values of a statement that reads an `InputTable`. */
export function serializeInputs(inputs: readonly object[]): { inputs: string } {
  return { inputs: JSON.stringify(inputs.map((input, index) => ({ ...input, index }))) };
}

/** Batches a look-up that gives at most one row for each input, with its `INPUT_INDEX`. */
export function batchLookups<Input extends object, Row extends { index: number }>(statement: {
  execute(placeholderValues: { inputs: string }): Promise<Row[]>;
}): (input: Input) => Promise<Row | undefined> {
  return batchCalls(async (inputs: readonly Input[]) => {
    const rows = await statement.execute(serializeInputs(inputs));
    return inputs.map((_input, index) => rows.find((row) => row.index === index));
  });
}
