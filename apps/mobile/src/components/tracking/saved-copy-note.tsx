import { useTranslation } from 'react-i18next';

import type { TimedRequest } from '@/api/requests';
import { Text } from '@/components/ui/text';
import { formatWhen } from '@/lib/format';
import { useIsOnline } from '@/stores/connection';

/** With no signal, the status on screen may no longer be true. */
export function SavedCopyNote({ request }: { request: TimedRequest }) {
  const { t } = useTranslation('tracking');
  if (useIsOnline()) return null;
  return (
    <Text variant="small" tone="warning">
      {t('saved_copy', { time: formatWhen(request.receivedAt) })}
    </Text>
  );
}
