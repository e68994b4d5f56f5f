import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { fakeApi, refusal } from '@/testing/fake-api';
import { renderSignedIn } from '@/testing/render';
import { idOf } from '@/testing/sample-listing';
import { SellScreen } from './sell-screen';

jest.mock('expo-router', () => ({ useLocalSearchParams: () => ({}), useIsFocused: () => true }));
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() }, SaveFormat: {} }));

const PHOTO = {
  status: 201 as const,
  body: { id: idOf(7), url: '/photos/7.jpg', thumbUrl: '/photos/7.webp' },
};
const BASE = { 'POST /photos': PHOTO, 'GET /fees': { body: { platformFeePercent: 8, paypalFeeCents: 25 } } };

const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const type = (label: string, text: string) => fireEvent.changeText(screen.getByLabelText(label), text);

function pickFromLibrary(width = 800, height = 600) {
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///desk.jpg', width, height }] });
  press('Choose photos');
}

async function openForm() {
  await renderSignedIn(<SellScreen />);
  await screen.findByLabelText('Title');
}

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

test("the payout uses the server's own PayPal fee", async () => {
  fakeApi({ 'GET /fees': { body: { platformFeePercent: 8, paypalFeeCents: 40 } } });
  await openForm();
  type('Price', '50');
  expect(await screen.findByLabelText('You get: $45.60')).toBeOnTheScreen();
});

test('a denied camera leaves the library, whose large photo is resized, and retried if it fails', async () => {
  const saveAsync = async () => ({ uri: 'file:///small.jpg' });
  const resize = jest.fn(() => ({ renderAsync: async () => ({ saveAsync }) }));
  jest.mocked(ImageManipulator.manipulate).mockReturnValue({ resize } as never);
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: false } as never);
  fakeApi({ 'POST /photos': refusal(429, 'rate_limited', 'Too many photos this hour.') });
  await openForm();
  press('Take photo');
  await screen.findByText(/Camera access is off/);
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  pickFromLibrary(3024, 4032);
  await screen.findByText('Photo 1: Too many photos this hour.');
  fakeApi(BASE);
  press('Retry photo 1');
  await screen.findByRole('button', { name: 'Cover photo' });
  expect(resize).toHaveBeenCalledWith({ height: 1600 });
});

test('iOS opens its picker wheel in a sheet, while Android has its two menus in the form', async () => {
  fakeApi(BASE);
  await openForm();
  expect(screen.UNSAFE_queryAllByType(Picker)).toHaveLength(Platform.OS === 'ios' ? 0 : 2);
  if (Platform.OS !== 'ios') return;
  press('Category');
  fireEvent(screen.UNSAFE_getAllByType(Picker)[0]!, 'valueChange', 'books');
  press('Done');
  expect(await screen.findByLabelText('ISBN')).toBeOnTheScreen();
});
