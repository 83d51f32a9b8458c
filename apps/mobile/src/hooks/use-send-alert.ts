import type { AlertStatus } from '@repair/contract/alerts';
import { useEffect, useEffectEvent, useState } from 'react';

import { lookUpAlert, useAlertOverview, usePostAlert, useSentAlert } from '@/api/alerts';
import { ApiError } from '@/api/api-error';
import { useNow } from '@/hooks/use-now';
import type { AlertContent } from '@/lib/alert-text';
import { newId } from '@/lib/ids';
import { useIsOnline } from '@/stores/connection';

/** Seconds until this status may be sent again. */
export function useRepeatCountdown(status: AlertStatus) {
  const { data, dataUpdatedAt } = useAlertOverview();
  const elapsed = Math.max(0, useNow() - dataUpdatedAt) / 1000;
  return Math.max(0, Math.ceil((data?.waitSeconds[status] ?? 0) - elapsed));
}

export function toAlertBody({ status, note, place }: AlertContent) {
  const fix = place?.point && {
    ...place.point,
    accuracyM: place.accuracyM,
    ageMs: place.ageSeconds * 1000,
  };
  return { id: newId(), status, note, ...fix };
}

type SendProblem = 'offline' | 'unconfirmed' | 'not_arrived' | 'too_soon' | 'refused';

interface Reactions {
  onSent: (id: string) => void;
  /** The server cannot be reached, so the phone's own texts are the only way. */
  onNoConnection: (content: AlertContent) => void;
}

/** Sends only on a press, never later by itself. With no reply, it looks the alert up. */
export function useSendAlert({ onSent, onNoConnection }: Reactions) {
  const isOnline = useIsOnline();
  const post = usePostAlert();
  const [heldBack, setHeldBack] = useState(false);
  const inDoubt = post.error && post.error.kind !== 'refused' ? post.variables : undefined;
  const lookup = useSentAlert(inDoubt?.id);

  const sentId = post.data?.id ?? lookup.data?.id;
  const reportSent = useEffectEvent(onSent);
  useEffect(() => {
    if (sentId) reportSent(sentId);
  }, [sentId]);

  async function send(content: AlertContent) {
    // A second press tries all the same: the app may be wrong about being offline.
    const isFirstTry = !heldBack && !post.error;
    const holdBack = !isOnline && isFirstTry;
    setHeldBack(holdBack);
    if (holdBack) return onNoConnection(content);
    const body = inDoubt && inDoubt.note === content.note ? inDoubt : toAlertBody(content);
    try {
      await post.mutateAsync(body);
    } catch (error) {
      const noLine = error instanceof ApiError && error.kind === 'unreachable';
      // Only the reply may have been lost, and then there is nothing to text.
      if (noLine && isFirstTry) lookUpAlert(body.id).catch(() => onNoConnection(content));
    }
  }

  function findProblem(): SendProblem | null {
    if (heldBack) return 'offline';
    if (inDoubt) return lookup.data === null && !lookup.error ? 'not_arrived' : 'unconfirmed';
    if (!post.error) return null;
    return post.error.code === 'alert_too_soon' ? 'too_soon' : 'refused';
  }

  return { send, problem: findProblem(), refusal: post.error?.message };
}
