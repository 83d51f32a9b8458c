import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useThreads } from '@/api/threads';
import { Screen } from '@/components/common/screen';
import { QueryView } from '@/components/common/states';

/** Leads to the caller's own support thread, so that a link to it needs no id. */
export default function SupportThreadRoute() {
  const { t } = useTranslation('chat');
  const threads = useThreads();
  return (
    <Screen title={t('names.support')} backTo="/chats">
      <QueryView query={threads}>
        {([own]) => <Redirect href={own ? `/threads/${own.id}` : '/chats'} />}
      </QueryView>
    </Screen>
  );
}
