import { DEFAULT_API_URL } from './default-api-url';

const API_URL = (process.env.EXPO_PUBLIC_API_URL || DEFAULT_API_URL).replace(/\/+$/, '');

/** The full address of a root-relative path on our server. Full addresses and local files pass through. */
export function apiUrl(path: string): string {
  return path.startsWith('/') ? API_URL + path : path;
}
