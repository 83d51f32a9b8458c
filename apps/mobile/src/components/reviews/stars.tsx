import { MAX_STARS } from '@repair/contract/reviews';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { OptionGroup } from '@/components/ui/option-card';
import { Tappable } from '@/components/ui/tappable';

const COUNTS = Array.from({ length: MAX_STARS }, (_, index) => index + 1);

function OneStar({ lit, size }: { lit: boolean; size: number }) {
  return <Icon as={Star} size={size} tone={lit ? 'star' : 'muted'} filled={lit} />;
}

export function Stars({ value, size = 16 }: { value: number; size?: number }) {
  const { t } = useTranslation('reviews');
  return (
    <View
      accessible
      role="img"
      aria-label={t('stars', { count: value })}
      className="flex-row gap-0.5"
    >
      {COUNTS.map((count) => (
        <OneStar key={count} lit={count <= value} size={size} />
      ))}
    </View>
  );
}

interface StarPickerProps {
  value: number;
  onChange: (stars: number) => void;
}

export function StarPicker({ value, onChange }: StarPickerProps) {
  const { t } = useTranslation('reviews');
  return (
    <OptionGroup label={t('rating')} className="flex-row justify-center gap-0">
      {COUNTS.map((count) => (
        <Tappable
          key={count}
          role="radio"
          aria-checked={count === value}
          label={t('stars', { count })}
          onPress={() => onChange(count)}
          className="h-14 w-[52px] items-center justify-center"
        >
          <OneStar lit={count <= value} size={38} />
        </Tappable>
      ))}
    </OptionGroup>
  );
}
