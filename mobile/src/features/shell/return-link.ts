import AsyncStorage from '@react-native-async-storage/async-storage';
import { useLinkingURL } from 'expo-linking';
import { type Href, router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { queryClient } from '@/platform/query-client';
import { useSession } from '@/platform/session';
import { screenOf } from './links';

// Stored, because the app may be restarted while the student fetches the code.
const KEY = 'return-link';

/** Notes a link that was opened while signed out, or with a sign-in that then turns out to have ended. */
export function useRememberLink(): void {
  const url = useLinkingURL();
  const signedOut = useSession() === null;
  const unanswered = useRef<string>(undefined);

  useEffect(() => {
    unanswered.current = (url && screenOf(url)) || undefined;
    return queryClient.getQueryCache().subscribe((event) => {
      const isAnswer = event.type === 'updated' && event.action.type === 'success' && !event.action.manual;
      // What is kept for offline use came from the server, which has therefore accepted the sign-in.
      if (isAnswer && event.query.meta?.persist) unanswered.current = undefined;
    });
  }, [url]);

  useEffect(() => {
    if (!signedOut || !unanswered.current) return;
    void AsyncStorage.setItem(KEY, unanswered.current);
    unanswered.current = undefined;
  }, [url, signedOut]);
}

async function followLink(): Promise<void> {
  const screen = await AsyncStorage.getItem(KEY);
  if (!screen) return;
  await AsyncStorage.removeItem(KEY);
  router.push(screen as Href);
}

export function useFollowRememberedLink(): void {
  useEffect(() => void followLink(), []);
}
