import AsyncStorage from '@react-native-async-storage/async-storage';
import { useLinkingURL } from 'expo-linking';
import { type Href, router } from 'expo-router';
import { useEffect } from 'react';
import { currentSession } from '@/platform/session';
import { screenOf } from './links';

// Stored, because the app may be restarted while the student fetches the code.
const KEY = 'return-link';

/** Notes a link that was opened while signed out. */
export function useRememberLink(): void {
  const url = useLinkingURL();
  useEffect(() => {
    const screen = url && screenOf(url);
    if (screen && currentSession() === null) void AsyncStorage.setItem(KEY, screen);
  }, [url]);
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
