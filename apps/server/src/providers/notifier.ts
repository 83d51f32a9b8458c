import type { Device } from '@repair/contract/accounts';
import type { NoticeChannel } from '@repair/contract/socket';

/** `queued` means that a gateway holds it. All three are final: throw to be tried again. */
export type SendResult = 'queued' | 'sent' | 'failed';

export interface PushDetails {
  /** The same on every attempt, so that a device can drop repeats. */
  id: string;
  devices: Device[];
  link: string | null;
  channel: NoticeChannel;
  expiresAt: Date | null;
}

export interface Notifier {
  sendPush(userId: string, title: string, body: string, details: PushDetails): Promise<SendResult>;
  sendSms(phone: string, text: string): Promise<SendResult>;
}
