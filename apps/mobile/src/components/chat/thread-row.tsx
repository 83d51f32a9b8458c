import type { Thread } from '@repair/contract/chat';
import { router } from 'expo-router';
import Headset from 'lucide-react-native/icons/headset';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { CountBadge } from '@/components/ui/count-badge';
import { IconDisc } from '@/components/ui/icon';
import { spokenLines, Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { formatWhen } from '@/lib/format';
import { useUser } from '@/stores/session';

import { isOwnSupportThread, useThreadNames } from './use-thread-names';

function usePreview(thread: Thread) {
  const { t } = useTranslation('chat');
  const user = useUser();
  const last = thread.lastMessage;
  if (!last) return t(isOwnSupportThread(thread) ? 'list.support_hint' : 'list.no_messages');
  const text = last.body.replace(/\s+/g, ' ') || t('list.photo');
  return last.senderId === user?.id ? t('list.own', { text }) : text;
}

export function ThreadRow({ thread }: { thread: Thread }) {
  const { t } = useTranslation('chat');
  const { title, subtitle } = useThreadNames(thread);
  const preview = usePreview(thread);
  const when = thread.lastMessage && formatWhen(thread.lastMessage.sentAt);
  const unread = thread.unread > 0 && t('list.unread', { count: thread.unread });

  return (
    <Tappable
      label={spokenLines(title, subtitle, unread, preview, when)}
      onPress={() => router.push(`/threads/${thread.id}`)}
      className="mb-2 flex-row items-center gap-3 rounded-xl border border-line bg-card p-3"
    >
      {isOwnSupportThread(thread) ? (
        <IconDisc as={Headset} tone="info" size={48} />
      ) : (
        <Avatar name={thread.name ?? ''} size={48} />
      )}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="strong" numberOfLines={1} className="shrink grow basis-[6rem]">
            {title}
          </Text>
          {when ? <Text variant="caption">{when}</Text> : null}
        </View>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        <View className="flex-row items-center gap-2">
          <Text variant={unread ? 'label' : 'small'} numberOfLines={1} className="flex-1">
            {preview}
          </Text>
          <CountBadge count={thread.unread} />
        </View>
      </View>
    </Tappable>
  );
}
