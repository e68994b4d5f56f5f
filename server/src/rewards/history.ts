import { PAGE_SIZE } from '@campus-market/core/common';
import { POINTS_PER_TRADE } from '@campus-market/core/points';
import type { Balances, WalletEntry, WalletLedger, WalletPage } from '@campus-market/core/wallet';
import { positionBefore, positionCursor } from '../platform/position-cursor';
import type { Services } from '../platform/services';
import { raw, type Sql, sql } from '../platform/sql';

type EntryRow = Omit<WalletEntry, 'createdAt'> & { position: number; createdAt: string };
type WalletRow = Balances & { openOrders: number; entries: EntryRow[] };

const openOrdersAs = (party: 'buyer_id' | 'seller_id', userId: string): Sql => sql`(
  SELECT count(*) FROM orders WHERE ${raw(party)} = ${userId} AND completed_at IS NULL
    AND status IN ('paid', 'handed_off', 'disputed', 'payout_failed'))`;

// A limit that the planner cannot see makes it walk the index. With a plain one it expects a short history, and sorts it all.
const newestOf = (table: string, wanted: boolean, userId: string, before: number): Sql => sql`(
  SELECT position FROM ${raw(table)} WHERE ${wanted} AND user_id = ${userId} AND position < ${before}
  ORDER BY position DESC LIMIT (SELECT ${PAGE_SIZE + 1}::int))`;

// One statement, so that the balances and the lines that explain them come from one snapshot.
const pageOfWallet = (userId: string, ledger: WalletLedger, before: number): Sql => sql`
  SELECT points_balance AS "pointsBalance", credit_cents AS "creditCents",
    (${openOrdersAs('buyer_id', userId)} + ${openOrdersAs('seller_id', userId)})::int AS "openOrders",
    (SELECT coalesce(json_agg(line ORDER BY line.position DESC), '[]') FROM (
      SELECT page.position, coalesce(p.id, c.id) AS id,
        coalesce(p.reason::text, c.reason::text) AS reason,
        coalesce(p.delta, 0) AS delta, p.balance_after AS "pointsAfter",
        coalesce(c.delta_cents, 0) AS "creditDeltaCents", c.balance_after_cents AS "creditAfterCents",
        coalesce(earned.id, c.order_id, paid.id) AS "orderId", coalesce(earned.title, n.title, k.title) AS title,
        coalesce(earned.type = 'rent', false) AS rental,
        coalesce(p.created_at, c.created_at) AS "createdAt"
      FROM (
        ${newestOf('points_entries', ledger !== 'credit', userId, before)}
        UNION ${newestOf('credit_entries', ledger !== 'points', userId, before)}
        ORDER BY position DESC LIMIT ${PAGE_SIZE + 1}
      ) page
      LEFT JOIN LATERAL (
        SELECT * FROM points_entries WHERE user_id = ${userId} AND position = page.position LIMIT 1
      ) p ON true
      LEFT JOIN LATERAL (
        SELECT * FROM credit_entries WHERE user_id = ${userId} AND position = page.position LIMIT 1
      ) c ON true
      LEFT JOIN orders earned ON earned.id = p.order_id
      LEFT JOIN checkouts k ON k.id = c.checkout_id
      LEFT JOIN checkout_lines n ON n.id = c.line_id
      LEFT JOIN LATERAL (
        SELECT id FROM orders WHERE checkout_id = c.checkout_id AND c.reason = 'spend' ORDER BY created_at, id LIMIT 1
      ) paid ON true
    ) line) AS entries
  FROM users WHERE id = ${userId}`;

export async function walletPage(
  services: Services,
  userId: string,
  { ledger, cursor }: { ledger: WalletLedger; cursor?: string },
): Promise<WalletPage> {
  const [wallet] = await services.rows<WalletRow>(pageOfWallet(userId, ledger, positionBefore(cursor)));
  if (!wallet) throw new Error(`No user ${userId} to hold a wallet`);
  return {
    pointsBalance: wallet.pointsBalance,
    pendingPoints: wallet.openOrders * POINTS_PER_TRADE,
    creditCents: wallet.creditCents,
    items: wallet.entries.slice(0, PAGE_SIZE).map(({ position: _position, ...entry }) => ({
      ...entry,
      createdAt: new Date(entry.createdAt).toISOString(),
    })),
    nextCursor: positionCursor(wallet.entries, PAGE_SIZE),
  };
}
