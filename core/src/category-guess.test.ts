import { expect, it } from 'vitest';
import { guessCategory } from './category-guess';

it.each([
  ['Navy wool coat', 'clothing'],
  ['Coat rack', 'furniture'],
  ['Shoe rack for boots', 'furniture'],
  ['Coffee table, glass top', 'furniture'],
  ['Crop top', 'clothing'],
  ['Two summer DRESSES', 'clothing'],
  ['Bean bag', 'furniture'],
  ['Book case', 'furniture'],
  ['T-shirt', 'clothing'],
  ['Levi’s 501', 'clothing'],
  ['IKEA POÄNG', 'furniture'],
  ['Organic Chemistry', 'books'],
  ['The Periodic Table, 2nd edition', 'books'],
  ['Beloved', null],
  ['', null],
])('%s is %s', (title, category) => {
  expect(guessCategory(title)).toBe(category);
});
