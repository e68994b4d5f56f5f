import { PAGE_SIZE } from '@campus-market/core/common';
import { POINTS_PER_TRADE } from '@campus-market/core/points';
import type { Balances, WalletEntry, WalletLedger, WalletPage } from '@campus-market/core/wallet';
import { positionBefore, positionCursor } from '../platform/position-cursor';
import type { Services } from '../platform/services';

type EntryRow = Omit<WalletEntry, 'createdAt'> & { position: number; createdAt: string };
type WalletRow = Balances & { openOrders: number; entries: EntryRow[] };

const openOrdersAs = (party: 'buyer_id' | 'seller_id'): string => `(
  SELECT count(*) FROM orders WHERE ${party} = $1 AND completed_at IS NULL
    AND status IN ('paid', 'handed_off', 'disputed', 'payout_failed'))`;

// A limit that the planner cannot see makes it walk the index. With a plain one it expects a short history, and sorts it all.
const newestOf = (ledger: string, wanted: string): string => `(
  SELECT position FROM ${ledger} WHERE ${wanted} AND user_id = $1 AND position < $2
  ORDER BY position DESC LIMIT (SELECT ${PAGE_SIZE + 1}))`;

// One statement, so that the balances and the lines that explain them come from one snapshot.
const WALLET_PAGE = `
  SELECT points_balance AS "pointsBalance", credit_cents AS "creditCents",
    (${openOrdersAs('buyer_id')} + ${openOrdersAs('seller_id')})::int AS "openOrders",
    (SELECT coalesce(json_agg(line ORDER BY line.position DESC), '[]') FROM (
      SELECT page.position, coalesce(p.id, c.id) AS id,
        coalesce(p.reason::text, c.reason::text) AS reason,
        coalesce(p.delta, 0) AS delta, p.balance_after AS "pointsAfter",
        coalesce(c.delta_cents, 0) AS "creditDeltaCents", c.balance_after_cents AS "creditAfterCents",
        coalesce(earned.id, paid.id) AS "orderId", coalesce(earned.title, k.title) AS title,
        coalesce(earned.type = 'rent', false) AS rental,
        coalesce(p.created_at, c.created_at) AS "createdAt"
      FROM (
        ${newestOf('points_entries', '$3')} UNION ${newestOf('credit_entries', '$4')}
        ORDER BY position DESC LIMIT ${PAGE_SIZE + 1}
      ) page
      LEFT JOIN LATERAL (
        SELECT * FROM points_entries WHERE user_id = $1 AND position = page.position LIMIT 1
      ) p ON true
      LEFT JOIN LATERAL (
        SELECT * FROM credit_entries WHERE user_id = $1 AND position = page.position LIMIT 1
      ) c ON true
      LEFT JOIN orders earned ON earned.id = p.order_id
      LEFT JOIN checkouts k ON k.id = c.checkout_id
      LEFT JOIN orders paid ON paid.checkout_id = c.checkout_id
    ) line) AS entries
  FROM users WHERE id = $1`;

export async function walletPage(
  services: Services,
  userId: string,
  { ledger, cursor }: { ledger: WalletLedger; cursor?: string },
): Promise<WalletPage> {
  const [wallet] = await services.query<WalletRow>(WALLET_PAGE, [
    userId,
    positionBefore(cursor),
    ledger !== 'credit',
    ledger !== 'points',
  ]);
  if (!wallet) throw new Error(`No user ${userId} to hold a wallet`);
  return {
    pointsBalance: wallet.pointsBalance,
    pendingPoints: wallet.openOrders * POINTS_PER_TRADE,
    creditCents: wallet.creditCents,
    items: wallet.entries
      .slice(0, PAGE_SIZE)
      .map((entry) => ({ ...entry, createdAt: new Date(entry.createdAt).toISOString() })),
    nextCursor: positionCursor(wallet.entries, PAGE_SIZE),
  };
}
