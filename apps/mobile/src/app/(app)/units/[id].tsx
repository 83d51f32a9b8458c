import { useLocalSearchParams } from 'expo-router';

import { UnitScreen } from '@/components/community/unit-screen';

export default function UnitRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <UnitScreen id={id} />;
}
