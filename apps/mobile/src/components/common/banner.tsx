import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { type Tone, toneClasses } from '@/components/ui/tones';
import { useUrgentText } from '@/hooks/use-urgent-text';

import { toneIcons } from './tone-icons';

interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** One button. It sits at the right, or below when there is no room. */
  action?: ReactNode;
  /** Screen readers say it as it appears. */
  urgent?: boolean;
  className?: string;
  testID?: string;
}

export function Banner(props: BannerProps) {
  const { title, message, tone = 'info', icon, action, urgent, className, testID } = props;
  useUrgentText(urgent ? title : undefined);
  return (
    <View
      role={urgent ? 'alert' : undefined}
      testID={testID}
      className={cn(
        'flex-row flex-wrap items-center gap-x-3 gap-y-2 rounded-xl p-3',
        toneClasses[tone].wash,
        className,
      )}
    >
      <View className="shrink grow basis-[10rem] flex-row gap-2.5">
        <Icon as={icon ?? toneIcons[tone]} size={18} tone={tone} className="pt-px" />
        <View className="flex-1 gap-0.5">
          <Text variant="label" tone={tone}>
            {title}
          </Text>
          {message ? (
            <Text variant="small" tone="body">
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {action}
    </View>
  );
}

/** Why a save or a send failed. Draws nothing without a message. */
export function ErrorBanner({ message }: { message: string | undefined }) {
  return message ? <Banner urgent tone="danger" title={message} /> : null;
}
