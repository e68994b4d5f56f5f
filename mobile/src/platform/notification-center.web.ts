import type { NotificationCenter } from './push-types';

// Safari on a phone, and any page on plain HTTP, lacks these.
const SUPPORTED = 'Notification' in window && 'serviceWorker' in navigator;

export const notificationCenter: NotificationCenter = {
  permission: async () => (SUPPORTED ? Notification.permission : 'denied'),
  async ask() {
    await Notification.requestPermission();
  },
  async show({ title, body, path }) {
    const worker = await navigator.serviceWorker.ready;
    await worker.showNotification(title, { body, data: { path } });
  },
  // A browser cannot.
  schedule: async () => undefined,
  // The service worker follows a tap: see public/notification-click.js.
  onTap: () => () => undefined,
};
