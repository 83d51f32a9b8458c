import { INSURANCE_WARNING_DAYS, type Technician } from '@repair/contract/technicians';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/banner';
import { Button } from '@/components/ui/button';
import { formatDate } from '@/lib/format';

import { editDetails } from './business-section';

export function InsuranceNotice({ technician }: { technician: Technician }) {
  const { t } = useTranslation('technician');
  const { insuranceExpiry, insuranceExpired, pendingChange } = technician;
  const daysLeft = differenceInCalendarDays(parseISO(insuranceExpiry), new Date());
  if (!insuranceExpired && daysLeft > INSURANCE_WARNING_DAYS) return null;

  const date = formatDate(insuranceExpiry);
  const isRenewed = pendingChange !== null && pendingChange.insuranceExpiry > insuranceExpiry;
  const state = insuranceExpired ? 'lapsed' : 'lapsing';
  return (
    <Banner
      tone={insuranceExpired ? 'danger' : 'warning'}
      title={t(`insurance.${state}.title`, { date })}
      message={t(`insurance.${state}.${isRenewed ? 'renewed' : 'message'}`, { date })}
      action={
        isRenewed ? null : (
          <Button variant="outline" label={t('insurance.update')} onPress={editDetails} />
        )
      }
    />
  );
}

export function ChangeNotice({ technician }: { technician: Technician }) {
  const { t } = useTranslation('technician');
  const { pendingChange, vettingNote } = technician;
  if (pendingChange) {
    return <Banner icon={Hourglass} title={t('change.waiting')} message={t('change.meanwhile')} />;
  }
  if (!vettingNote) return null;
  const message = t('vetting.reason', { reason: vettingNote });
  return <Banner tone="warning" title={t('change.refused')} message={message} />;
}
