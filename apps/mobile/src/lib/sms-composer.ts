import { sendSMSAsync } from 'expo-sms';

/** Fills in the phone's own messaging app, and says whether it opened. The user presses Send. */
export const openSmsComposer = (phones: string[], text: string) =>
  sendSMSAsync(phones, text).then(
    () => true,
    () => false,
  );
