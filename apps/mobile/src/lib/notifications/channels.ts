import notifee, { AndroidImportance } from '@notifee/react-native';
import type { NoticeChannel } from '@repair/contract/socket';

import { i18n } from '@/lib/i18n';

// Android fixes a channel's importance and sound when it is first created.
const CHANNELS: { id: NoticeChannel; importance: AndroidImportance }[] = [
  { id: 'offers', importance: AndroidImportance.HIGH },
  { id: 'alerts', importance: AndroidImportance.HIGH },
  { id: 'updates', importance: AndroidImportance.HIGH },
  { id: 'messages', importance: AndroidImportance.DEFAULT },
];

export const createChannels = () =>
  notifee.createChannels(
    CHANNELS.map(({ id, importance }) => ({
      id,
      importance,
      name: i18n.t(`notifications:channels.${id}`),
      sound: 'default',
    })),
  );

// Creating a channel again renames it.
i18n.on('languageChanged', () => void createChannels());

export const toChannel = (name: unknown): NoticeChannel =>
  CHANNELS.find(({ id }) => id === name)?.id ?? 'updates';
