import { type AlertPlace, formatPoint } from '@repair/contract/alerts';
import { formatDistanceStrict } from 'date-fns';
import { SegmentedMessage } from 'sms-segments-calculator';

import { translate } from '#platform/texts';

import { kindOf } from './budgets';
import type { AlertRow } from './tables';

const WANTED_SEGMENTS = 2;
/** This much of a note is kept even where it costs another segment, as Chinese does. */
const SHORTEST_NOTE = 24;

export const describeAge = (seconds: number) =>
  formatDistanceStrict(0, seconds * 1000, { roundingMethod: 'floor' });

function describePlace(place: AlertPlace | null) {
  if (!place) return translate('alerts:text.place.unknown');
  const coordinates = place.source !== 'home' && place.point && formatPoint(place.point);
  return translate(`alerts:text.place.${place.source}`, {
    age: describeAge(place.ageSeconds),
    place: [place.address, coordinates].filter(Boolean).join(' / '),
  });
}

// Phone keyboards type these by themselves, and one of them more than halves what a text holds.
const plain = (typed: string) =>
  typed
    .normalize()
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[–—]/g, '-')
    .replace(/…/g, '...')
    .replace(/\s+/g, ' ')
    .trim();

const segmentsOf = (text: string) => new SegmentedMessage(text).segmentsCount;

function fitNote(note: string, textWith: (note: string) => string) {
  if (segmentsOf(textWith(note)) <= WANTED_SEGMENTS) return note;
  const letters = Array.from(new Intl.Segmenter().segment(note), ({ segment }) => segment).filter(
    (letter) => !/\p{Extended_Pictographic}/u.test(letter),
  );
  const cutTo = (length: number) =>
    plain(letters.slice(0, length).join('')) + (length < letters.length ? '...' : '');
  const room = Math.max(WANTED_SEGMENTS, segmentsOf(textWith(cutTo(SHORTEST_NOTE))));
  let [fits, tooLong] = [SHORTEST_NOTE, letters.length + 1];
  while (tooLong - fits > 1) {
    const middle = Math.floor((fits + tooLong) / 2);
    if (segmentsOf(textWith(cutTo(middle))) <= room) fits = middle;
    else tooLong = middle;
  }
  return cutTo(fits);
}

interface Occasion {
  senderName: string;
  reminder: boolean;
  /** Any recipient's link: they are all the same length. */
  sampleLink: string;
}

/** A text must make sense with no data connection, so the facts come first and the link last. */
export function composeAlert(alert: AlertRow, { senderName, reminder, sampleLink }: Occasion) {
  const headline = translate(`alerts:headlines.${reminder ? 'reminder' : kindOf(alert)}`, {
    name: plain(senderName),
  });
  const place = plain(describePlace(alert.place));
  const warning = alert.status === 'help_needed' && translate('alerts:text.not_called');
  const body = (note: string) => [place, note && `"${note}"`, warning].filter(Boolean).join('\n');
  const text = (note: string, link: string) =>
    [headline, body(note), translate(`alerts:text.link.${alert.status}`, { link })].join('\n');
  const note = fitNote(plain(alert.note), (candidate) => text(candidate, sampleLink));
  return {
    push: { headline, text: body(note) },
    sms: (link: string) => ({ text: text(note, link) }),
  };
}
