import { isTravelling } from '@repair/contract/request-status';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import type { TimedRequest } from '@/api/requests';
import { statusIcons, statusTones } from '@/components/requests/status-pill';
import { Card } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { Heading, Text } from '@/components/ui/text';
import { useStatusWords } from '@/hooks/use-status-words';
import { announce } from '@/lib/announce';

import { Eta } from './eta';
import { SavedCopyNote } from './saved-copy-note';
import { StatusProgress } from './status-progress';

export function StatusCard({ request }: { request: TimedRequest }) {
  const { status } = request;
  const { headline, detail } = useStatusWords(request);
  const travelling = isTravelling(status);
  useAnnouncedChanges(headline);

  return (
    <Card testID="status-card">
      <View className="flex-row flex-wrap items-center gap-3">
        <IconDisc as={statusIcons[status]} tone={statusTones[status]} size={48} solid />
        <Heading size="lg" className="min-w-0 shrink grow basis-[10rem]" testID="headline">
          {headline}
        </Heading>
      </View>
      <StatusProgress status={status} />
      {travelling ? <Eta request={request} /> : <Text>{detail}</Text>}
      <SavedCopyNote request={request} />
    </Card>
  );
}

function useAnnouncedChanges(text: string) {
  const isFocused = useIsFocused();
  const known = useRef(text);
  useEffect(() => {
    if (isFocused && text !== known.current) announce(text);
    known.current = text;
  }, [text, isFocused]);
}
