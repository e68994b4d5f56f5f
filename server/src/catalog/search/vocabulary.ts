import { addHours } from 'date-fns/addHours';
import type { Tx } from '../../platform/database';
import { defineJob, onJob, type Sweep } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import { type Sql, sql } from '../../platform/sql';
import { type Place, PLACE_MARKS, scoped } from './lexemes';
import { spellingKeys } from './spelling';

// Publishing only adds the words that are new to the campus. They are counted later, all at once, so that
// no listing waits for the row of a common word.
const RECOUNT_AFTER = { changes: 10, share: 0.1, hours: 24 };
const WORDS_ADDED_AT_ONCE = 2000;

const recountJob = defineJob<{ campusId: string }>('recount-words', 'bulk');

/** Rows are written in order, so two listings that share new words cannot deadlock. */
async function addWords(services: Services, campusId: string, words: string[], tx?: Tx): Promise<void> {
  words.sort();
  for (let done = 0; done < words.length; done += WORDS_ADDED_AT_ONCE) {
    const spelt = words
      .slice(done, done + WORDS_ADDED_AT_ONCE)
      .map((word) => ({ word, spellings: spellingKeys(campusId, word) }));
    await services.rows(
      sql`INSERT INTO search_words (campus_id, word, spellings)
        SELECT ${campusId}::uuid, word, spellings
        FROM json_to_recordset(${JSON.stringify(spelt)}::json) AS added (word text, spellings integer[])
        ON CONFLICT DO NOTHING`,
      tx,
    );
  }
}

const startOf = (campusId: string, place: Place): string => scoped(campusId, PLACE_MARKS[place]);
const wordOfLexeme = (campusId: string): Sql =>
  sql`substr(lexeme, length(${startOf(campusId, 'anywhere')}) + 1)`;

/** Of the lexemes that `source` gives, the words that the vocabulary lacks. */
function newWords(campusId: string, source: Sql): Sql {
  return sql`
    SELECT used.word FROM (
      SELECT ${wordOfLexeme(campusId)} AS word FROM ${source} WHERE starts_with(lexeme, ${startOf(campusId, 'anywhere')})
    ) used
    WHERE NOT EXISTS (SELECT FROM search_words WHERE campus_id = ${campusId}::uuid AND word = used.word OFFSET 0)`;
}

/** Adds the words of the listing whose `search` column the statement gives. */
export async function learnWords(services: Services, tx: Tx, campusId: string, listing: Sql): Promise<void> {
  const source = sql`listing, unnest(tsvector_to_array(search)) lexeme`;
  const fresh = await services.rows<{ word: string }>(
    sql`WITH listing AS (${listing}) ${newWords(campusId, source)}`,
    tx,
  );
  await addWords(
    services,
    campusId,
    fresh.map(({ word }) => word),
    tx,
  );
}

/**
 * Makes the vocabulary that of the active listings. A word goes only when two counts in a row have missed it,
 * as one count cannot see a listing that is being published.
 */
export async function recountWords(services: Services, campusId: string): Promise<void> {
  const active = sql`format('SELECT search FROM listings WHERE campus_id = %L AND status = ''active''', ${campusId}::text)`;
  const lexemes = sql`ts_stat(${active}) AS counted (lexeme, listings)`;
  const missing = await services.rows<{ word: string }>(newWords(campusId, lexemes));
  await addWords(
    services,
    campusId,
    missing.map(({ word }) => word),
  );

  const at = (place: Place): Sql =>
    sql`coalesce(sum(listings) FILTER (WHERE starts_with(lexeme, ${startOf(campusId, place)})), 0)::int`;
  const now = services.clock.now();
  await services.rows(sql`
    WITH used AS (
      SELECT ${wordOfLexeme(campusId)} COLLATE "C" AS word,
        ${at('thing')} AS things, ${at('title')} AS titles, ${at('anywhere')} AS listings
      FROM ${lexemes} GROUP BY 1
    ), counts AS (
      SELECT word, coalesce(things, 0) AS things, coalesce(titles, 0) AS titles, coalesce(listings, 0) AS listings
      FROM (SELECT word FROM search_words WHERE campus_id = ${campusId}::uuid) known FULL JOIN used USING (word)
    ), forgotten AS (
      DELETE FROM search_words
      WHERE campus_id = ${campusId}::uuid AND in_listings = 0 AND word = ANY (ARRAY(SELECT word FROM counts WHERE listings = 0))
    ), changed AS (
      UPDATE search_words w SET as_thing = things, in_titles = titles, in_listings = listings FROM counts
      WHERE w.campus_id = ${campusId}::uuid AND w.word = counts.word
        AND (as_thing, in_titles, in_listings) <> (things, titles, listings)
      RETURNING listings
    )
    INSERT INTO word_counts (campus_id, listings, changes, due_at)
    SELECT ${campusId}::uuid, count(*), 0, CASE WHEN EXISTS (SELECT FROM changed WHERE listings = 0)
      THEN ${addHours(now, 1)}::timestamptz ELSE ${addHours(now, RECOUNT_AFTER.hours)}::timestamptz END
    FROM listings WHERE campus_id = ${campusId}::uuid AND status = 'active'
    ON CONFLICT (campus_id) DO UPDATE SET listings = excluded.listings, due_at = excluded.due_at`);
}

/** Notes that a listing was saved, and has the words recounted once enough have been. */
export async function noteListingSaved(services: Services, campusId: string): Promise<void> {
  const [count] = await services.rows<{ changes: number }>(sql`
    INSERT INTO word_counts AS c (campus_id, listings, changes, due_at)
    VALUES (${campusId}, 0, 1, ${services.clock.now()})
    ON CONFLICT (campus_id) DO UPDATE SET changes = CASE
      WHEN c.changes < greatest(${RECOUNT_AFTER.changes}::int, c.listings * ${RECOUNT_AFTER.share}::float)
      THEN c.changes + 1 ELSE 0 END
    RETURNING changes`);
  if (count?.changes === 0) await services.queue.send(null, recountJob, { campusId });
}

export const recount = onJob(recountJob, (services, { campusId }) => recountWords(services, campusId));

export const recountWhenDue: Sweep = {
  name: 'recount-words',
  every: 'hour',
  async run(services) {
    const due = await services.db.wordCount.findMany({ where: { dueAt: { lte: services.clock.now() } } });
    for (const { campusId } of due) await services.queue.send(null, recountJob, { campusId });
  },
};
