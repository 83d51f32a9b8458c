import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { View, type ViewProps } from 'react-native';
import FlashMessage, { type MessageComponentProps } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { toneClasses } from '@/components/ui/tones';
import { TONES } from '@/lib/theme/tokens';

import { toneIcons } from './tone-icons';

const BELOW_HEADER = 84;

/** The library hands over its tap handlers among its own styling props. */
const handlersOf = (props: object): ViewProps =>
  Object.fromEntries(Object.entries(props).filter(([name]) => /^on[A-Z]/.test(name)));

function ToastCard({ message: toast, ...props }: MessageComponentProps) {
  const tone = TONES.find((known) => known === toast.type) ?? 'primary';
  return (
    <View
      testID="toast"
      className={cn('w-full flex-row gap-3 rounded-lg p-4', toneClasses[tone].fill)}
      {...handlersOf(props)}
    >
      <Icon as={toneIcons[tone]} tone="on-fill" className="pt-0.5" />
      <View className="flex-1 gap-0.5">
        <Text variant="strong" tone="on-fill">
          {toast.message}
        </Text>
        {toast.description ? (
          <Text variant="small" tone="on-fill">
            {toast.description}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

/** Mounted once, at the root; `showToast` fills it. */
export function ToastHost() {
  const top = useSafeAreaInsets().top + BELOW_HEADER;
  return (
    <View pointerEvents="box-none" className="absolute inset-x-4 items-center" style={{ top }}>
      <View pointerEvents="box-none" className="h-40 w-full max-w-[480px]">
        <FlashMessage position="top" animated={false} MessageComponent={ToastCard} />
      </View>
    </View>
  );
}
