import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { refreshQueries } from '@/api/query-client';
import { Screen } from '@/components/common/screen';
import { useEndedJob } from '@/hooks/use-ended-job';

import { EndedJobCard } from './ended-job-card';

const refresh = () => Promise.all([refreshQueries('work'), refreshQueries('technician')]);

interface WorkFrameProps {
  children: ReactNode;
  footer?: ReactNode;
  /** An offer cannot wait below the news of the last job. */
  urgent?: boolean;
}

export function WorkFrame({ children, footer, urgent }: WorkFrameProps) {
  const { t } = useTranslation();
  const ended = useEndedJob();
  const news = ended ? <EndedJobCard job={ended} /> : null;
  return (
    <Screen title={t('navigation.work')} footer={footer} onRefresh={refresh}>
      {urgent ? null : news}
      {children}
      {urgent ? news : null}
    </Screen>
  );
}
