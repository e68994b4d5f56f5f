import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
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

const CHANNELS: Record<NonNullable<PushMessage['topic']>, string> = {
  orders: 'Orders and payments',
  messages: 'Messages',
  alerts: 'Saved searches and price drops',
  reminders: 'Meet-ups and due dates',
};

/** Android lists these in its settings, and asks for permission only once one exists. iOS has none. */
async function nameChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { DEFAULT, HIGH } = Notifications.AndroidImportance;
  for (const [id, name] of Object.entries(CHANNELS))
    await Notifications.setNotificationChannelAsync(id, {
      name,
      importance: id === 'alerts' ? DEFAULT : HIGH,
    });
}

/** One list at a time, or an outdated one could add to its successor. */
let scheduling = Promise.resolve();

const replaceScheduled: NotificationCenter['schedule'] = async (messages) => {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (messages.length > 0) await nameChannels();
  for (const { title, body, path, topic, at } of messages.filter(({ at }) => at > new Date())) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { path } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: topic },
    });
  }
};

export const notificationCenter: NotificationCenter = {
  async permission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'default' : 'denied';
  },
  async ask() {
    await nameChannels();
    await Notifications.requestPermissionsAsync();
  },
  async show({ title, body, path, topic = 'orders' }: PushMessage) {
    await nameChannels();
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { path } },
      trigger: Platform.OS === 'android' ? { channelId: topic } : null,
    });
  },
  schedule(messages) {
    scheduling = scheduling.catch(() => undefined).then(() => replaceScheduled(messages));
    return scheduling;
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
