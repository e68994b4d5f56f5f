import * as Notifications from 'expo-notifications';
import type { NotificationCenter, PushMessage } from './push-types';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const notificationCenter: NotificationCenter = {
  async permission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'default' : 'denied';
  },
  async ask() {
    await Notifications.requestPermissionsAsync();
  },
  async show({ title, body, path }: PushMessage) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { path } },
      trigger: null,
    });
  },
  onTap(open) {
    const follow = (response: Notifications.NotificationResponse | null): void => {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      Notifications.clearLastNotificationResponse();
      open(path);
    };
    // A tap may be what started the app.
    follow(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(follow);
    return () => subscription.remove();
  },
};
