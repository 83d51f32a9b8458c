import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';

import { useUrgentText } from '@/hooks/use-urgent-text';

import { Icon } from './icon';
import { Text } from './text';

interface FieldErrorProps {
  message: string | undefined;
  id?: string;
}

export function FieldError({ message, id }: FieldErrorProps) {
  useUrgentText(message);
  if (!message) return null;
  return (
    <View id={id} role="alert" className="shrink flex-row gap-1.5">
      <Icon as={CircleAlert} size={16} tone="danger" className="pt-0.5" />
      <Text variant="small" tone="danger" className="shrink">
        {message}
      </Text>
    </View>
  );
}
