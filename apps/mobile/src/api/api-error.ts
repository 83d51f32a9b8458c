import type { ErrorBody } from '@repair/contract/errors';

import { i18n } from '@/lib/i18n';

/**
 * After `unreachable` or `timed_out` the server may or may not have acted. `cancelled` means that
 * the caller gave up, or that the account changed while the call was on its way.
 */
export type FailureKind = 'refused' | 'unreachable' | 'timed_out' | 'cancelled';

interface Refusal extends Partial<ErrorBody['error']> {
  status: number;
  retryAfterSeconds?: number;
}

/** A failed call. Its message is fit to show, and it holds nothing of what was sent. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly kind: FailureKind;
  readonly status: number | null;
  readonly code: string | null;
  readonly field: string | null;
  readonly suggestions: string[];
  readonly retryAfterSeconds: number | null;

  constructor(kind: FailureKind, refusal?: Refusal) {
    super(refusal?.message ?? i18n.t(`connection:failures.${kind}`));
    this.kind = kind;
    this.status = refusal?.status ?? null;
    this.code = refusal?.code ?? null;
    this.field = refusal?.field ?? null;
    this.suggestions = refusal?.suggestions ?? [];
    this.retryAfterSeconds = refusal?.retryAfterSeconds ?? null;
  }

  /** Whether the same call could succeed later with nothing changed. */
  get isTemporary() {
    return this.status === null || this.status === 429 || this.status >= 500;
  }
}

/** A sentence for any error, so that a library's own wording never reaches the screen. */
export const errorMessage = (error: unknown) =>
  error instanceof ApiError ? error.message : i18n.t('connection:failures.unexpected');

/** For `.catch`, where a 404 only means that nothing has been saved yet. */
export function nullIfNotFound(error: unknown): null {
  if (error instanceof ApiError && error.status === 404 && error.code) return null;
  throw error;
}
