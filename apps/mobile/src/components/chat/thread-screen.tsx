import type { Thread } from '@repair/contract/chat';
import { router } from 'expo-router';
import Headset from 'lucide-react-native/icons/headset';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useThread } from '@/api/threads';
import { Screen } from '@/components/common/screen';
import { EmptyState } from '@/components/common/states';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { forgetThread } from '@/services/chat';

import { Composer } from './composer';
import { Conversation } from './conversation';
import { useThreadNames } from './use-thread-names';

function GoneThread({ threadId }: { threadId: string }) {
  const { t } = useTranslation('chat');
  useEffect(() => forgetThread(threadId), [threadId]);
  return (
    <Screen title={t('title')} backTo="/chats">
      <EmptyState
        icon={MessageCircleOff}
        title={t('gone.title')}
        message={t('gone.message')}
        action={<Button label={t('gone.action')} onPress={() => router.dismissTo('/chats')} />}
      />
    </Screen>
  );
}

/** Nobody would read a message sent now: a next technician sees only what follows their arrival. */
function whyNobodyReads(thread: Thread | undefined) {
  if (thread?.closed) return 'closed';
  return thread?.kind === 'job' && thread.name === null ? 'no_technician' : undefined;
}

export function ThreadScreen({ threadId }: { threadId: string }) {
  const { t } = useTranslation('chat');
  const { thread, isGone } = useThread(threadId);
  const names = useThreadNames(thread);
  if (isGone) return <GoneThread threadId={threadId} />;

  const reason = whyNobodyReads(thread);
  const footer = reason ? (
    <View className="gap-3 px-2">
      <Text variant="small" className="text-center">
        {t(reason)}
      </Text>
      <Button
        variant="outline"
        icon={Headset}
        label={t('to_support')}
        onPress={() => router.push('/threads/support')}
      />
    </View>
  ) : (
    <Composer threadId={threadId} />
  );

  return (
    <Screen
      {...names}
      backTo="/chats"
      scroll={false}
      footer={footer}
      footerClassName="gap-0 px-2 py-2"
    >
      <Conversation threadId={threadId} kind={thread?.kind ?? 'job'} />
    </Screen>
  );
}
