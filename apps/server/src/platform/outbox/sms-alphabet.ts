import { SegmentedMessage } from 'sms-segments-calculator';

// GSM-7 has é, ñ, ü, ¿ and ¡, but not these. One of them more than halves what a segment holds.
const COSTLY_VOWELS = /[áíóúÁÍÓÚ]/g;

const withoutCostlyAccents = (text: string) =>
  text.replace(COSTLY_VOWELS, (vowel) => vowel.normalize('NFD').charAt(0));

const segmentsOf = (text: string) => new SegmentedMessage(text).segmentsCount;

/** How many segments this text takes once it has been through `forSms`. */
export const segmentsToSend = (text: string) => segmentsOf(withoutCostlyAccents(text));

/** Drops those accents only where that saves a segment: each one is another chance to be lost. */
export function forSms(text: string) {
  const bare = withoutCostlyAccents(text);
  return bare !== text && segmentsOf(bare) < segmentsOf(text) ? bare : text;
}
