import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { type Ref, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useColors } from '@/hooks/use-theme';

import { FieldError } from './field-error';
import { Text } from './text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, as in a chat composer. */
  labelHidden?: boolean;
  optional?: boolean;
  hint?: string;
  error?: string;
  /** Shows a counter. Unlike `maxLength`, it never cuts off what was pasted. */
  limit?: number;
  inputClassName?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  labelHidden,
  optional,
  hint,
  error,
  limit,
  className,
  inputClassName,
  ...input
}: TextFieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const noteId = useId();
  const used = input.value?.length ?? 0;
  const note = error ?? hint;

  return (
    <View className={cn('gap-1.5', className)}>
      {labelHidden ? null : (
        <View aria-hidden className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="label" className="shrink">
            {label}
          </Text>
          {optional ? <Text variant="small">{t('optional')}</Text> : null}
        </View>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={note ? noteId : undefined}
        accessibilityHint={note}
        placeholderTextColor={colors.muted}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={cn(
          'w-full rounded-lg border bg-card p-3 text-[1rem] text-heading',
          input.multiline ? 'min-h-24' : 'min-h-12',
          error ? 'border-danger-ink' : 'border-control',
          inputClassName,
        )}
        {...input}
      />
      {note || limit ? (
        <View className="flex-row gap-3">
          <View id={noteId} className="flex-1">
            <FieldError message={error} />
            {hint && !error ? <Text variant="small">{hint}</Text> : null}
          </View>
          {limit ? (
            <Text variant="small" tone={used > limit ? 'danger' : 'muted'}>
              {t('counter', { used, limit })}
            </Text>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}
