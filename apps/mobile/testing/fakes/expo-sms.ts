import { resettable } from '../resettable';

export const fakeSms = resettable(() => ({ composed: [], available: true }));

export async function sendSMSAsync(phones, text) {
  if (!fakeSms.available) throw new Error('SMS is not available on this device.');
  fakeSms.composed.push({ phones, text });
  return { result: 'unknown' };
}
