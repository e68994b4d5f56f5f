import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { guessCategory } from './category-guess';

function sharesOf(category) {
  const lines = readFileSync(join(process.env.REFERENCE_DIR, `data/${category}.jsonl`), 'utf8')
    .trim()
    .split('\n');
  const guesses = lines.map((line) => guessCategory(JSON.parse(line).title));
  const share = (counts) => guesses.filter(counts).length / guesses.length;
  const shares = {
    right: share((guess) => guess === category),
    wrong: share((guess) => guess && guess !== category),
  };
  console.log(category, guesses.length, shares);
  return shares;
}

it('knows most real furniture ads by their title', () => {
  const { right, wrong } = sharesOf('furniture');
  expect(right).toBeGreaterThan(0.85);
  expect(wrong).toBeLessThan(0.02);
});

it('seldom takes a novel for furniture or clothing', () => {
  expect(sharesOf('books').wrong).toBeLessThan(0.02);
});
