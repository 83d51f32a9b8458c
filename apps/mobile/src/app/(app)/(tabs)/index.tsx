import { isOpen } from '@repair/contract/request-status';
import { useTranslation } from 'react-i18next';

import { refreshQueries } from '@/api/query-client';
import { useCurrentRequests } from '@/api/requests';
import { OpenAlerts } from '@/components/alerts/alert-card';
import { SafetyButtons } from '@/components/alerts/safety-buttons';
import {
  EmergencyDialButton,
  EmergencyDisclaimer,
} from '@/components/common/emergency-dial-button';
import { Screen } from '@/components/common/screen';
import { CheckCard } from '@/components/community/check-card';
import { HistoryButton } from '@/components/history/history-button';
import { NeedHelpButton } from '@/components/home/need-help-button';
import { OpenRequests } from '@/components/home/open-requests';
import { UnpaidCard } from '@/components/home/unpaid-card';
import { HouseholdPrompt } from '@/components/household/household-prompt';

export default function HomeScreen() {
  const { t } = useTranslation();
  const unpaid = useCurrentRequests().data?.filter(({ status }) => !isOpen(status)) ?? [];

  return (
    <Screen
      title={t('navigation.index')}
      actions={
        <>
          <HistoryButton />
          <EmergencyDialButton compact />
        </>
      }
      onRefresh={() => refreshQueries()}
      footer={<NeedHelpButton />}
    >
      <CheckCard />
      <OpenAlerts />
      <OpenRequests />
      <SafetyButtons />
      {unpaid.map((request) => (
        <UnpaidCard key={request.id} request={request} />
      ))}
      <HouseholdPrompt />
      <EmergencyDisclaimer />
    </Screen>
  );
}
