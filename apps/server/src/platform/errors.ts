import { commonErrors, type ErrorBody, type ErrorKind } from '@repair/contract/errors';
import type { Language } from '@repair/contract/languages';
import { describeIssue } from '@repair/contract/validation';
import type { z } from 'zod';

import { translate } from './texts';

interface RefusalDetails {
  /** Fills the blanks of the error's sentence. */
  values?: Record<string, unknown>;
  field?: string;
  suggestions?: string[];
  retryAfterSeconds?: number;
}

/** An expected "no", told to the caller and kept out of the error log. */
export class Refusal extends Error {
  constructor(
    readonly kind: ErrorKind,
    readonly details: RefusalDetails = {},
  ) {
    super(kind.code);
  }

  messageIn(language: Language) {
    return translate(language, this.kind.messageKey, this.details.values);
  }

  toBody(language: Language): ErrorBody {
    const { field, suggestions } = this.details;
    return {
      error: { code: this.kind.code, message: this.messageIn(language), field, suggestions },
    };
  }
}

/** A fault in how a command was set up, printed without a stack trace. */
export class SetupError extends Error {}

/** What is not there and what is not yours look the same. */
export function found<Row>(row: Row | undefined | null): Row {
  if (row == null) throw new Refusal(commonErrors.not_found);
  return row;
}

export function checkInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  if (!issue?.path.length) throw new Refusal(commonErrors.malformed_request);
  const field = issue.path.join('.');
  throw new Refusal(commonErrors.invalid_input, {
    field,
    values: { field, problem: describeIssue(issue) },
  });
}

/** False if `attempt` is refused. Any other error is still thrown. */
export async function isAllowed(attempt: Promise<void>) {
  try {
    await attempt;
    return true;
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
}
