import type { SignedIn } from '@campus-market/core/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  cleanup,
  fireEvent,
  getMockContext,
  renderRouter,
  screen,
  waitFor,
} from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { queryClient } from '@/platform/query-client';
import { endSession, startSession } from '@/platform/session';
import { createStore, useStore } from '@/platform/store';

type Name = string | RegExp;

const lastLink = createStore<string | null>(null);
const linking = jest.requireMock<Record<string, unknown>>('expo-linking');
linking.useLinkingURL = function useLinkingURL() {
  return useStore(lastLink);
};
linking.addEventListener = (_event: string, listener: (event: { url: unknown }) => void) => ({
  remove: lastLink.subscribe(() => listener({ url: lastLink.get() })),
});

// A pending collection timer would keep Jest from exiting.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

// Compiling a screen for the first time could outlast a step's wait.
const routes = getMockContext('src/app');
for (const file of routes.keys()) routes(file);

const consoleErrors = jest.spyOn(console, 'error');

afterEach(async () => {
  cleanup();
  lastLink.set(null);
  await endSession();
  await AsyncStorage.clear();
  const logged = consoleErrors.mock.calls.map(([first]) => String(first));
  jest.clearAllMocks();
  expect(logged).toEqual([]);
});

// `renderRouter` starts fake timers, and this ends them before any is set.
function InRealTime({ children }: { children: ReactNode }) {
  jest.useRealTimers();
  return children;
}

/** Starts the whole app, from its icon or from a link. A console error fails the journey. */
export async function openApp(student?: SignedIn, link?: string) {
  if (student) await startSession({ token: student.token, user: student.user });
  lastLink.set(link ?? null);
  const app = renderRouter('src/app', { initialUrl: link, wrapper: InRealTime });
  // The server's replies come outside any `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  return app;
}

/** A link is tapped in another app, while ours runs. */
export const tapLink = (url: string) => act(() => lastLink.set(url));

export async function tap(name: Name, role = 'button'): Promise<void> {
  fireEvent.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1)!);
}

export async function type(label: Name, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export const sees = (text: Name) => screen.findAllByText(text);

export const reaches = (app: { getPathname(): string }, path: string) =>
  waitFor(() => expect(app.getPathname()).toBe(path));
