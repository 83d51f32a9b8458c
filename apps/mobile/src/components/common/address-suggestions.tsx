import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';

interface AddressSuggestionsProps {
  suggestions: string[] | undefined;
  onPick: (address: string) => void;
}

/** The near matches that come with an address that was not found. */
export function AddressSuggestions({ suggestions, onPick }: AddressSuggestionsProps) {
  const { t } = useTranslation();
  if (!suggestions?.length) return null;
  return (
    <View className="gap-2">
      <Text variant="label">{t('near_matches')}</Text>
      {suggestions.map((address) => (
        <Chip key={address} icon={MapPin} label={address} onPress={() => onPick(address)} />
      ))}
    </View>
  );
}
