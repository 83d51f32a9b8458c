import type { ErrorBody } from '@repair/contract/errors';
import { fillPath, type Route, type RouteInput, type RouteOutput } from '@repair/contract/route';
import axios, { type AxiosResponse } from 'axios';

import { ApiError, type FailureKind } from '@/api/api-error';
import { fileForm } from '@/lib/file-form';
import { wantedLanguage } from '@/lib/language';
import { createListeners } from '@/lib/listeners';
import { serverUrl } from '@/lib/server-url';
import { createTimer } from '@/lib/timing';
import type { UploadFile } from '@/lib/upload-file';
import { recheckConnection, setOnline } from '@/stores/connection';
import { useSession } from '@/stores/session';

export const TIMEOUT_MS = 15_000;

interface Controls {
  signal?: AbortSignal;
  /** An upload's progress, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Calls as a session other than the current one. */
  token?: string;
}

interface AnyOptions extends Controls {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
  file?: UploadFile;
}

type Inputs<R extends Route> = RouteInput<R> &
  (R extends { upload: true } ? { file: UploadFile } : unknown);

type Options<R extends Route> = keyof Inputs<R> extends never
  ? [options?: Controls]
  : [options: Inputs<R> & Controls];

const http = axios.create({ validateStatus: null });

/** The server no longer accepts the current session's token. */
export const { emit: reportTokenRejected, add: onTokenRejected } = createListeners();

async function exchange(route: Route, options: AnyOptions, token: string | null) {
  const data = options.file ? await fileForm(options.file) : options.body;
  const abort = new AbortController();
  const deadline = createTimer();
  let failure: FailureKind = 'unreachable';
  const giveUp = (kind: FailureKind) => () => {
    failure = kind;
    abort.abort();
  };
  const cancel = giveUp('cancelled');
  const restartDeadline = () => deadline.set(giveUp('timed_out'), TIMEOUT_MS);

  if (options.signal?.aborted) cancel();
  options.signal?.addEventListener('abort', cancel);
  restartDeadline();
  try {
    return await http.request<unknown>({
      method: route.method,
      url: serverUrl() + fillPath(route, options.params),
      params: options.query,
      data,
      // Without a body, axios would announce a form.
      headers: {
        'Accept-Language': wantedLanguage(),
        Authorization: token && `Bearer ${token}`,
        ...(!data && { 'Content-Type': false }),
      },
      responseType: route.output === 'file' ? 'blob' : undefined,
      signal: abort.signal,
      // Android pauses JavaScript timers in the background; this one runs natively.
      timeout: options.file ? 0 : TIMEOUT_MS + 1000,
      // On one bar of signal an upload may take minutes; it is given up only when it stops moving.
      onUploadProgress:
        options.file &&
        (({ progress = 0 }) => {
          restartDeadline();
          options.onProgress?.(progress);
        }),
    });
  } catch {
    return failure;
  } finally {
    deadline.clear();
    options.signal?.removeEventListener('abort', cancel);
  }
}

/** A Wi-Fi sign-in page or a gateway whose server is down also answers, but not as our server. */
function findFailure(route: Route, reply: AxiosResponse<unknown> | FailureKind): ApiError | null {
  if (typeof reply === 'string') return new ApiError(reply);
  const { status, data, headers } = reply;
  if (status < 300) {
    const isExpected = route.output
      ? typeof data === 'object' || route.output === 'html'
      : status === 204;
    return isExpected ? null : new ApiError('unreachable');
  }
  const error = (data as Partial<ErrorBody> | null)?.error;
  const retryAfterSeconds = Number(headers['retry-after']) || undefined;
  if (error?.code) return new ApiError('refused', { ...error, status, retryAfterSeconds });
  return status >= 500
    ? new ApiError('unreachable')
    : new ApiError('refused', { status, retryAfterSeconds });
}

/** Calls a route of the contract. It rejects with an `ApiError`. */
export async function call<R extends Route>(
  route: R,
  ...[given]: Options<R>
): Promise<RouteOutput<R>> {
  const options = (given ?? {}) as AnyOptions;
  const token = options.token ?? useSession.getState().token;
  const asCurrentSession = route.access !== 'public' && !options.token;

  const reply = await exchange(route, options, token);
  if (asCurrentSession && token !== useSession.getState().token) throw new ApiError('cancelled');

  const failure = findFailure(route, reply);
  if (!failure || (failure.status ?? Infinity) < 500) setOnline(true);
  else if (failure.kind !== 'cancelled') recheckConnection();

  if (asCurrentSession && failure?.status === 401 && failure.code) reportTokenRejected();
  if (failure) throw failure;
  return (route.output && (reply as AxiosResponse).data) as RouteOutput<R>;
}
