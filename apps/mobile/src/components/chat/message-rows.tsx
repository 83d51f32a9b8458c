import type { Message } from '@repair/contract/chat';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Thumbnail } from '@/components/photos/thumbnail';
import { UploadOverlay } from '@/components/photos/upload-overlay';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Ink } from '@/components/ui/tones';
import type { UnsentItem } from '@/hooks/use-unsent';
import { formatWhen } from '@/lib/format';
import type { OutgoingMessage } from '@/services/chat';
import { discardUnsent, retryUnsent } from '@/services/unsent';

import { Bubble, BUBBLE_PHOTO } from './bubble';

function Note({ icon, text, tone = 'muted' }: { icon?: LucideIcon; text: string; tone?: Ink }) {
  return (
    <View className="max-w-full flex-row gap-1 px-1">
      {icon ? <Icon as={icon} size={13} tone={tone} className="pt-0.5" /> : null}
      <Text variant="caption" tone={tone} className="shrink">
        {text}
      </Text>
    </View>
  );
}

interface SentRowProps {
  message: Message;
  isOwn: boolean;
  startsRun: boolean;
}

/** Its props stay the same while others arrive, so a new message draws only its own row. */
export const SentRow = memo(function SentRow({ message, isOwn, startsRun }: SentRowProps) {
  const { t } = useTranslation('chat');
  const { body, photoUrl, masked, senderName, sentAt } = message;
  const photo = photoUrl ? (
    <Thumbnail name={t('message.photo')} url={photoUrl} className={BUBBLE_PHOTO} />
  ) : null;
  return (
    <Bubble
      isOwn={isOwn}
      senderName={startsRun && !isOwn ? senderName : undefined}
      body={body}
      photo={photo}
    >
      {masked ? <Note icon={EyeOff} tone="info" text={t('masked')} /> : null}
      <Note icon={isOwn ? Check : undefined} text={formatWhen(sentAt)} />
    </Bubble>
  );
});

export function UnsentRow({ work }: { work: UnsentItem<OutgoingMessage> }) {
  const { t } = useTranslation(['chat', 'common']);
  const { id, file, payload, state, progress, refusal } = work;
  const name = t('message.photo');
  const photo = file ? (
    <Thumbnail name={name} file={file} className={BUBBLE_PHOTO}>
      <UploadOverlay name={name} state={state} progress={progress} />
    </Thumbnail>
  ) : null;
  return (
    <Bubble isOwn body={payload.body} photo={photo}>
      {refusal ? (
        <>
          <FieldError message={t('message.not_sent', { reason: refusal.message })} />
          <View className="flex-row flex-wrap justify-end gap-2">
            <Button
              variant="link"
              label={t('common:actions.remove')}
              onPress={() => discardUnsent(id)}
            />
            <Button
              variant="soft"
              tone="danger"
              label={t('common:actions.retry')}
              onPress={() => retryUnsent(id)}
            />
          </View>
        </>
      ) : (
        <Note
          icon={Clock}
          tone="warning"
          text={t(state === 'sending' ? 'message.sending' : 'message.waiting')}
        />
      )}
    </Bubble>
  );
}
