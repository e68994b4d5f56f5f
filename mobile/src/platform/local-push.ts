import { accountStorage } from './account-storage';
import { newId } from './new-id';
import { notificationCenter } from './notification-center';
import type { PushMessage, PushService } from './push-types';

const REGISTRATION_KEY = 'push-token';

const handlers = new Set<(message: PushMessage) => void>();

async function isAllowed(): Promise<boolean> {
  return (await notificationCenter.permission()) === 'granted';
}

/** Push without a vendor: the running app fires its own notifications, so none reaches a closed app. */
export const localPush: PushService & { fire: (message: PushMessage) => Promise<void> } = {
  async register() {
    if (!(await isAllowed())) return null;
    const token = (await accountStorage.getItem(REGISTRATION_KEY)) ?? `local:${newId()}`;
    await accountStorage.setItem(REGISTRATION_KEY, token);
    return token;
  },
  onReceive(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
  async fire(message) {
    handlers.forEach((handler) => handler(message));
    if (await isAllowed()) await notificationCenter.show(message);
  },
};
