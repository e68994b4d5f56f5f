import AsyncStorage from '@react-native-async-storage/async-storage';
import { TOKEN_KEY } from './token-key';

// A browser has no keychain.
export const tokenVault = {
  read: (): Promise<string | null> => AsyncStorage.getItem(TOKEN_KEY),
  write: (token: string): Promise<void> => AsyncStorage.setItem(TOKEN_KEY, token),
  clear: (): Promise<void> => AsyncStorage.removeItem(TOKEN_KEY),
};
