import { type Dashboard, readOnlyReason } from '@repair/contract/community';
import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Plus from 'lucide-react-native/icons/plus';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDashboard } from '@/api/community';
import { Screen } from '@/components/common/screen';
import { EmptyState, QueryView } from '@/components/common/states';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { LongList } from '@/components/ui/long-list';

import { CheckSummary, StartCheckSheet } from './check-summary';
import { ReadOnlyBanner } from './read-only-banner';
import { UnitRow } from './unit-row';
import { UnitSheet } from './unit-sheet';

const openPlan = () => router.push('/plan');

function UnitList({ dashboard: { subscription, check, units } }: { dashboard: Dashboard }) {
  const { t } = useTranslation('community');
  const readOnly = readOnlyReason(subscription) !== undefined;
  return (
    <LongList
      tabIndex={0}
      data={units}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <UnitRow unit={item} />}
      ListHeaderComponent={
        <View className={readOnly || check ? 'gap-4 pb-4' : undefined}>
          <ReadOnlyBanner
            subscription={subscription}
            action={
              <Button
                label={t('plan.manage')}
                variant="outline"
                className="basis-full"
                onPress={openPlan}
              />
            }
          />
          {check ? <CheckSummary check={check} readOnly={readOnly} /> : null}
        </View>
      }
      ListEmptyComponent={
        <View className="pt-24">
          <EmptyState icon={Building} title={t('empty.title')} message={t('empty.message')} />
        </View>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: 16 }}
    />
  );
}

function Actions({ dashboard: { subscription, check, units } }: { dashboard: Dashboard }) {
  const { t } = useTranslation('community');
  const [sheet, setSheet] = useState<'unit' | 'check'>();
  const close = () => setSheet(undefined);
  const readOnly = readOnlyReason(subscription) !== undefined;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label={t('form.add')}
        icon={Plus}
        variant={units.length > 0 ? 'outline' : 'solid'}
        size="lg"
        className="grow"
        disabled={readOnly}
        onPress={() => setSheet('unit')}
      />
      {units.length > 0 ? (
        <Button
          label={t(check ? 'check.again' : 'check.title')}
          icon={ShieldQuestionMark}
          size="lg"
          className="grow"
          disabled={readOnly}
          onPress={() => setSheet('check')}
        />
      ) : null}
      {sheet === 'unit' ? <UnitSheet nextTo={units.at(-1)} onClose={close} /> : null}
      {sheet === 'check' ? (
        <StartCheckSheet asked={units.filter(({ resident }) => resident).length} onClose={close} />
      ) : null}
    </View>
  );
}

export function DashboardScreen() {
  const { t } = useTranslation(['community', 'common']);
  const query = useDashboard();
  const { data, isError } = query;
  return (
    <Screen
      title={t('common:navigation.community')}
      subtitle={data && (isError ? t('stale') : t('plan.usage', data.subscription))}
      actions={<IconButton icon={CreditCard} label={t('plan.title')} onPress={openPlan} />}
      footer={data ? <Actions dashboard={data} /> : undefined}
      scroll={false}
    >
      <QueryView query={query}>{(dashboard) => <UnitList dashboard={dashboard} />}</QueryView>
    </Screen>
  );
}
