import type { Services } from '../../platform/services';
import { raw, sql } from '../../platform/sql';
import { unseen } from '../feed/filters';
import type { Place } from './lexemes';
import type { Question, Reading } from './question';
import { tag } from './tags';

/** About how many listings have a word in each place. Counts steer a search, and never decide what matches. */
export type Tally = Record<Place, number>;

export interface KnownWord extends Reading {
  /** Counts its `forms`, which are here only those that the campus uses. */
  whole: Tally;
  /** Counts the longer words that it begins; null if it is no prefix of any. */
  longer: Tally | null;
}

/** A question, with what the campus's vocabulary says of it. */
export interface KnownQuestion extends Question {
  campusId: string;
  campusSize: number;
  words: KnownWord[];
  /** Those of its `courses` whose subject is taught here. */
  taught: Question['courses'];
}

type Row = Tally & { word: string; kind: 'whole' | 'longer' | 'campus' };

// Enough to tell a rare prefix from a common one.
const LONGER_WORDS_COUNTED = raw('40');

function total(rows: Row[]): Tally {
  const sum = (place: Place): number => rows.reduce((count, row) => count + row[place], 0);
  return { thing: sum('thing'), title: sum('title'), anywhere: sum('anywhere') };
}

export function isUnknown({ forms, longer }: KnownWord): boolean {
  return forms.length === 0 && !longer;
}

export async function lookUp(
  services: Services,
  campusId: string,
  question: Question,
): Promise<KnownQuestion> {
  const { readings, courses } = question;
  const subjectTags = (subjects: string[]): string[] => subjects.map((subject) => tag('subject', subject));
  const sought = [
    ...readings.flatMap(({ forms }) => forms),
    ...courses.flatMap(({ subjects }) => subjectTags(subjects)),
  ];
  const prefixes = readings.filter(({ isPrefix }) => isPrefix).map(({ word }) => word);
  const campus = unseen(campusId, 'uuid');
  // Digits sort before "a", so "math" is not taken for the start of math151.
  const rows = await services.rows<Row>(sql`
    SELECT 'whole' AS kind, word, as_thing AS thing, in_titles AS title, in_listings AS anywhere FROM search_words
    WHERE campus_id = ${campus} AND word = ANY ((SELECT ${sought}::text[])::text[])
    UNION ALL
    SELECT 'longer', prefix, sum(as_thing)::int, sum(in_titles)::int, sum(in_listings)::int
    FROM unnest((SELECT ${prefixes}::text[])) prefix, LATERAL (
      SELECT * FROM search_words WHERE campus_id = ${campus} AND word >= prefix || 'a' AND word < prefix || chr(1114111)
        AND word <> prefix || 's'
      ORDER BY word LIMIT ${LONGER_WORDS_COUNTED}
    ) longer GROUP BY prefix
    UNION ALL
    SELECT 'campus', '', 0, 0, listings FROM word_counts WHERE campus_id = ${campus}`);

  const among = (kind: Row['kind'], words: string[]): Row[] =>
    rows.filter((row) => row.kind === kind && words.includes(row.word));
  const words = readings.map((reading): KnownWord => {
    const used = among('whole', reading.forms);
    const [longer = null] = among('longer', [reading.word]);
    return { ...reading, forms: used.map(({ word }) => word), whole: total(used), longer };
  });
  return {
    ...question,
    campusId,
    campusSize: Math.max(
      1,
      total(among('campus', [''])).anywhere,
      ...words.map(({ whole }) => whole.anywhere),
    ),
    words,
    taught: courses.filter(({ subjects }) => among('whole', subjectTags(subjects)).length > 0),
  };
}
