import type { Point } from '@repair/contract/geo';
import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/banner';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { locate } from '@/lib/location/locate';

const WAIT_MS = 15_000;
const MAX_ERROR_METRES = 100;

interface HomePinProps {
  pin: Point | undefined;
  onChange: (pin: Point | undefined) => void;
}

/** For a home that the address alone does not place at its door. */
export function HomePin({ pin, onChange }: HomePinProps) {
  const { t } = useTranslation('household');
  const locating = useMutation({
    async mutationFn() {
      const { fix, reason } = await locate({ waitMs: WAIT_MS });
      if (!fix) return reason;
      if ((fix.accuracyM ?? 0) > MAX_ERROR_METRES) return 'vague';
      onChange({ lat: fix.lat, lng: fix.lng });
      return null;
    },
  });

  if (pin) {
    const undo = () => onChange(undefined);
    return (
      <Banner
        urgent
        tone="success"
        title={t('editor.pin.pinned')}
        action={<Button label={t('editor.pin.undo')} variant="link" onPress={undo} />}
      />
    );
  }
  return (
    <>
      <Button
        label={t('editor.pin.use')}
        icon={LocateFixed}
        variant="outline"
        busy={locating.isPending}
        onPress={locating.mutate}
      />
      <FieldError message={locating.data ? t(`editor.pin.failed.${locating.data}`) : undefined} />
    </>
  );
}
