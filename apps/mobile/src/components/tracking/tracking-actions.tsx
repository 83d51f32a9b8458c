import { canMove, isWaiting } from '@repair/contract/request-status';
import type { RepairRequest } from '@repair/contract/requests';
import { router } from 'expo-router';
import Headset from 'lucide-react-native/icons/headset';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCancelRequest } from '@/api/requests';
import { useThreads, useUnreadCount } from '@/api/threads';
import { GoPayButton, ReviewButton } from '@/components/payments/bill-links';
import { Button, type ButtonProps } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useUser } from '@/stores/session';

/** Tracking's footer. */
export function TrackingActions({ request }: { request: RepairRequest }) {
  const { t } = useTranslation(['tracking', 'common']);
  const { id, status, technician } = request;
  const cancel = useCancelRequest(id);
  const [isAsking, setAsking] = useState(false);
  const isOwn = useUser()?.id === request.requesterId;

  function close() {
    setAsking(false);
    cancel.reset();
  }

  if (status === 'cancelled') {
    return (
      <Button label={t('common:actions.go_home')} size="lg" onPress={() => router.dismissTo('/')} />
    );
  }
  if (isOwn && (status === 'completed' || status === 'paid')) {
    const Next = status === 'paid' ? ReviewButton : GoPayButton;
    return (
      <View className="flex-row flex-wrap gap-3">
        <ChatButton request={request} variant="outline" />
        <Next requestId={id} className="grow-[9]" />
      </View>
    );
  }
  return (
    <View className="flex-row flex-wrap gap-3">
      {canMove(status, 'cancelled') ? (
        <Button
          label={t('cancel.button')}
          accessibilityLabel={t('cancel.name')}
          variant="outline"
          size="lg"
          onPress={() => setAsking(true)}
          className="grow"
        />
      ) : null}
      {isWaiting(status) ? <SupportButton /> : <ChatButton request={request} />}
      <ConfirmSheet
        open={isAsking}
        onClose={close}
        title={t('cancel.title')}
        message={
          technician ? t('cancel.with_technician', { name: technician.name }) : t('cancel.waiting')
        }
        confirmLabel={t('cancel.confirm')}
        cancelLabel={t('cancel.keep')}
        tone="danger"
        onConfirm={() => cancel.mutate(undefined, { onSuccess: close })}
        busy={cancel.isPending}
        error={cancel.error?.message}
      />
    </View>
  );
}

type ChatButtonProps = { request: RepairRequest } & Pick<ButtonProps, 'variant'>;

function ChatButton({ request: { threadId, technician }, variant }: ChatButtonProps) {
  const { t } = useTranslation('tracking');
  return (
    <Button
      label={t('chat')}
      accessibilityLabel={technician ? t('chat_with', { name: technician.name }) : undefined}
      icon={MessageCircle}
      variant={variant}
      size="lg"
      count={useUnreadCount(threadId)}
      onPress={() => router.push(`/threads/${threadId}`)}
      className="grow-[3]"
    />
  );
}

/** Until someone accepts, nobody would read the request's own thread. */
function SupportButton() {
  const { t } = useTranslation('tracking');
  const [thread] = useThreads().data ?? [];
  return (
    <Button
      label={t('chat_support')}
      icon={Headset}
      size="lg"
      count={thread?.unread}
      onPress={() => router.push('/threads/support')}
      className="grow-[3]"
    />
  );
}
