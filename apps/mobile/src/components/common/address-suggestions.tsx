import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSampleTown } from '@/api/demo';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';

interface AddressSuggestionsProps {
  suggestions?: string[];
  onPick: (address: string) => void;
}

/** The near matches that come with an address that was not found; in a demo, else, a sample. */
export function AddressSuggestions({ suggestions, onPick }: AddressSuggestionsProps) {
  const { t } = useTranslation();
  const town = useSampleTown();
  const addresses = suggestions?.length ? suggestions : town && [town.address];
  if (!addresses) return null;
  return (
    <View className="gap-2">
      <Text variant="label">
        {t(addresses === suggestions ? 'near_matches' : 'sample_address')}
      </Text>
      {addresses.map((address) => (
        <Chip key={address} icon={MapPin} label={address} onPress={() => onPick(address)} />
      ))}
    </View>
  );
}
