import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { findContactDetails } from './contact-filter';

function rows<Row>(name: string): Row[] {
  const file = path.join(process.env.REFERENCE_DIR ?? '', 'data', name);
  return readFileSync(file, 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

test('every labelled hand-off message is judged as labelled', () => {
  const messages = rows<{ text: string; blocked: boolean }>('chat-messages.jsonl');
  expect(messages.length).toBeGreaterThan(100);
  expect(messages.filter(({ text, blocked }) => Boolean(findContactDetails(text)) !== blocked)).toEqual([]);
});

test.each(['books.jsonl', 'furniture.jsonl'])('at most 1 in 1,000 real titles in %s is blocked', (name) => {
  const listings = rows<{ title: string }>(name);
  const blocked = listings.filter(({ title }) => findContactDetails(title));
  expect(blocked.length / listings.length).toBeLessThanOrEqual(0.001);
});

test('at most 1 in 100 real ISBNs is blocked, even with no word to name it', () => {
  const isbns = rows<{ isbn10: string; isbn13: string }>('books.jsonl').flatMap((book) => [
    book.isbn10,
    book.isbn13,
  ]);
  expect(isbns.filter(findContactDetails).length / isbns.length).toBeLessThanOrEqual(0.01);
  expect(isbns.filter((isbn) => findContactDetails(`ISBN ${isbn}`))).toEqual([]);
});
