import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Alert, Notifier } from '@/interfaces/deviceInterfaces';
import { t } from '@/translations/i18n';

const CHANNEL = 'follow-ups';
const ANDROID_12 = 31;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Expo Go's channel calls reject; there, a notification takes the library's own channel.
const hasChannel = (): boolean => Platform.OS === 'android' && !isRunningInExpoGo();

// Android 13 asks for permission only once a channel exists.
const ensureChannel = async (): Promise<void> => {
  if (!hasChannel()) return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: t('reminders.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
};

const isChannelOff = async (): Promise<boolean> =>
  hasChannel() &&
  (await Notifications.getNotificationChannelAsync(CHANNEL))?.importance ===
    Notifications.AndroidImportance.NONE;

const toAlert = ({ identifier, content }: Notifications.NotificationRequest): Alert => ({
  id: identifier,
  title: content.title ?? '',
  callId: String(content.data?.callId),
  dueAt: String(content.data?.dueAt),
});

export const notifier: Notifier = {
  caveat: Platform.OS === 'android' && Platform.Version >= ANDROID_12 ? 'needsExactAlarms' : null,
  isAllowed: async () =>
    (await Notifications.getPermissionsAsync()).granted && !(await isChannelOff()),
  async ask() {
    await ensureChannel();
    await Notifications.requestPermissionsAsync();
  },
  async list() {
    const waiting = await Notifications.getAllScheduledNotificationsAsync();
    const showing = await Notifications.getPresentedNotificationsAsync();
    return [...waiting, ...showing.map(({ request }) => request)].map(toAlert);
  },
  async schedule({ id, title, callId, dueAt }) {
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, sound: true, data: { callId, dueAt } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: new Date(dueAt),
        channelId: CHANNEL,
      },
    });
  },
  async withdraw(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },
  onOpened(listener) {
    const open = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(toAlert(response.notification.request).callId);
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    open(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
