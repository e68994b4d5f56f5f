import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFIX = 'account:';

let owner: string | null = null;

function keyOf(name: string): string {
  return `${PREFIX}${owner}:${name}`;
}

/** AsyncStorage for the signed-in account. Signing out erases it, and a write that comes late is dropped. */
export const accountStorage = {
  getItem: (name: string): Promise<string | null> => AsyncStorage.getItem(keyOf(name)),
  removeItem: (name: string): Promise<void> => AsyncStorage.removeItem(keyOf(name)),
  async setItem(name: string, value: string): Promise<void> {
    if (owner) await AsyncStorage.setItem(keyOf(name), value);
  },
};

export function openAccountStorage(userId: string): void {
  owner = userId;
}

export async function eraseAccountStorage(): Promise<void> {
  owner = null;
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(PREFIX)));
}
