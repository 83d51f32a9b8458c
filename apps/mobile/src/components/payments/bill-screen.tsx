import { type Bill, isBillable, isLive } from '@repair/contract/payments';
import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';

import { useBill } from '@/api/payments';
import { Banner, ErrorBanner } from '@/components/common/banner';
import { Screen } from '@/components/common/screen';
import { EmptyState, QueryView } from '@/components/common/states';
import { Button } from '@/components/ui/button';
import { formatMoney } from '@/lib/format';
import { useUser } from '@/stores/session';

import { BillCard } from './bill-card';
import { ReviewButton, SendAmountButton } from './bill-links';
import { BillStanding } from './bill-standing';
import { PaymentPage } from './payment-page';
import { QuestionButton } from './question-button';
import { type Checkout, useCheckout } from './use-checkout';

export function BillScreen({ id }: { id: string }) {
  const { t } = useTranslation('payments');
  const query = useBill(id);
  const bill = query.data;
  const isPayer = bill?.requesterId === useUser()?.id;
  const checkout = useCheckout(id, bill);

  if (checkout.pageUrl) return <PaymentPage url={checkout.pageUrl} onClose={checkout.closePage} />;
  return (
    <Screen
      title={t(bill?.status === 'paid' ? 'receipt' : 'title')}
      onRefresh={query.refetch}
      footer={bill && (isPayer ? payerAction(bill, checkout) : technicianAction(bill))}
    >
      <QueryView query={query}>
        {(loaded) =>
          loaded.amount ? (
            <Details bill={loaded} isPayer={isPayer} />
          ) : (
            <NoAmount bill={loaded} isPayer={isPayer} />
          )
        }
      </QueryView>
    </Screen>
  );
}

function payerAction(bill: Bill, checkout: Checkout) {
  if (bill.status === 'paid') return <ReviewButton requestId={bill.requestId} />;
  if (bill.status !== 'completed' || !bill.amount || !bill.paymentsAvailable) return null;
  return <PayButton amount={bill.amount} status={bill.payment?.status} checkout={checkout} />;
}

const technicianAction = ({ requestId, status, payment }: Bill) =>
  isBillable(status) && !isLive(payment?.status) ? (
    <SendAmountButton requestId={requestId} />
  ) : null;

interface PayButtonProps {
  amount: NonNullable<Bill['amount']>;
  status: NonNullable<Bill['payment']>['status'] | undefined;
  checkout: Checkout;
}

function PayButton({ amount: { totalMinor, currency }, status, checkout }: PayButtonProps) {
  const { t } = useTranslation('payments');
  const isPending = status === 'pending';
  return (
    <>
      <ErrorBanner message={checkout.failure} />
      <Button
        size="lg"
        variant={isPending ? 'outline' : 'solid'}
        label={isPending ? t('see_page') : t('pay', { amount: formatMoney(totalMinor, currency) })}
        busy={checkout.busy}
        onPress={() => checkout.pay(totalMinor)}
      />
    </>
  );
}

interface PartProps {
  bill: Bill;
  isPayer: boolean;
}

function Details({ bill, isPayer }: PartProps) {
  const { t } = useTranslation('payments');
  const mayQuestion = isPayer && !bill.disputed && !bill.payment?.refundAskedAt;
  return (
    <>
      <BillStanding bill={bill} reader={isPayer ? 'payer' : 'other'} />
      <BillCard bill={bill} />
      {bill.disputed ? (
        <Banner tone="warning" title={t('disputed.title')} message={t('disputed.message')} />
      ) : null}
      {bill.supportAnswer ? <Banner title={t('answer')} message={bill.supportAnswer} /> : null}
      {mayQuestion ? <QuestionButton requestId={bill.requestId} /> : null}
      {bill.disputed || !bill.paymentsAvailable ? <SupportLink /> : null}
    </>
  );
}

function NoAmount({ bill: { status }, isPayer }: PartProps) {
  const { t } = useTranslation('payments');
  const reason = status === 'cancelled' ? status : isPayer ? 'payer' : 'technician';
  return (
    <EmptyState
      icon={Hourglass}
      title={t(`no_amount.${reason}.title`)}
      message={t(`no_amount.${reason}.message`)}
    />
  );
}

function SupportLink() {
  const { t } = useTranslation('tracking');
  return (
    <Button
      variant="outline"
      label={t('chat_support')}
      onPress={() => router.push('/threads/support')}
    />
  );
}
