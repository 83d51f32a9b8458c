import type { Bill, PaymentStatus } from '@repair/contract/payments';
import { router, useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useStartPayment } from '@/api/payments';
import { absoluteUrl } from '@/lib/absolute-url';

interface OpenPage {
  paymentId: string;
  url: string;
  /** The page has done its work once the server reports anything else. */
  openedAs: PaymentStatus;
}

export type Checkout = ReturnType<typeof useCheckout>;

/** Only the server's word ends a payment; where the page goes is never looked at. */
export function useCheckout(requestId: string, bill: Bill | undefined) {
  const start = useStartPayment(requestId);
  const [page, setPage] = useState<OpenPage>();
  const payment = bill?.payment;
  if (page && payment?.id === page.paymentId && payment.status !== page.openedAs)
    setPage(undefined);

  const isFocused = useIsFocused();
  const paidHere = start.isSuccess && bill?.status === 'paid';
  useEffect(() => {
    if (paidHere && isFocused) router.replace(`/requests/${requestId}/review`);
  }, [paidHere, isFocused, requestId]);

  function pay(shownMinor: number) {
    const openedAs = payment?.status === 'pending' ? 'pending' : 'open';
    start.mutate(shownMinor, {
      onSuccess: ({ id, url, path }) =>
        setPage({ paymentId: id, url: absoluteUrl(path ?? url), openedAs }),
    });
  }

  return {
    pay,
    busy: start.isPending,
    failure: start.error?.message,
    pageUrl: page?.url,
    closePage: () => setPage(undefined),
  };
}
