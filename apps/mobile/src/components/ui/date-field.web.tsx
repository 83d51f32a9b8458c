import { cn } from '@gluestack-ui/utils/nativewind-utils';

import { useScheme } from '@/hooks/use-theme';

import { type DateFieldProps, FieldFrame } from './field-frame';

export function DateField({ value, onChange, ...frame }: DateFieldProps) {
  return (
    <FieldFrame {...frame}>
      <input
        type="date"
        max="9999-12-31"
        aria-label={frame.label}
        aria-invalid={Boolean(frame.error)}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        className={cn(
          'box-border min-h-12 w-full rounded-lg border border-solid bg-card px-3 text-[1rem] text-heading',
          frame.error ? 'border-danger-ink' : 'border-control',
        )}
        style={{ colorScheme: useScheme(), fontFamily: 'system-ui' }}
      />
    </FieldFrame>
  );
}
