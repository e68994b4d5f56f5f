import type { Tx } from '../platform/database';
import type { User } from '../platform/generated/client';
import type { Services } from '../platform/services';
import { join, raw, type Sql, sql } from '../platform/sql';

/** Words that were stored with a username in them. `rows` narrows a large table to where it can be. */
interface Mentions {
  table: string;
  columns: string[];
  /** Columns that hold a list of texts. */
  lists?: string[];
  rows?: Sql;
}

function mentionsOf({ id, campusId }: User): Mentions[] {
  return [
    {
      table: 'notices',
      columns: ['title', 'body', 'mail_subject'],
      lists: ['earlier_lines'],
      rows: sql`user_id IN (SELECT id FROM users WHERE campus_id = ${campusId}::uuid)`,
    },
    {
      table: 'messages',
      columns: ['text'],
      rows: sql`chat_id IN (SELECT id FROM orders WHERE buyer_id = ${id}::uuid OR seller_id = ${id}::uuid)`,
    },
    { table: 'reports', columns: ['text'] },
    { table: 'disputes', columns: ['text'] },
    { table: 'dispute_statements', columns: ['text'] },
    {
      table: 'checkouts',
      columns: ['refusal'],
      rows: sql`status = 'expired'`,
    },
    { table: 'users', columns: ['suspended_reason'], rows: sql`suspended` },
    { table: 'admin_actions', columns: ['summary', 'note'] },
  ];
}

/** The one write across other folders' tables: it changes no record's meaning, and must miss none. */
export async function eraseName(services: Services, tx: Tx, user: User, standIn: string): Promise<void> {
  for (const { table, columns, lists = [], rows = sql`true` } of mentionsOf(user)) {
    const names = [...columns, ...lists].map((column) => raw(column));
    const changes = names.map((name, at) => {
      const type = raw(at < columns.length ? 'text' : 'text[]');
      return sql`${name} = regexp_replace(${name}::text, ${user.username}::text, ${standIn}::text, 'gi')::${type}`;
    });
    await services.rows(
      sql`UPDATE ${raw(table)} SET ${join(changes)}
          WHERE ${rows} AND strpos(lower(concat(${join(names)})), ${user.username}) > 0`,
      tx,
    );
  }
}
