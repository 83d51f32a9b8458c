import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { FieldError } from './field-error';
import { Text } from './text';

interface FieldFrameProps {
  label: string;
  error?: string;
}

export interface DateFieldProps extends FieldFrameProps {
  /** YYYY-MM-DD, or empty. */
  value: string;
  onChange: (value: string) => void;
}

/** A label and an error around a control that names itself to screen readers. */
export function FieldFrame({ label, error, children }: PropsWithChildren<FieldFrameProps>) {
  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="label">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
    </View>
  );
}
