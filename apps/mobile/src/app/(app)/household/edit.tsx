import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useHousehold } from '@/api/household';
import { Screen } from '@/components/common/screen';
import { QueryView } from '@/components/common/states';
import { ProfileEditor } from '@/components/household/editor/profile-editor';

export default function EditHouseholdScreen() {
  const { t } = useTranslation('household');
  const { section } = useLocalSearchParams<{ section?: string }>();
  const query = useHousehold();
  if (query.data !== undefined) return <ProfileEditor home={query.data} focus={section} />;
  return (
    <Screen title={t('editor.title')} backTo="/household">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
