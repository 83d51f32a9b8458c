import type { Notice } from '@repair/contract/socket';

import { isInForeground } from '@/lib/foreground';
import { type Stop, stopAll } from '@/lib/listeners';
import { clearNotices, onNoticeTap, onPushWhileOpen, showNotice } from '@/lib/notifications/tray';
import { createSerialRunner } from '@/lib/timing';
import { onFrame, sendFrame } from '@/services/socket';
import { markHandled, useNoticeRouting, wasHandled } from '@/stores/notices';
import { useSession } from '@/stores/session';

/** One leading slash and no scheme, so that a payload cannot open another app or site. */
const IN_APP_PATH = /^\/(?!\/)[\w\-/?=&%]*$/;

// One at a time, so that two copies of a notice cannot both pass as new.
const inTurn = createSerialRunner();

/** A notice that could not be shown is not acknowledged, so the server tries another way. */
function receive(notice: Notice) {
  const { token } = useSession.getState();
  void inTurn(async () => {
    if (token !== useSession.getState().token) return;
    if (!wasHandled('shown', notice.id)) {
      const { openPath } = useNoticeRouting.getState();
      const isAboutOpenScreen = isInForeground() && openPath !== null && openPath === notice.link;
      if (!(await showNotice(notice, isAboutOpenScreen))) return;
      markHandled('shown', notice.id);
    }
    sendFrame({ type: 'notice.ack', id: notice.id });
  }).catch(() => undefined);
}

function openLink({ id, link }: Pick<Notice, 'id' | 'link'>) {
  if (!link || !IN_APP_PATH.test(link) || wasHandled('tapped', id)) return;
  markHandled('tapped', id);
  useNoticeRouting.setState({ tappedLink: link });
}

export const showNotices = (): Stop =>
  stopAll(onFrame('notice', receive), onPushWhileOpen(receive), onNoticeTap(openLink), () => {
    useNoticeRouting.setState({ tappedLink: null });
    if (useSession.getState().status === 'signed_out') void inTurn(clearNotices);
  });
