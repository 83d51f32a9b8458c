import type { z } from 'zod';

type Issue = z.core.$ZodIssue | z.core.$ZodRawIssue;

interface IssueText {
  /** A key in the `validation` namespace, which the app and the server share. */
  key: string;
  values?: Record<string, unknown>;
}

/** A refinement names its own sentence with `{ params: { key } }`; a key with a colon is used as is. */
export function describeIssue(issue: Issue): IssueText {
  const { key, values } = pickText(issue);
  return { key: key.includes(':') ? key : `validation:${key}`, values };
}

function pickText(issue: Issue): IssueText {
  switch (issue.code) {
    case 'too_big':
      return { key: `too_big.${sizeKind(issue.origin)}`, values: { limit: issue.maximum } };
    case 'too_small':
      return issue.origin === 'string' && issue.minimum === 1
        ? { key: 'required' }
        : { key: `too_small.${sizeKind(issue.origin)}`, values: { limit: issue.minimum } };
    case 'invalid_type':
      return issue.input == null
        ? { key: 'required' }
        : { key: 'wrong_type', values: { expected: issue.expected } };
    case 'invalid_value':
      return { key: 'not_an_option', values: { options: issue.values.join(', ') } };
    case 'invalid_format':
      return { key: issue.format === 'date' ? 'not_a_date' : 'invalid' };
    case 'custom':
      return { key: String(issue.params?.key ?? 'invalid'), values: issue.params };
    default:
      return { key: 'invalid' };
  }
}

const sizeKind = (origin: string) =>
  origin === 'string' ? 'text' : origin === 'array' ? 'list' : 'number';
