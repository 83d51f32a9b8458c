import Inbox from 'lucide-react-native/icons/inbox';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAlertHistory } from '@/api/alerts';
import { EmptyState, QueryView } from '@/components/common/states';
import { Button } from '@/components/ui/button';

import { AlertCard } from './alert-card';

export function AlertHistory({ side }: { side: 'sent' | 'received' }) {
  const { t } = useTranslation('alerts');
  const history = useAlertHistory(side);
  return (
    <QueryView query={history}>
      {({ pages }) =>
        pages[0]?.items.length ? (
          <View className="gap-3">
            {pages.flatMap(({ items }) =>
              items.map((alert) => <AlertCard key={alert.id} alert={alert} />),
            )}
            {history.hasNextPage ? (
              <Button
                label={t('history.older')}
                variant="outline"
                busy={history.isFetchingNextPage}
                onPress={() => void history.fetchNextPage()}
              />
            ) : null}
          </View>
        ) : (
          <EmptyState
            icon={side === 'sent' ? Send : Inbox}
            title={t(`history.${side}.title`)}
            message={t(`history.${side}.message`)}
          />
        )
      }
    </QueryView>
  );
}
