import { AsyncLocalStorage } from 'node:async_hooks';
import type { Tx } from '../platform/database';
import type { Services } from '../platform/services';

const transactions = new AsyncLocalStorage<{ open: boolean }>();

function assertNoneOpen(): void {
  if (transactions.getStore()?.open)
    throw new Error('Inside a transaction, use its tx: the embedded database has no second connection.');
}

const watched = (work: (tx: Tx) => Promise<unknown>) => async (tx: Tx) => {
  const transaction = { open: true };
  try {
    return await transactions.run(transaction, work, tx);
  } finally {
    transaction.open = false;
  }
};

/** Makes code that would hang the demo throw instead, so that a run on PostgreSQL finds it too. */
export function forbidSecondConnections(services: Services): void {
  const { db, rows } = services;
  services.db = new Proxy(db, {
    get(_db, key) {
      assertNoneOpen();
      const member = Reflect.get(db, key);
      if (key !== '$transaction') return typeof member === 'function' ? member.bind(db) : member;
      return (work: never, options: never) =>
        member.call(db, Array.isArray(work) ? work : watched(work), options);
    },
  });
  services.rows = (statement, tx) => {
    if (!tx) assertNoneOpen();
    return rows(statement, tx);
  };
}
