import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Heading, Text } from './text';
import { type Tone, toneClasses } from './tones';

interface CardProps extends ViewProps {
  /** Tints the card, for a status. */
  tone?: Tone;
}

export function Card({ tone, className, ...props }: CardProps) {
  const ground = tone ? toneClasses[tone].wash : 'bg-card';
  return (
    <View className={cn('gap-3 rounded-xl border border-line p-4', ground, className)} {...props} />
  );
}

export function Divider() {
  return <View className="h-px bg-line" />;
}

/** A card of rows (ListRow, SwitchRow, CheckboxRow) with a line between each two. */
export function RowGroup({ children, className, ...props }: ViewProps) {
  return (
    <Card className={cn('gap-0 py-0', className)} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 ? <Divider /> : null}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface SectionProps extends ViewProps {
  title: string;
  hint?: string;
  /** Sits to the right of the title. */
  action?: ReactNode;
}

/** A small heading over cards or rows. */
export function Section({ title, hint, action, children, className, ...props }: SectionProps) {
  return (
    <View className={cn('gap-2', className)} {...props}>
      <View className="flex-row items-center gap-2 px-1 pt-1">
        <View className="flex-1 gap-0.5">
          <Heading size="sm">{title}</Heading>
          {hint ? <Text variant="small">{hint}</Text> : null}
        </View>
        {action}
      </View>
      {children}
    </View>
  );
}
