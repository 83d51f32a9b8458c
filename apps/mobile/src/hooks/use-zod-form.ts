import { zodResolver } from '@hookform/resolvers/zod';
import { describeIssue } from '@repair/contract/validation';
import {
  type DefaultValues,
  type FieldValues,
  get,
  type Path,
  useForm,
  useFormState,
} from 'react-hook-form';
import type { z } from 'zod';

import { ApiError, errorMessage } from '@/api/api-error';
import { translateKey } from '@/lib/i18n';

function wordIssue(issue: z.core.$ZodRawIssue) {
  const { key, values } = describeIssue(issue);
  return translateKey(key, values);
}

/** A form checked by a contract schema, in the same words that the server would use. */
export function useZodForm<Values extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
) {
  const form = useForm<Values, unknown, Parsed>({
    defaultValues,
    resolver: zodResolver(schema, { error: wordIssue }),
  });
  const { errors, isSubmitting } = useFormState({ control: form.control });

  /** Puts a refusal beside the field that the server blames, or else in `failure`. */
  function showFailure(error: unknown) {
    const message = errorMessage(error);
    const field = error instanceof ApiError ? error.field : undefined;
    if (field && get(form.getValues(), field) !== undefined) {
      form.setError(field as Path<Values>, { message }, { shouldFocus: true });
    } else {
      form.setError('root', { message });
    }
  }

  /** Makes an `onPress` that checks the form, runs `save`, and shows whatever it throws. */
  const submit = (save: (values: Parsed) => unknown) => async () => {
    if (isSubmitting) return;
    await form.handleSubmit(async (values) => {
      try {
        await save(values);
      } catch (error) {
        showFailure(error);
      }
    })();
  };

  return { ...form, submit, showFailure, busy: isSubmitting, failure: errors.root?.message };
}
