import { useTranslation } from 'react-i18next';

import { useWork } from '@/api/work';
import { categoryIcons } from '@/components/common/category-icons';
import { RowGroup, Section } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { formatWhen } from '@/lib/format';

import { openAmountForm } from './bill-links';

/** A technician's finished jobs that cannot be paid yet. */
export function UnbilledSection() {
  const { t } = useTranslation(['payments', 'categories']);
  const jobs = useWork().data?.unbilled ?? [];
  if (jobs.length === 0) return null;
  return (
    <Section title={t('unbilled')}>
      <RowGroup>
        {jobs.map(({ id, category, requesterName, createdAt }) => (
          <ListRow
            key={id}
            leading={<IconDisc as={categoryIcons[category]} tone="warning" />}
            label={t('form.send')}
            hint={t('unbilled_job', {
              category: t(`categories:${category}`),
              name: requesterName || t('deleted_account'),
              when: formatWhen(createdAt),
            })}
            onPress={() => openAmountForm(id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
