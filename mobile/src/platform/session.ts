import type { Me, SignedIn } from '@campus-market/core/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { eraseAccountStorage, openAccountStorage } from './account-storage';
import { keptPhotos } from './kept-photos';
import { openOfflineCache } from './offline-cache';
import { createStore, useStore } from './store';
import { readStored } from './stored-shapes';
import { tokenVault } from './token-vault';

const USER_KEY = 'session-user';

/** Undefined until the stored session has been read; null when signed out. */
const session = createStore<SignedIn | null | undefined>(undefined);
let closeCache: (() => void) | undefined;

export function currentSession(): SignedIn | null | undefined {
  return session.get();
}

export function useSession(): SignedIn | null | undefined {
  return useStore(session);
}

async function enter(signedIn: SignedIn): Promise<void> {
  openAccountStorage(signedIn.user.id);
  closeCache = await openOfflineCache(signedIn.user.id);
  session.set(signedIn);
}

async function readStoredSession(): Promise<SignedIn | null> {
  const [token, user] = await Promise.all([tokenVault.read(), AsyncStorage.getItem(USER_KEY)]);
  return token && user ? { token, user: readStored<Me>(user) } : null;
}

/** Needs no network, so the app opens offline. A session that cannot be read counts as signed out. */
export async function restoreSession(): Promise<void> {
  const stored = await readStoredSession().catch(() => null);
  if (stored) await enter(stored);
  else session.set(null);
}

export async function startSession(signedIn: SignedIn): Promise<void> {
  await tokenVault.write(signedIn.token);
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(signedIn.user));
  await enter(signedIn);
}

/** Takes a fresh copy of the student's own record. */
export async function setMe(user: Me): Promise<void> {
  const current = session.get();
  if (current?.user.id !== user.id) return;
  session.set({ ...current, user });
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
}

/** Forgets the token and all that this device holds of the account. */
export async function endSession(): Promise<void> {
  session.set(null);
  closeCache?.();
  await Promise.all([
    tokenVault.clear(),
    AsyncStorage.removeItem(USER_KEY),
    eraseAccountStorage(),
    keptPhotos.eraseAllBut([]),
  ]);
}
