import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { RowGroup, Section } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { formatDate, formatTime } from '@/lib/format';

const FIRST_SHOWN = 3;

export function ScanList({ scans }: { scans: string[] }) {
  const { t } = useTranslation('household');
  const [shown, setShown] = useState(FIRST_SHOWN);
  return (
    <Section title={t('scans.title')} hint={t('scans.hint')}>
      <RowGroup>
        {scans.length === 0 ? <ListRow icon={ScanLine} label={t('scans.none')} /> : null}
        {scans.slice(0, shown).map((time) => (
          <ListRow
            key={time}
            icon={ScanLine}
            label={t('scans.opened', { date: formatDate(time) })}
            value={formatTime(time)}
          />
        ))}
        {scans.length > shown ? (
          <Button
            label={t('scans.all', { count: scans.length })}
            variant="link"
            tone="info"
            onPress={() => setShown(Infinity)}
          />
        ) : null}
      </RowGroup>
    </Section>
  );
}
