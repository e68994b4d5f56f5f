import { buy, list, type Sale } from './buying';
import type { Client } from './client';
import type { Deployment } from './deployment';
import { bothConfirm, cancel, cancelled, type Ended, handOff } from './endings';
import { settle } from './settle';
import type { Student } from './students';

type Life = (client: Client, sale: Sale) => Promise<Ended>;

/** What an order's students do after the backup, and what they do once the restore has undone that. */
const TWO_LIVES: [first: Life | null, second: Life][] = [
  [handOff, handOff],
  [handOff, async (client, sale) => ({ ...(await cancel(client, sale, sale.buyer)), sellerPaid: true })],
  [cancel, (client, sale) => bothConfirm(client, sale).then(() => cancelled(sale))],
  [null, handOff],
  [null, cancel],
];

const STATEMENT_LAG_MS = 3 * 3_600_000;

/** Restores a backup under the running servers, so that the books forget money that has moved. */
export async function tradeAcrossRestore(
  client: Client,
  deployment: Deployment,
  students: Student[],
  count: number,
): Promise<Ended[]> {
  const purchases = Array.from({ length: count }, async (_, at) => {
    const item = await list(client, students[at % students.length]!, 50_000 + at);
    return buy(client, students[(at + 1) % students.length]!, [item], { cardOnly: true });
  });
  const sales = (await Promise.all(purchases)).flat();
  const livesOf = (at: number): (typeof TWO_LIVES)[number] => TWO_LIVES[at % TWO_LIVES.length]!;

  const restore = await deployment.backUp();
  await Promise.all(sales.map((sale, at) => livesOf(at)[0]?.(client, sale)));
  await settle(deployment);

  await deployment.control('PUT', '/faults', { reportLagMs: STATEMENT_LAG_MS });
  await restore();
  const ended = await Promise.all(sales.map((sale, at) => livesOf(at)[1](client, sale)));
  await deployment.control('PUT', '/faults', {});
  return ended;
}
