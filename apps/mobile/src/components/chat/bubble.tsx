import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Text } from '@/components/ui/text';

export const BUBBLE_PHOTO = 'h-[200px] w-[200px] max-w-full';

interface BubbleProps {
  isOwn: boolean;
  /** Given for the first of a run of someone else's messages. */
  senderName?: string;
  body: string;
  photo: ReactNode;
  /** Under the bubble: its time or its state. */
  children: ReactNode;
}

export function Bubble({ isOwn, senderName, body, photo, children }: BubbleProps) {
  const ground = isOwn ? 'rounded-br-md bg-primary' : 'rounded-tl-md border border-line bg-card';
  return (
    <View testID="message" className={cn('flex-row gap-2 px-3 py-1', isOwn && 'justify-end')}>
      {isOwn ? null : (
        <View className="w-8 pt-5">
          {senderName === undefined ? null : <Avatar name={senderName} size={32} />}
        </View>
      )}
      <View className={cn('max-w-[78%] gap-1', isOwn ? 'items-end' : 'items-start')}>
        {senderName ? (
          <Text variant="caption" numberOfLines={1} className="max-w-full px-1 font-medium">
            {senderName}
          </Text>
        ) : null}
        {photo}
        {body ? (
          <View className={cn('max-w-full rounded-2xl px-3 py-2', ground)}>
            <Text selectable tone={isOwn ? 'on-fill' : 'heading'}>
              {body}
            </Text>
          </View>
        ) : null}
        {children}
      </View>
    </View>
  );
}
