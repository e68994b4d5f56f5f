import { v4 } from 'uuid';

/** Over plain HTTP a browser has no `crypto.randomUUID`, which expo-crypto calls. */
export function newId(): string {
  return v4();
}
