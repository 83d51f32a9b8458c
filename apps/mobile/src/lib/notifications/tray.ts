import notifee, { type Event, EventType } from '@notifee/react-native';
import type { Notice } from '@repair/contract/socket';
import * as Notifications from 'expo-notifications';

import { createListeners, type Stop, stopAll } from '@/lib/listeners';
import { createChannels, toChannel } from '@/lib/notifications/channels';

type Tap = Pick<Notice, 'id' | 'link'>;

const SHOW_NOTHING = {
  shouldShowBanner: false,
  shouldShowList: false,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

const asText = (value: unknown) => (typeof value === 'string' ? value : null);

function fromPush({
  request: { identifier, content, trigger },
}: Notifications.Notification): Notice {
  // On iOS, keys beside `aps` appear only in the raw payload.
  const payload = trigger && 'payload' in trigger ? trigger.payload : undefined;
  const data = { ...payload, ...content.data };
  return {
    id: asText(data.id) ?? identifier,
    title: content.title ?? '',
    body: content.body ?? '',
    link: asText(data.link),
    channel: toChannel(data.channel),
  };
}

const localTaps = createListeners<[Tap]>();

function passOnTap({ notification }: Event['detail']) {
  if (!notification?.id) return;
  localTaps.emit({ id: notification.id, link: asText(notification.data?.link) });
}

async function passOnPress({ type, detail }: Event) {
  if (type === EventType.PRESS) passOnTap(detail);
}

// Notifee wants this at start-up, outside any screen.
notifee.onBackgroundEvent(passOnPress);

/** Says whether the notice has reached the user. */
export async function showNotice(notice: Notice, isAboutOpenScreen: boolean): Promise<boolean> {
  const { id, title, body, link, channel } = notice;
  if (isAboutOpenScreen && channel === 'messages') return true;
  const isUrgent = channel === 'offers' || channel === 'alerts';
  await createChannels();
  await notifee.displayNotification({
    id,
    title,
    body,
    data: link ? { link } : {},
    android: { channelId: channel, smallIcon: 'notification_icon', pressAction: { id: 'default' } },
    ios: { sound: 'default', interruptionLevel: isUrgent ? 'timeSensitive' : 'active' },
  });
  return true;
}

/** A push that arrives while the app is open is handed over, and not shown by the system. */
export function onPushWhileOpen(listener: (notice: Notice) => void): Stop {
  Notifications.setNotificationHandler({
    handleNotification: async (notification) => {
      listener(fromPush(notification));
      return SHOW_NOTHING;
    },
  });
  return () => Notifications.setNotificationHandler(null);
}

/** Includes the tap that launched the app. The same tap may be reported more than once. */
export function onNoticeTap(listener: (tap: Tap) => void): Stop {
  const onResponse = (response: Notifications.NotificationResponse | null) => {
    if (response) listener(fromPush(response.notification));
  };
  const subscription = Notifications.addNotificationResponseReceivedListener(onResponse);
  onResponse(Notifications.getLastNotificationResponse());
  void notifee.getInitialNotification().then((initial) => initial && passOnTap(initial));
  return stopAll(localTaps.add(listener), notifee.onForegroundEvent(passOnPress), () =>
    subscription.remove(),
  );
}

export async function clearNotices() {
  Notifications.clearLastNotificationResponse();
  await Promise.all([
    notifee.cancelAllNotifications(),
    Notifications.dismissAllNotificationsAsync(),
  ]);
}
