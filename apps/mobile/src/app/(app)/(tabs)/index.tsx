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
import { CalmWelcome } from '@/components/home/calm-welcome';
import { DraftCard } from '@/components/home/draft-card';
import { NeedHelpButton } from '@/components/home/need-help-button';
import { RequestCard } from '@/components/home/request-card';
import { UnpaidCard } from '@/components/home/unpaid-card';
import { HouseholdPrompt } from '@/components/household/household-prompt';
import { useDraft } from '@/stores/draft';

export default function HomeScreen() {
  const { t } = useTranslation();
  const requests = useCurrentRequests().data ?? [];
  const underWay = requests.filter(({ status }) => isOpen(status));
  const unpaid = requests.filter(({ status }) => !isOpen(status));
  const draft = useDraft();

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
      {draft ? <DraftCard draft={draft} /> : null}
      {underWay.map((request) => (
        <RequestCard key={request.id} request={request} />
      ))}
      {draft || requests.length > 0 ? null : <CalmWelcome />}
      <SafetyButtons />
      {unpaid.map((request) => (
        <UnpaidCard key={request.id} request={request} />
      ))}
      <HouseholdPrompt />
      <EmergencyDisclaimer />
    </Screen>
  );
}
