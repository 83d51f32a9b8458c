import type { Notice } from '@repair/contract/socket';

import { isInForeground } from '@/lib/foreground';
import { createListeners, type Stop } from '@/lib/listeners';
import { hideToast, showToast } from '@/lib/toast';

const taps = createListeners<[Pick<Notice, 'id' | 'link'>]>();

export async function showNotice(notice: Notice, isAboutOpenScreen: boolean): Promise<boolean> {
  // Nobody sees a toast in a hidden tab.
  if (!isInForeground()) return false;
  if (!isAboutOpenScreen) {
    showToast({
      title: notice.title,
      message: notice.body,
      tone: 'primary',
      onPress: () => taps.emit(notice),
    });
  }
  return true;
}

export const onPushWhileOpen = (): Stop => () => undefined;
export const onNoticeTap = taps.add;
export const clearNotices = async () => hideToast();
