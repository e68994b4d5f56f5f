import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { router } from 'expo-router';
import { Alert } from 'react-native';
import { fakeApi, refusal } from '@/testing/fake-api';
import { renderSignedIn } from '@/testing/render';
import { idOf, sampleListing } from '@/testing/sample-listing';
import { SellScreen } from './sell-screen';

jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() }, SaveFormat: {} }));

const PHOTO = { status: 201, body: { id: idOf(7), url: '/photos/7.jpg', thumbUrl: '/photos/7.webp' } };
const BASE = { 'POST /photos': PHOTO, 'GET /fees': { body: { platformFeePercent: 8, paypalFeeCents: 25 } } };

const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const type = (label: string, text: string) => fireEvent.changeText(screen.getByLabelText(label), text);
const choose = (label: string, value: string) =>
  fireEvent(screen.UNSAFE_getByProps({ label }), 'change', value);

function pickFromLibrary(width = 800, height = 600) {
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///desk.jpg', width, height }] });
  press('Choose photos');
}

async function openForm(me?: { paypalEmail: null }) {
  await renderSignedIn(<SellScreen />, me);
  await screen.findByLabelText('Title');
}

async function fillInDesk() {
  pickFromLibrary();
  await screen.findByRole('button', { name: 'Cover photo' });
  choose('Category', 'furniture');
  choose('Condition', 'good');
  type('Title', 'Oak desk');
  type('Description', 'Solid and steady, with one drawer.');
  type('Price', ' $19.99 ');
}

test('acceptance 4: publishing without PayPal prompts for it and keeps the form', async () => {
  const alert = jest.spyOn(Alert, 'alert');
  fakeApi({ ...BASE, 'POST /listings': refusal(422, 'paypal_required', 'Link PayPal first.') });
  await openForm({ paypalEmail: null });
  await fillInDesk();
  press('Publish');
  await waitFor(() => expect(alert.mock.lastCall?.[0]).toBe('Link PayPal to publish'));
  await act(async () => alert.mock.lastCall?.[2]?.find(({ text }) => text === 'Link PayPal')?.onPress?.());
  expect(router.push).toHaveBeenLastCalledWith('/paypal');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Oak desk');
});

test('acceptance 6: Rent is offered for books only, and does not follow a change of category', async () => {
  const calls = fakeApi({ ...BASE, 'POST /listings': { status: 201, body: sampleListing() } });
  await openForm();
  await fillInDesk();
  choose('Category', 'books');
  fireEvent.press(screen.getByRole('radio', { name: 'Rent' }));
  type('ISBN', 'not an ISBN');
  choose('Category', 'clothing');
  expect(screen.queryByText('Rent')).toBeNull();
  type('Size', 'M');
  press('Publish');
  await screen.findByText('Your listing is live');
  expect(calls.find(({ route }) => route === 'POST /listings')?.body).toMatchObject({
    category: 'clothing',
    mode: 'sale',
    size: 'M',
    isbn: null,
    priceCents: 1999,
    photos: [idOf(7)],
  });
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

test('every fault is shown at once, and nothing is sent', async () => {
  const calls = fakeApi(BASE);
  await openForm();
  type('Description', 'Text me on 555-201-8890');
  type('Price', '1,20');
  press('Publish');
  await screen.findByText('Add at least one photo.');
  for (const fault of [
    /Choose clothing/,
    /Choose a condition/,
    /Title needs/,
    /Take out the phone/,
    /two ways/,
  ]) {
    expect(screen.getByText(fault)).toBeOnTheScreen();
  }
  expect(calls.map(({ route }) => route)).not.toContain('POST /listings');
});

test("a refusal marks its field, and the retry carries the same draft's id", async () => {
  const fields = { priceCents: 'That price is refused.' };
  const calls = fakeApi({
    ...BASE,
    'POST /listings': refusal(422, 'invalid', 'Check the form.', { fields }),
  });
  const sent = () => calls.filter(({ route }) => route === 'POST /listings').map(({ body }) => body);
  await openForm();
  await fillInDesk();
  press('Publish');
  await screen.findByText(fields.priceCents);
  await screen.findByText('Check the form.');
  press('Publish');
  await waitFor(() => expect(sent()).toHaveLength(2));
  expect(sent()[0]).toHaveProperty('draftId', expect.any(String));
  expect(sent()[1]).toEqual(sent()[0]);
});

test("the payout uses the server's own PayPal fee", async () => {
  fakeApi({ 'GET /fees': { body: { platformFeePercent: 8, paypalFeeCents: 40 } } });
  await openForm();
  type('Price', '50');
  expect(await screen.findByText('You get $45.60')).toBeOnTheScreen();
});

test('a denied camera leaves the library, whose large photo is resized first', async () => {
  const saveAsync = async () => ({ uri: 'file:///small.jpg' });
  const resize = jest.fn(() => ({ renderAsync: async () => ({ saveAsync }) }));
  jest.mocked(ImageManipulator.manipulate).mockReturnValue({ resize } as never);
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: false } as never);
  fakeApi(BASE);
  await openForm();
  press('Take photo');
  await screen.findByText(/Camera access is off/);
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  pickFromLibrary(3024, 4032);
  await screen.findByRole('button', { name: 'Cover photo' });
  expect(resize).toHaveBeenCalledWith({ height: 1600 });
});

test('a failed upload says why, and can be retried', async () => {
  fakeApi({ 'POST /photos': refusal(429, 'rate_limited', 'Too many photos this hour.') });
  await openForm();
  pickFromLibrary();
  await screen.findByText('Too many photos this hour.');
  fakeApi(BASE);
  press('Retry upload');
  expect(await screen.findByRole('button', { name: 'Cover photo' })).toBeOnTheScreen();
});
