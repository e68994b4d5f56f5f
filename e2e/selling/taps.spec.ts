import type { Listing } from '@campus-market/core/listings';
import { expect, type Locator, type Page } from '@playwright/test';
import { backCoverPhoto } from '../../server/src/testing/back-cover';
import { expectAccessible } from '../support/accessibility';
import { newCampus } from '../support/campuses';
import { test } from '../support/fixtures';
import { newStudent } from '../support/students';
import { buy, handOff, newListing, samplePhoto, uploadPhoto } from '../support/trades';
import { button, choosePhotos, field, listingsOf, picker } from './steps';

const BOOKS = [
  {
    isbn: '9781285741550',
    title: 'Calculus: Early Transcendentals',
    author: 'James Stewart',
    edition: '8th',
    courseCode: 'MATH 151',
  },
  {
    isbn: '9780134093413',
    title: 'Campbell Biology',
    author: 'Lisa Urry',
    edition: '11th',
    courseCode: 'BIOL 110',
  },
  { isbn: '9781400033416', title: 'Beloved', author: 'Toni Morrison', edition: null, courseCode: 'ENGL 210' },
] as const;
const [CALCULUS] = BOOKS;

/** A seller on a campus where a classmate offers each book at $30, $34 and $38. */
async function campusThatKnows(books: readonly object[]) {
  const { domain } = await newCampus();
  const [seller, classmate] = await Promise.all([newStudent(domain), newStudent(domain)]);
  const photos = [await uploadPhoto(classmate)];
  for (const book of books)
    for (const priceCents of [3000, 3400, 3800])
      await newListing(classmate, { ...book, category: 'books', photos, priceCents });
  return { seller, classmate };
}

/** Does and counts what a student does: a picker is two taps, each photo three, and a field one before typing. */
function thumbOn(page: Page) {
  const count = { taps: 0, typed: 0 };
  const tap = (target: string | Locator) => {
    count.taps += 1;
    return (typeof target === 'string' ? button(page, target) : target).click();
  };
  return {
    count,
    tap,
    pick(name: string, value: string) {
      count.taps += 2;
      return picker(page, name).selectOption(value);
    },
    addPhotos(photos: Buffer[], through?: string) {
      count.taps += 3 * photos.length;
      return choosePhotos(page, photos, through);
    },
    async type(name: string, text: string) {
      await tap(field(page, name));
      count.typed += text.length;
      await page.keyboard.insertText(text);
    },
  };
}

test('a book that the campus knows is listed from a photo of its barcode in 9 taps, with no typing', async ({
  open,
}) => {
  const { seller } = await campusThatKnows([CALCULUS]);
  const page = await open(seller);
  const { count, tap, pick, addPhotos } = thumbOn(page);
  await tap(page.getByRole('tab', { name: 'Sell' }));
  await addPhotos([await backCoverPhoto(CALCULUS.isbn)]);
  await pick('Condition', 'good');
  await tap('No highlighting');
  await tap('Use $34');
  await expectAccessible(page);
  await tap('Publish');
  await expect(page.getByText('Your listing is live')).toBeVisible();

  expect(count).toEqual({ taps: 9, typed: 0 });
  const [listed] = await listingsOf(seller);
  expect(await seller.call<Listing>('GET', `/listings/${listed?.id}`)).toMatchObject({
    ...CALCULUS,
    category: 'books',
    description: 'No highlighting.',
    priceCents: 3400,
  });

  await button(page, 'List another').click();
  await expect(picker(page, 'Category')).toHaveValue('books');
  await expect(picker(page, 'Condition')).toHaveValue('good');
  await field(page, 'ISBN').fill('1-285-74155-2');
  await expect(field(page, 'Author')).toHaveValue(CALCULUS.author);
  await field(page, 'Price').fill('450');
  await expect(page.getByText('Far above others like it')).toBeVisible();
});

test('a room of 12 mixed things is listed in 100 taps, and all its prices are cut in 6', async ({ open }) => {
  const { seller } = await campusThatKnows(BOOKS);
  const book = (at: 0 | 1 | 2, condition: string) => ({
    ...BOOKS[at],
    category: 'books',
    condition,
    phrase: 'No highlighting',
    price: '34',
  });
  const thing = (title: string, category: string, condition: string, phrase: string, price: string) => ({
    isbn: null,
    title,
    category,
    condition,
    phrase,
    price,
  });
  const room = [
    thing('Oak desk', 'furniture', 'good', 'Sturdy and clean', '50'),
    thing('Desk lamp', 'furniture', 'good', 'Fits in a car', '10'),
    book(0, 'good'),
    thing('Navy wool coat', 'clothing', 'like_new', 'Worn twice', '40'),
    thing('Running shoes', 'clothing', 'good', 'Light wear', '20'),
    book(1, 'good'),
    thing('Office chair', 'furniture', 'fair', 'A few scratches', '20'),
    thing('Grey hoodie', 'clothing', 'good', 'No stains or holes', '10'),
    book(2, 'good'),
    thing('Shoe rack', 'furniture', 'good', 'Comes apart', '10'),
    thing('Black jeans', 'clothing', 'new', 'Never worn', '30'),
    thing('Floor mirror', 'furniture', 'good', 'Sturdy and clean', '20'),
  ];
  const page = await open(seller);
  const { count, tap, pick, addPhotos, type } = thumbOn(page);
  await tap(page.getByRole('tab', { name: 'Sell' }));
  await addPhotos(
    await Promise.all(room.map(({ isbn }) => (isbn ? backCoverPhoto(isbn) : samplePhoto()))),
    'List many',
  );
  await tap('Make 12 drafts');
  for (const [at, item] of room.entries()) {
    await expect(
      page.getByText(at < 11 ? `${11 - at} more draft` : 'To students on your campus'),
    ).toBeVisible();
    if (!item.isbn) await type('Title', item.title);
    if (item.condition !== room[at - 1]?.condition) await pick('Condition', item.condition);
    await tap(item.phrase);
    await (item.isbn ? tap('Use $34') : type('Price', item.price));
    await tap('Publish');
  }
  await expect(button(page, 'List another')).toBeVisible();
  test.info().annotations.push({ type: '12 things', description: JSON.stringify(count) });
  expect(count.taps).toBeLessThanOrEqual(100);
  const listedAt = (percent: number) =>
    room
      .map(({ title, category, condition, price }) => ({
        title,
        category,
        condition,
        priceCents: Number(price) * percent,
      }))
      .reverse();
  expect(await listingsOf(seller)).toMatchObject(listedAt(100));

  await page.goto('/app/');
  count.taps = 0;
  await tap(page.getByRole('tab', { name: 'Profile' }));
  await tap(page.getByRole('button', { name: 'My listings' }));
  await tap(page.getByRole('checkbox', { name: 'Select all' }));
  await tap('Cut prices');
  await tap(page.getByRole('radio', { name: '30%' }));
  await tap('Cut 12 prices by 30%');
  await expect(page.getByText('12 prices cut')).toBeVisible();
  expect(count.taps).toBe(6);
  expect(await listingsOf(seller)).toMatchObject(listedAt(70));
});

test('the camera scans a book with our own copy of the reader, and a purchase is sold again', async ({
  open,
}) => {
  const { seller, classmate } = await campusThatKnows([CALCULUS]);
  await handOff(
    await buy(seller, await newListing(classmate, { dimensions: '48 x 24 in' })),
    seller,
    classmate,
  );
  await classmate.call('POST', '/saved-searches', { q: 'MATH 151' });
  const page = await open(seller, '/sell');
  await button(page, 'Sell it again').click();
  await page.getByRole('button', { name: 'Oak writing desk' }).click();
  await expect(field(page, 'Dimensions')).toHaveValue('48 x 24 in');
  await expect(page.getByText('wants MATH 151')).toBeHidden();
  await button(page, 'Clear').click();
  await button(page, 'Clear draft').click();

  // The camera looks at a book's back cover.
  await page.evaluate(`navigator.mediaDevices.getUserMedia = async () => {
    const image = new Image();
    image.src = 'data:image/jpeg;base64,${(await backCoverPhoto(CALCULUS.isbn)).toString('base64')}';
    await image.decode();
    const canvas = Object.assign(document.createElement('canvas'), { width: image.width, height: image.height });
    setInterval(() => canvas.getContext('2d').drawImage(image, 0, 0), 200);
    return canvas.captureStream();
  }; undefined`);
  const reader = page.waitForResponse(/\/app\/.*zxing_reader.*\.wasm/);
  await button(page, 'Scan a book').click();
  await expect(field(page, 'Title')).toHaveValue(CALCULUS.title);
  expect((await reader).ok()).toBe(true);
  await expect(page.getByText('1 student wants MATH 151')).toBeVisible();
});
