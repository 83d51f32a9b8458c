import { cn } from '@gluestack-ui/utils/nativewind-utils';
import User from 'lucide-react-native/icons/user';
import { View } from 'react-native';

import { IconDisc } from './icon';
import { Text } from './text';
import { type Tone, toneClasses } from './tones';

interface AvatarProps {
  name: string;
  size?: number;
  tone?: Tone;
}

const initialsOf = (name: string) =>
  (name.match(/\p{L}\S*/gu) ?? [])
    .slice(0, 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase();

export function Avatar({ name, size = 40, tone = 'primary' }: AvatarProps) {
  const initials = initialsOf(name);
  if (!initials) return <IconDisc as={User} size={size} tone={tone} />;
  return (
    <View
      aria-hidden
      className={cn('items-center justify-center rounded-full', toneClasses[tone].wash)}
      style={{ width: size, height: size }}
    >
      <Text
        variant="strong"
        tone={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size / 2 }}
      >
        {initials}
      </Text>
    </View>
  );
}
