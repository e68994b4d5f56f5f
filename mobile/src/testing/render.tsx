import type { Me } from '@campus-market/core/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { cleanup, render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { setOnline } from '@/platform/online';
import { queryClient } from '@/platform/query-client';
import { endSession, startSession } from '@/platform/session';
import { ToastHost } from '@/ui/toast';

export const ME: Me = {
  id: '0b9c5c0e-52a1-4a55-9d52-6d1f3f1c7a01',
  email: 'ann@state.edu',
  username: 'brave-otter-1234',
  campusId: '0b9c5c0e-52a1-4a55-9d52-6d1f3f1c7a02',
  paypalEmail: 'ann@pay.example.com',
  pointsBalance: 0,
  lifetimePoints: 0,
  pickup: null,
  awayUntil: null,
  pickupAsked: true,
  creditCents: 0,
  suspended: false,
  notifyOrders: true,
  notifyMessages: true,
  notifyAlerts: true,
  notifyByEmail: true,
  createdAt: '2026-09-01T12:00:00.000Z',
  campus: {
    id: '0b9c5c0e-52a1-4a55-9d52-6d1f3f1c7a02',
    name: 'State University',
    status: 'active',
    semesterEndDate: '2099-05-14',
    termName: 'Spring',
    timeZone: 'America/Los_Angeles',
    areas: [],
    meetupSpots: ['Library steps'],
  },
};

// A pending collection timer would keep Jest from exiting.
const defaults = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...defaults.queries, gcTime: Infinity, retry: false },
  mutations: { ...defaults.mutations, gcTime: Infinity },
});

afterEach(async () => {
  cleanup();
  await endSession();
  await AsyncStorage.clear();
  setOnline(true);
});

export function signIn(me: Partial<Me> = {}): Promise<void> {
  return startSession({ token: 'token-of-ann', user: { ...ME, ...me } });
}

function Providers({ children }: { children: ReactNode }): ReactElement {
  return (
    <QueryClientProvider client={queryClient}>
      {children}
      <ToastHost />
    </QueryClientProvider>
  );
}

/** Renders with the app's own session and query client. */
export async function renderSignedIn(view: ReactElement, me?: Partial<Me>): Promise<void> {
  await signIn(me);
  render(view, { wrapper: Providers });
}
