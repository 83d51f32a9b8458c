import { type Household, PUBLIC_FIELDS, type PublicField } from '@repair/contract/household';
import { useMutation } from '@tanstack/react-query';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useService } from '@/api/service';
import { Banner } from '@/components/common/banner';
import { Chip } from '@/components/ui/chip';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { OptionCard, OptionGroup } from '@/components/ui/option-card';
import { Text } from '@/components/ui/text';
import { switchField } from '@/lib/household/edits';
import { doorSticker, indoorSheet } from '@/lib/household/paper';
import { printDocument } from '@/lib/print';

const KINDS = [
  { kind: 'sticker', icon: DoorClosed },
  { kind: 'sheet', icon: FileText },
] as const;

export function PrintSheet({ home, onClose }: { home: Household; onClose: () => void }) {
  const { t } = useTranslation('household');
  const { demo } = useService();
  const [paper, setPaper] = useState<(typeof KINDS)[number]['kind']>('sticker');
  const [chosen, setChosen] = useState<PublicField[]>(home.publicFields);
  const print = useMutation({
    mutationFn: async () =>
      printDocument(
        await (paper === 'sticker' ? doorSticker(home, demo) : indoorSheet(home, chosen, demo)),
      ),
    onSuccess: onClose,
  });

  return (
    <ConfirmSheet
      open
      onClose={onClose}
      title={t('print.title')}
      confirmLabel={t('print.action')}
      onConfirm={print.mutate}
      busy={print.isPending}
      error={print.isError ? t('print.failed') : undefined}
    >
      <OptionGroup label={t('print.kind')}>
        {KINDS.map(({ kind, icon }) => (
          <OptionCard
            key={kind}
            icon={icon}
            label={t(`print.${kind}`)}
            hint={t(`print.${kind}_hint`)}
            selected={paper === kind}
            onPress={() => setPaper(kind)}
          />
        ))}
      </OptionGroup>
      {paper === 'sheet' ? (
        <>
          <Banner
            tone="warning"
            title={t('print.paper_warning')}
            message={t('print.paper_warning_hint')}
          />
          <View role="group" aria-label={t('print.include')} className="flex-row flex-wrap gap-2">
            <Text variant="label" className="w-full">
              {t('print.include')}
            </Text>
            {PUBLIC_FIELDS.map((field) => (
              <Chip
                key={field}
                label={t(`fields.${field}`)}
                selected={chosen.includes(field)}
                onPress={() => setChosen(switchField(chosen, field, !chosen.includes(field)))}
              />
            ))}
          </View>
        </>
      ) : null}
    </ConfirmSheet>
  );
}
