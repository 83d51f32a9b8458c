import { readOnlyReason, type Subscription } from '@repair/contract/community';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/banner';

interface ReadOnlyBannerProps {
  subscription: Subscription;
  action?: ReactNode;
}

export function ReadOnlyBanner({ subscription, action }: ReadOnlyBannerProps) {
  const { t } = useTranslation('community');
  const reason = readOnlyReason(subscription);
  if (!reason) return null;
  return (
    <Banner
      tone="warning"
      title={t(`read_only.${reason}.title`)}
      message={t(`read_only.${reason}.message`, { limit: subscription.unitLimit })}
      action={action}
    />
  );
}
