import ImageIcon from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Icon, IconDisc } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { absoluteUrl } from '@/lib/absolute-url';
import { keptFileUri } from '@/lib/storage/kept-files';
import { useIsOnline } from '@/stores/connection';

import { FullScreen } from './full-screen';
import { Picture } from './picture';

interface ThumbnailProps {
  name: string;
  /** The server's link, or else the name of a `file` kept on this device. */
  url?: string | null;
  file?: string | null;
  onRemove?: () => void;
  /** Drawn over the picture. */
  children?: ReactNode;
  /** Its size. */
  className: string;
}

/** A small picture that opens at full size. */
export function Thumbnail({ name, url, file, onRemove, children, className }: ThumbnailProps) {
  const { t } = useTranslation('photos');
  const uri = useMemo(() => (url ? absoluteUrl(url) : file && keptFileUri(file)), [url, file]);
  const [open, setOpen] = useState(false);
  // One that failed is tried again with a new link, or when the connection changes.
  const attempt = `${url ?? file} ${useIsOnline()}`;
  const [failedAttempt, setFailedAttempt] = useState<string>();
  const isShown = !!uri && failedAttempt !== attempt;

  return (
    <View className={className}>
      <Tappable
        label={t('open', { name })}
        onPress={() => (isShown ? setOpen(true) : setFailedAttempt(undefined))}
        className="flex-1 items-center justify-center gap-1 overflow-hidden rounded-[10px] bg-inset"
      >
        {isShown ? (
          <Picture uri={uri} name={name} fit="cover" onError={() => setFailedAttempt(attempt)} />
        ) : (
          <>
            <Icon as={ImageIcon} tone="muted" />
            <Text variant="caption" className="text-center">
              {t('unavailable')}
            </Text>
          </>
        )}
      </Tappable>
      {children}
      {onRemove ? (
        <Tappable
          label={t('remove', { name })}
          onPress={onRemove}
          className="absolute right-0 top-0 h-12 w-12 items-end p-1"
        >
          <IconDisc as={X} size={28} solid />
        </Tappable>
      ) : null}
      {open && uri ? (
        <FullScreen title={name} onClose={() => setOpen(false)}>
          <ScrollView maximumZoomScale={4} contentContainerClassName="flex-1">
            <Picture uri={uri} name={name} fit="contain" />
          </ScrollView>
        </FullScreen>
      ) : null}
    </View>
  );
}

/** Three to a row on a phone. Give each child `GRID_CELL`. */
export function ThumbnailGrid({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}

export const GRID_CELL = 'aspect-square w-[31%] max-w-40';
