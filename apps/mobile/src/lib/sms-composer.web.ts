import { openURL } from 'expo-linking';

// `?&body=` is the one spelling that both iOS and Android read.
export const openSmsComposer = (phones: string[], text: string) =>
  openURL(`sms:${phones.join(',')}?&body=${encodeURIComponent(text)}`).then(
    () => true,
    () => false,
  );
