import type { Prisma } from './generated/client';

type Tx = Prisma.TransactionClient;

/** Work that a transaction gathers, so that it takes one statement however often it is asked for. */
export interface Batch<Item> {
  /** `records` are written first, as they may add `jobs`. `committed` runs after the commit, and must not fail. */
  stage: 'records' | 'jobs' | 'committed';
  flush(items: Item[], tx: Tx): unknown;
}

type Gathered = Map<string, { batch: Batch<never>; items: unknown[] }>;

const gatheredBy = new WeakMap<Tx, Gathered>();

/** Adds to the transaction's batch of this name. Outside a transaction, the work is done at once. */
export async function atCommit<Item>(tx: Tx, name: string, batch: Batch<Item>, items: Item[]): Promise<void> {
  if (items.length === 0) return;
  const gathered = gatheredBy.get(tx);
  if (!gathered) return void (await batch.flush(items, tx));
  const entry = gathered.get(name) ?? { batch, items: [] };
  gathered.set(name, entry);
  for (const item of items) entry.items.push(item);
}

async function flush(tx: Tx, stage: Batch<never>['stage']): Promise<void> {
  for (const { batch, items } of gatheredBy.get(tx)?.values() ?? []) {
    if (batch.stage === stage) await batch.flush(items as never[], tx);
  }
}

type Work<Result> = (tx: Tx) => Promise<Result>;

/** Runs `work` in the transaction that `begin` opens, and flushes the batches that it gathers. */
export async function withBatches<Result>(
  begin: <Inner>(work: Work<Inner>) => Promise<Inner>,
  work: Work<Result>,
): Promise<Result> {
  const { tx, result } = await begin(async (tx) => {
    gatheredBy.set(tx, new Map());
    const result = await work(tx);
    await flush(tx, 'records');
    await flush(tx, 'jobs');
    return { tx, result };
  });
  await flush(tx, 'committed');
  return result;
}
