import { type AlertPlace, coordinatesOf, sourceOfFix } from '@repair/contract/alerts';
import type { Language } from '@repair/contract/languages';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';

import { segmentsToSend } from '#platform/outbox/sms-alphabet';
import { translate } from '#platform/texts';

import { kindOf } from './budgets';
import type { AlertRow } from './tables';

const WANTED_SEGMENTS = 2;
/** This much of a note is kept even where it costs another segment, as Chinese does. */
const SHORTEST_NOTE = 24;

const DATE_LOCALES = { en: enUS, es };

export const describeAge = (language: Language, seconds: number) =>
  formatDistanceStrict(0, seconds * 1000, {
    roundingMethod: 'floor',
    locale: DATE_LOCALES[language],
  });

function describePlace(language: Language, place: AlertPlace | null, secondsSinceAlert: number) {
  if (!place) return [translate(language, 'alerts:text.place.unknown')];
  const atHome = (address: string | null) =>
    translate(language, 'alerts:text.place.home', { place: address });
  if (place.source === 'home') return [atHome(place.address)];
  const ageSeconds = place.ageSeconds + secondsSinceAlert;
  const fix = translate(language, `alerts:text.place.${sourceOfFix(ageSeconds)}`, {
    age: describeAge(language, ageSeconds),
    // Beside the home address, the area would only take the note's room.
    place: [!place.homeAddress && place.address, coordinatesOf(place)].filter(Boolean).join(' / '),
  });
  return place.homeAddress ? [fix, atHome(place.homeAddress)] : [fix];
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

function fitNote(note: string, textWith: (note: string) => string) {
  if (segmentsToSend(textWith(note)) <= WANTED_SEGMENTS) return note;
  const letters = Array.from(new Intl.Segmenter().segment(note), ({ segment }) => segment).filter(
    (letter) => !/\p{Extended_Pictographic}/u.test(letter),
  );
  const cutTo = (length: number) =>
    plain(letters.slice(0, length).join('')) + (length < letters.length ? '...' : '');
  const room = Math.max(WANTED_SEGMENTS, segmentsToSend(textWith(cutTo(SHORTEST_NOTE))));
  let [fits, tooLong] = [SHORTEST_NOTE, letters.length + 1];
  while (tooLong - fits > 1) {
    const middle = Math.floor((fits + tooLong) / 2);
    if (segmentsToSend(textWith(cutTo(middle))) <= room) fits = middle;
    else tooLong = middle;
  }
  return cutTo(fits);
}

interface Occasion {
  senderName: string;
  reminder: boolean;
  /** The alert's age: a reminder or a retry goes later. */
  ageSeconds: number;
  /** Any recipient's link: they are all the same length. */
  sampleLink: string;
}

/** A text must make sense with no data connection, so the facts come first and the link last. */
export function composeAlert(language: Language, alert: AlertRow, occasion: Occasion) {
  const { senderName, reminder, ageSeconds, sampleLink } = occasion;
  const headline = translate(
    language,
    `alerts:headlines.${reminder ? 'reminder' : kindOf(alert)}`,
    {
      name: plain(senderName),
    },
  );
  const place = describePlace(language, alert.place, ageSeconds).map(plain);
  const warning = alert.status === 'help_needed' && translate(language, 'alerts:text.not_called');
  const body = (note: string) =>
    [...place, note && `"${note}"`, warning].filter(Boolean).join('\n');
  const text = (note: string, link: string) =>
    [headline, body(note), translate(language, `alerts:text.link.${alert.status}`, { link })].join(
      '\n',
    );
  const note = fitNote(plain(alert.note), (candidate) => text(candidate, sampleLink));
  return {
    push: { headline, text: body(note) },
    sms: (link: string) => ({ text: text(note, link) }),
  };
}
