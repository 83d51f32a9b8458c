type ErrorStatus = 400 | 401 | 403 | 404 | 409 | 413 | 415 | 422 | 429 | 500 | 503;

export interface ErrorKind {
  code: string;
  status: ErrorStatus;
  /** Where the server's translations hold the sentence for this error. */
  messageKey: string;
}

export interface ErrorBody {
  error: {
    code: string;
    /** A sentence for the user, which says what to do next. */
    message: string;
    /** The input to blame, as a dotted path. */
    field?: string;
    /** Near matches for an address that was not found. */
    suggestions?: string[];
  };
}

export const defineErrors = <Code extends string>(
  namespace: string,
  statuses: Record<Code, ErrorStatus>,
) =>
  Object.fromEntries(
    Object.entries(statuses).map(([code, status]) => [
      code,
      { code, status, messageKey: `${namespace}:errors.${code}` },
    ]),
  ) as Record<Code, ErrorKind>;

export const commonErrors = defineErrors('common', {
  invalid_input: 400,
  malformed_request: 400,
  file_missing: 400,
  bad_cursor: 400,
  signed_out: 401,
  forbidden: 403,
  not_found: 404,
  id_reused: 409,
  too_large: 413,
  file_too_large: 413,
  unsupported_type: 415,
  rate_limited: 429,
  server_error: 500,
  unavailable: 503,
});
