import type { Rows } from '../platform/database';
import type { Services } from '../platform/services';

/** Runs `work` with a `rows` whose every change is undone afterwards. */
export async function rolledBack<Result>(
  services: Services,
  work: (rows: Rows) => Promise<Result>,
): Promise<Result> {
  const undo = new Error('Roll back');
  let result!: Result;
  await services.db
    .$transaction(async (tx) => {
      result = await work((statement) => services.rows(statement, tx));
      throw undo;
    })
    .catch((error: unknown) => {
      if (error !== undo) throw error;
    });
  return result;
}
