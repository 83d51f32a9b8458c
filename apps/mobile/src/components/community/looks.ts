import Clock from 'lucide-react-native/icons/clock';

import { statusLooks } from '@/components/alerts/looks';

export const replyLooks = { ...statusLooks, no_reply: { icon: Clock, tone: 'warning' } } as const;
