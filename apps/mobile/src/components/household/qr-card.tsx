import type { Household } from '@repair/contract/household';
import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { StatusPill } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';

import { PrintSheet } from './print-sheet';
import { ShareSheet } from './share-sheet';

const SIZE = 252;
// Scanners want four blank modules all round, and our shortest code is 29 modules wide.
const QUIET_ZONE = (SIZE / 29) * 4;

export function QrCard({ home }: { home: Household }) {
  const { t } = useTranslation('household');
  const [sheet, setSheet] = useState<'print' | 'share'>();
  const close = () => setSheet(undefined);
  const edition = { edition: home.qrEdition };

  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label={t('qr.image', edition)}
        className="self-center overflow-hidden rounded-xl border border-line"
      >
        {/* Not theme colours: many scanners cannot read light on dark. */}
        <QRCode
          value={home.qrUrl}
          size={SIZE}
          quietZone={QUIET_ZONE}
          color="black"
          backgroundColor="white"
        />
      </View>
      <StatusPill label={t('qr.edition', edition)} className="self-center" />
      <Text variant="small" className="text-center">
        {t('qr.caption')}
      </Text>
      <View className="flex-row flex-wrap gap-3">
        <Button
          label={t('share.action')}
          icon={Share2}
          variant="outline"
          className="grow basis-[8rem]"
          onPress={() => setSheet('share')}
        />
        <Button
          label={t('print.action')}
          icon={Printer}
          className="grow basis-[8rem]"
          onPress={() => setSheet('print')}
        />
      </View>
      {sheet === 'print' ? <PrintSheet home={home} onClose={close} /> : null}
      {sheet === 'share' ? <ShareSheet home={home} onClose={close} /> : null}
    </Card>
  );
}
