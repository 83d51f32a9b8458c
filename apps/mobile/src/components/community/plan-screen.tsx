import { type Plan, plan, type PlanOverview, UNIT_LIMITS } from '@repair/contract/community';
import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import BuildingComplex from 'lucide-react-native/icons/building-complex';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { errorMessage } from '@/api/api-error';
import { useBuyPlan, usePlan, useRestorePlan } from '@/api/community';
import { useService } from '@/api/service';
import { Banner, ErrorBanner } from '@/components/common/banner';
import { Screen } from '@/components/common/screen';
import { EmptyState, QueryView } from '@/components/common/states';
import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/card';
import { OptionCard, OptionGroup } from '@/components/ui/option-card';
import { Text } from '@/components/ui/text';
import { useUser } from '@/stores/session';

import { CurrentPlan, DemoStore } from './current-plan';

const planIcons = { small: Building, large: BuildingComplex };

/** Buying and restoring show one error between them, and both lead to the dashboard. */
function usePurchase() {
  const { t } = useTranslation('community');
  const [buy, restore] = [useBuyPlan(), useRestorePlan()];
  const onSuccess = (subscription: PlanOverview['subscription']) => {
    if (subscription?.status === 'active') router.dismissTo('/community');
  };
  const { error, data } = buy.submittedAt > restore.submittedAt ? buy : restore;
  const stillLapsed = data && data.status !== 'active' ? t('plan.still_lapsed') : undefined;
  return {
    buy: (chosen: Plan) => buy.mutate(chosen, { onSuccess }),
    restore: () => restore.mutate(undefined, { onSuccess }),
    buying: buy.isPending,
    restoring: restore.isPending,
    failure: error ? errorMessage(error) : stillLapsed,
  };
}

function Shop({ overview: { subscription, unfinishedWork } }: { overview: PlanOverview }) {
  const { t } = useTranslation('community');
  const isTechnician = useUser()?.role === 'technician';
  const { demo } = useService();
  const [chosen, setChosen] = useState(subscription?.plan ?? 'small');
  const purchase = usePurchase();
  const isHeld = subscription?.status === 'active' && subscription.plan === chosen;
  const tooSmall = (option: Plan) => (subscription?.unitCount ?? 0) > UNIT_LIMITS[option];

  return (
    <Screen
      title={t('plan.title')}
      backTo="/settings"
      footer={
        <>
          <ErrorBanner message={purchase.failure} />
          {isHeld ? null : (
            <Button
              label={t(`plan.buy.${chosen}`)}
              size="lg"
              disabled={unfinishedWork}
              busy={purchase.buying}
              onPress={() => purchase.buy(chosen)}
            />
          )}
          <Button
            label={t('plan.restore')}
            variant="link"
            tone="info"
            disabled={unfinishedWork}
            busy={purchase.restoring}
            onPress={purchase.restore}
          />
        </>
      }
    >
      {subscription ? <CurrentPlan subscription={subscription} /> : <Text>{t('plan.pitch')}</Text>}
      {isTechnician ? (
        <Banner
          tone="warning"
          title={t('plan.technician.title')}
          message={t(unfinishedWork ? 'plan.technician.unfinished' : 'plan.technician.message')}
        />
      ) : null}
      <Section title={t('plan.choose')} hint={t('plan.store_note')}>
        <OptionGroup label={t('plan.choose')}>
          {plan.options.map((option) => (
            <OptionCard
              key={option}
              icon={planIcons[option]}
              label={t(`plan.names.${option}`)}
              hint={t(tooSmall(option) ? 'plan.too_small' : 'plan.covers', {
                limit: UNIT_LIMITS[option],
              })}
              selected={option === chosen}
              disabled={tooSmall(option)}
              onPress={() => setChosen(option)}
            />
          ))}
        </OptionGroup>
      </Section>
      {demo && subscription ? <DemoStore status={subscription.status} /> : null}
    </Screen>
  );
}

export function PlanScreen() {
  const { t } = useTranslation('community');
  const query = usePlan();
  if (query.data?.onSale) return <Shop overview={query.data} />;
  return (
    <Screen title={t('plan.title')} backTo="/settings">
      <QueryView query={query}>
        {({ subscription }) => (
          <>
            {subscription ? <CurrentPlan subscription={subscription} /> : null}
            <EmptyState
              icon={Building}
              title={t('plan.not_sold.title')}
              message={t('plan.not_sold.message')}
              action={
                <Button
                  label={t('plan.not_sold.action')}
                  onPress={() => router.push('/threads/support')}
                />
              }
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
