import { pathToFileURL } from 'node:url';
import type { Order } from '@campus-market/core/orders';
import { Picker } from '@react-native-picker/picker';
import { createEventInCalendarAsync } from 'expo-calendar';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import { joinChat } from '../../../../server/src/trade/hand-offs/chat/testing';
import { openApp, sees, tap, tapLink, type } from './phone';
import { backstage, latestMail, newStudent, payOnCardPage, server } from './server';

// As it does for an iPhone's 10-bit HDR picture.
jest.mock('expo-image-manipulator', () => {
  const renderAsync = () => Promise.reject(new Error('Image context has been lost'));
  return { ImageManipulator: { manipulate: jest.fn(() => ({ resize: () => ({ renderAsync }) })) } };
});

const inArabic = (digits: string) => digits.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[Number(digit)]!);

async function choose(label: string, value: string) {
  if (Platform.OS === 'ios') await tap(label);
  const pickers = screen.UNSAFE_getAllByType(Picker);
  fireEvent(
    pickers.find(({ props }) => props.accessibilityLabel === label) ?? pickers[0]!,
    'valueChange',
    value,
  );
  if (Platform.OS === 'ios') await tap('Done');
}

afterAll(async () => expect(await backstage('audit')).toEqual([]));

test('a new student signs up, buys from the feed, chats, plans the meet-up and picks up', async () => {
  const seller = await newStudent();
  const title = `Bookcase for ${Platform.OS}`;
  await seller.list({ title });
  const email = `buyer-on-${Platform.OS}@state.edu`;
  const app = await openApp();
  await tap('Sign up / Sign in');
  await type('College email', ` ${email.toUpperCase()} `);
  await tap('Send code');
  await sees('Check your email');
  await type('6-digit code', inArabic(/\b\d{6}\b/.exec(await latestMail(email))![0]));

  await tap(new RegExp(`^${title}, \\$50`), 'link');
  await tap('Buy now');
  jest.mocked(openAuthSessionAsync).mockImplementation(async (cardPage) => {
    const back = await fetch(await payOnCardPage(cardPage), { redirect: 'manual' });
    const url = back.headers.get('location')!;
    // Android's browser hands the way back to the app as an ordinary link too.
    if (Platform.OS === 'android') tapLink(url);
    return { type: 'success', url };
  });
  await tap('Pay $50.00');
  await sees(/You paid \$50\.00/);

  const path = app.getPathname().replace('order', 'orders');
  const chat = await joinChat(server.url, seller, path.split('/')[2]!);
  await chat.say('When suits you?');
  await sees('When suits you?');
  await type('Message', 'Tomorrow is good');
  await tap('Send');
  expect(await chat.next()).toMatchObject({ text: 'Tomorrow is good' });
  chat.socket.close();

  const startsAt = new Date(Math.ceil(Date.now() / 3_600_000 + 24) * 3_600_000);
  await seller.call('PUT', `${path}/meetup`, { place: 'Main Library lobby', startsAt });
  await tap('Accept');
  await tap('Add to calendar');
  const event = expect.objectContaining({ location: 'Main Library lobby', startDate: startsAt });
  await waitFor(() => expect(createEventInCalendarAsync).toHaveBeenCalledWith(event));

  await tap('Confirm pick-up');
  await tap('Confirm and pay the seller');
  await seller.call('POST', `${path}/confirm`, {});
  await sees(/You earned 10 points/);
});

test('with no camera, a student lists a photo that the phone cannot resize, and is paid for the typed code', async () => {
  const [seller, buyer] = [await newStudent(), await newStudent()];
  const app = await openApp(seller);
  await tap('Sell', Platform.OS === 'ios' ? 'button' : 'tab');
  await tap('Take photo');
  await tap('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  const photo = {
    uri: pathToFileURL('assets/icon.png').href,
    width: 2752,
    height: 2064,
    mimeType: 'image/heic',
  };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [photo] });
  await tap('Choose photos');
  await screen.findByRole('button', { name: 'Cover photo' });
  expect(ImageManipulator.manipulate).toHaveBeenCalled();
  await choose('Category', 'furniture');
  await choose('Condition', 'good');
  await type('Title', 'Pine desk');
  await type('Description', 'Two drawers, no wobble.');
  await type('Price', inArabic('50'));
  await tap('Publish');
  await waitFor(() => expect(app.getPathname()).toMatch(/^\/listing\//));

  const order: Order = await buyer.buy(app.getPathname().split('/')[2]!);
  tapLink(`https://market.example.edu/app/order/${order.id}`);
  await tap(/^Scan/);
  await sees(/Open Settings/);
  await tap('Enter code');
  await type('6-digit code', inArabic(order.handoffCode!));
  await tap('Confirm hand-off');
  await sees('$45.75 paid to your PayPal');
});
