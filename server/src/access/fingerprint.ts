import { createHmac } from 'node:crypto';
import type { Services } from '../platform/services';

/** Stands in for a secret or an address in storage. It is keyed, so a copy of the database cannot be guessed back. */
export function fingerprint(services: Services, ...parts: string[]): string {
  return createHmac('sha256', services.settings.secret).update(JSON.stringify(parts)).digest('base64url');
}
