import { useLocalSearchParams } from 'expo-router';

import { ThreadScreen } from '@/components/chat/thread-screen';

export default function ThreadRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ThreadScreen key={id} threadId={id} />;
}
