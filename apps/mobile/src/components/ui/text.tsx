import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { createContext, memo, use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type Ink, inks } from './tones';

const variants = {
  body: { className: 'text-base', tone: 'body' },
  strong: { className: 'text-base font-semibold', tone: 'heading' },
  label: { className: 'text-sm font-semibold', tone: 'heading' },
  small: { className: 'text-sm', tone: 'muted' },
  caption: { className: 'text-xs', tone: 'muted' },
} as const;

/** Caps all the text inside it, as in a footer. */
export const CappedText = createContext(false);

interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  tone?: Ink;
  /** For text that never scrolls away: it grows less, to leave room for the rest. */
  capped?: boolean;
}

export const Text = memo(function Text({
  variant = 'body',
  tone,
  capped,
  className,
  ...props
}: TextProps) {
  const look = variants[variant];
  const ink = inks[tone ?? look.tone];
  const isCapped = use(CappedText) || capped;
  return (
    <NativeText
      maxFontSizeMultiplier={isCapped ? 1.3 : undefined}
      className={cn(look.className, ink.className, isCapped && 'capped-text', className)}
      {...props}
    />
  );
});

const headingSizes = { sm: 'text-base', md: 'text-lg', lg: 'text-xl', xl: 'text-3xl' };

interface HeadingProps extends Omit<TextProps, 'variant'> {
  size?: keyof typeof headingSizes;
  /** The screen's title is level 1. */
  level?: 1 | 2 | 3;
}

export const Heading = memo(function Heading({
  size = 'md',
  level = 2,
  className,
  ...props
}: HeadingProps) {
  return (
    <Text
      role="heading"
      aria-level={level}
      tone="heading"
      className={cn('font-bold', headingSizes[size], className)}
      {...props}
    />
  );
});
