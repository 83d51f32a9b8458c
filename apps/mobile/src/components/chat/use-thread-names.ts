import type { Thread } from '@repair/contract/chat';
import { useTranslation } from 'react-i18next';

export const isOwnSupportThread = ({ kind, name }: Thread) => kind === 'support' && name === null;

/** Whom a thread is with, and what it is about. */
export function useThreadNames(thread: Thread | undefined): { title: string; subtitle?: string } {
  const { t } = useTranslation(['chat', 'categories']);
  if (!thread) return { title: t('title') };
  if (isOwnSupportThread(thread)) return { title: t('names.support') };
  return {
    title: thread.name === null ? t('names.no_technician') : thread.name || t('names.unnamed'),
    subtitle: thread.category ? t(`categories:${thread.category}`) : t('support_chat'),
  };
}
