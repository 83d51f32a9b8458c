import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useBill } from '@/api/payments';
import { Screen } from '@/components/common/screen';
import { QueryView } from '@/components/common/states';
import { AmountForm } from '@/components/payments/amount-form';
import { useUser } from '@/stores/session';

export default function AmountScreen() {
  const { t } = useTranslation('payments');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useBill(id);
  const userId = useUser()?.id;

  if (!query.data) {
    return (
      <Screen title={t('amount')} backTo="/work">
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  if (query.data.requesterId === userId) return <Redirect href={`/requests/${id}/bill`} />;
  return <AmountForm bill={query.data} />;
}
