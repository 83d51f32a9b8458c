import { router } from 'expo-router';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTechnicianSearch } from '@/api/support';
import { QueryView } from '@/components/common/states';
import { Avatar } from '@/components/ui/avatar';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { spokenLines } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';

import { StandingPill } from './standing-pill';

const TYPING_PAUSE_MS = 300;

/** Its children show while nothing is typed. */
export function TechnicianSearch({ children }: PropsWithChildren) {
  const { t } = useTranslation('support');
  const [typed, setTyped] = useState('');
  const [search, setSearch] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setSearch(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  return (
    <>
      <TextField
        label={t('search.label')}
        placeholder={t('search.placeholder')}
        value={typed}
        onChangeText={setTyped}
        inputMode="search"
        autoCorrect={false}
      />
      {search ? <Matches search={search} /> : children}
    </>
  );
}

function Matches({ search }: { search: string }) {
  const { t } = useTranslation('support');
  return (
    <QueryView query={useTechnicianSearch(search)}>
      {({ items }) =>
        items.length === 0 ? (
          <Text role="status" tone="muted">
            {t('search.none')}
          </Text>
        ) : (
          <RowGroup>
            {items.map(({ id, name, businessName, vetting }) => (
              <ListRow
                key={id}
                leading={<Avatar name={name} />}
                label={businessName}
                hint={name}
                trailing={<StandingPill standing={vetting} />}
                accessibilityLabel={spokenLines(businessName, name, t(`standing.${vetting}`))}
                onPress={() => router.push(`/support/technicians/${id}`)}
              />
            ))}
          </RowGroup>
        )
      }
    </QueryView>
  );
}
