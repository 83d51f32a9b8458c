import { ActivityIndicator } from 'react-native';

import { useColors } from '@/hooks/use-theme';

import { type Ink, inks } from './tones';

interface SpinnerProps {
  tone?: Ink;
  size?: 'small' | 'large';
}

/** Hidden from screen readers: the words beside it say what is going on. */
export function Spinner({ tone = 'muted', size = 'small' }: SpinnerProps) {
  return <ActivityIndicator aria-hidden size={size} color={useColors()[inks[tone].token]} />;
}
