import type { Bill, Dispute } from '@repair/contract/payments';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDecideDispute, useDispute } from '@/api/disputes';
import { ReasonSheet } from '@/components/common/reason-sheet';
import { Screen } from '@/components/common/screen';
import { QueryView } from '@/components/common/states';
import { BillCard } from '@/components/payments/bill-card';
import { BillStanding, standingOf } from '@/components/payments/bill-standing';
import { Button } from '@/components/ui/button';
import { Card, RowGroup, Section } from '@/components/ui/card';
import { LabelledValue } from '@/components/ui/labelled-value';
import { ListRow } from '@/components/ui/list-row';
import { formatMoney, formatWhen } from '@/lib/format';

import { Columns } from './columns';

export function DisputeScreen({ id }: { id: string }) {
  const { t } = useTranslation('payments');
  const query = useDispute(id);
  return (
    <Screen title={t('dispute.title')} backTo="/console" width="wide" onRefresh={query.refetch}>
      <QueryView query={query}>
        {({ bill, reason, actions }) => (
          <Columns
            first={
              <>
                <BillStanding bill={bill} reader="other" />
                <BillCard bill={bill} />
              </>
            }
            second={
              <>
                <Card>
                  <LabelledValue
                    label={t('dispute.reason')}
                    value={reason || t('dispute.erased')}
                  />
                </Card>
                {actions.length > 0 ? <Record actions={actions} /> : null}
                {standingOf(bill) === 'paid' ? <Decision bill={bill} how="refund" /> : null}
                {bill.disputed ? <Decision bill={bill} how="close" /> : null}
              </>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

function Record({ actions }: Pick<Dispute, 'actions'>) {
  const { t } = useTranslation('payments');
  return (
    <Section title={t('dispute.record')}>
      <RowGroup>
        {actions.map(({ action, agentName, reason, at }, index) => (
          <ListRow
            key={index}
            label={t(`dispute.done.${action}`, { name: agentName || t('deleted_account') })}
            hint={reason}
            value={formatWhen(at)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function Decision({ bill, how }: { bill: Bill; how: 'refund' | 'close' }) {
  const { t } = useTranslation('payments');
  const decide = useDecideDispute(bill.requestId, how);
  const [asking, setAsking] = useState(false);
  const amount = bill.amount && formatMoney(bill.amount.totalMinor, bill.amount.currency);
  const label = t(`dispute.${how}.action`, { amount });
  const tone = how === 'refund' ? 'danger' : 'primary';
  return (
    <>
      <Button variant="outline" tone={tone} label={label} onPress={() => setAsking(true)} />
      {asking ? (
        <ReasonSheet
          tone={tone}
          title={t(`dispute.${how}.title`)}
          message={t(`dispute.${how}.message`)}
          confirmLabel={label}
          onConfirm={decide.mutateAsync}
          onClose={() => setAsking(false)}
        />
      ) : null}
    </>
  );
}
