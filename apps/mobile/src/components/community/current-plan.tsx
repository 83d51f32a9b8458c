import { type Subscription, subscriptionStatus } from '@repair/contract/community';
import Building from 'lucide-react-native/icons/building';
import { useTranslation } from 'react-i18next';

import { useFlipDemoPlan } from '@/api/community';
import { ErrorBanner } from '@/components/common/banner';
import { RowGroup, Section } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { IconDisc } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { OptionGroup } from '@/components/ui/option-card';
import { StatusPill } from '@/components/ui/status-pill';

import { ReadOnlyBanner } from './read-only-banner';

export function CurrentPlan({ subscription }: { subscription: Subscription }) {
  const { t } = useTranslation('community');
  const { plan, status } = subscription;
  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconDisc as={Building} />}
          label={t(`plan.names.${plan}`)}
          hint={t('plan.usage', subscription)}
          trailing={
            <StatusPill
              testID="plan-status"
              label={t(`plan.status.${status}`)}
              tone={status === 'active' ? 'success' : 'warning'}
            />
          }
        />
      </RowGroup>
      <ReadOnlyBanner subscription={subscription} />
    </>
  );
}

/** Stands in for the store's own subscription page. */
export function DemoStore({ status }: Pick<Subscription, 'status'>) {
  const { t } = useTranslation('community');
  const flip = useFlipDemoPlan();
  return (
    <Section title={t('plan.demo.title')} hint={t('plan.demo.hint')}>
      <OptionGroup label={t('plan.demo.title')} className="flex-row flex-wrap">
        {subscriptionStatus.options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={t(`plan.status.${option}`)}
            selected={option === status}
            onPress={() => flip.mutate(option)}
          />
        ))}
      </OptionGroup>
      <ErrorBanner message={flip.error?.message} />
    </Section>
  );
}
