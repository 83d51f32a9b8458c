import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ApiError, errorMessage } from '@/api/api-error';
import { Button } from '@/components/ui/button';
import { IconDisc } from '@/components/ui/icon';
import { Spinner } from '@/components/ui/spinner';
import { Heading, Text } from '@/components/ui/text';
import type { Tone } from '@/components/ui/tones';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  message: string;
  tone?: Tone;
  action?: ReactNode;
  testID?: string;
}

export function EmptyState({ icon, title, message, tone, action, testID }: EmptyStateProps) {
  return (
    <View testID={testID} className="grow items-center justify-center gap-2 px-4 py-8">
      <IconDisc as={icon} tone={tone} size={80} className="mb-2" />
      <Heading size="lg" className="max-w-full text-center">
        {title}
      </Heading>
      <Text tone="muted" className="w-full max-w-[22rem] text-center">
        {message}
      </Text>
      {action ? <View className="max-w-full gap-3 pt-3">{action}</View> : null}
    </View>
  );
}

function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const isFinal = error instanceof ApiError && (error.status === 403 || error.status === 404);
  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title={t('load_failed')}
      message={errorMessage(error)}
      action={
        isFinal ? (
          <Button label={t('actions.go_home')} onPress={() => router.replace('/')} />
        ) : (
          <Button label={t('actions.retry')} variant="outline" onPress={onRetry} />
        )
      }
    />
  );
}

function LoadingState({ label }: { label?: string }) {
  const { t } = useTranslation();
  return (
    <View role="status" className="grow items-center justify-center gap-3 p-8">
      <Spinner size="large" />
      <Text variant="small">{label ?? t('loading')}</Text>
    </View>
  );
}

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data, unknown>, 'data' | 'error'> & {
    refetch: () => unknown;
  };
  children: (data: Data) => ReactNode;
}

/** Data that was loaded once stays in view, through a refresh and through a failed one. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <LoadingState />;
}
