import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { setOnline, watchConnection } from './online';

const health = jest.spyOn(axios, 'get');
let stop: () => void;

function phoneSays(state: Partial<NetInfoState>) {
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state as NetInfoState);
}

beforeEach(() => {
  jest.useFakeTimers();
  health.mockReset();
  setOnline(true);
  stop = watchConnection();
});

afterEach(() => stop());

test('the phone says that it has no network, but our server answers: the banner clears', async () => {
  health.mockResolvedValue({});
  phoneSays({ isConnected: false, isInternetReachable: false });
  expect(onlineManager.isOnline()).toBe(false);
  await jest.advanceTimersByTimeAsync(3_000);
  expect(onlineManager.isOnline()).toBe(true);
});

test('the phone has Wi-Fi, but our server does not answer: still offline', async () => {
  health.mockRejectedValue(new Error('Network Error'));
  phoneSays({ isConnected: false });
  phoneSays({ isConnected: true });
  await jest.advanceTimersByTimeAsync(10_000);
  expect(onlineManager.isOnline()).toBe(false);
});

test('nothing is pinged while online', async () => {
  phoneSays({ isConnected: true, isInternetReachable: false });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(health).not.toHaveBeenCalled();
  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});
