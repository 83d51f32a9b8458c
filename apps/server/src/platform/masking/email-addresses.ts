import { type Span, spanOf } from './span';

const { raw } = String;
const bracketed = (word: string) => raw` {0,2}[(\[{<*] ?(?:${word}) ?[)\]}>*] {0,2}`;
const spelled = (word: string) => raw`${bracketed(word)}| ?[-_](?:${word})[-_] ?`;

const AT = new RegExp(
  raw`(?<sign>@|%40)|(?<coded>${spelled('at|a|@')}| (?:at sign|at symbol|arroba) )|(?<word> {1,2}at {1,2})| @ ?`,
  'giu',
);
const DOT_WORD = raw`${spelled(raw`dot|\.`)}| {1,2}(?:dot|d0t|period|point|punto) {1,2}`;
const LABEL = raw`[\p{L}\d][\p{L}\d-]{0,62}`;
const ENDING = raw`(?:com|net|org|edu|gov|info|biz|io|co|us|uk|ca|au|de|fr|es|mx|me|pro|app|dev|email)`;
const PROVIDER = raw`(?:g ?-?mail|googlemail|yahoo|ymail|hot ?mail|outlook|icloud|aol|proton(?: ?mail)?|gmx|fastmail|zoho|msn)`;
const WORD_END = raw`(?![\p{L}\d])`;
const sticky = (source: string) => new RegExp(source, 'iuy');

const PLAIN_DOMAIN = sticky(raw`(?:${LABEL}\.){1,6}\p{L}{2,24}${WORD_END}`);
const WEB_DOMAIN = sticky(raw`(?!www\.)(?:${LABEL}\.){1,4}${ENDING}(?![\p{L}\d/]|\.\p{L})`);
const SPELLED_DOMAIN = sticky(
  raw` ?(?:${LABEL}[. ]){0,2}?(?:${LABEL}(?:${DOT_WORD}| \. ?)){1,4}(?:${ENDING}|c o m)${WORD_END}`,
);
const BROKEN_DOMAIN = sticky(raw` ?${LABEL}(?:[.,] ?| |dot)(?:com|net|org)${WORD_END}`);
const PROVIDER_DOMAIN = sticky(raw` ?${PROVIDER}(?:(?:\.| |dot)${ENDING}){0,2}${WORD_END}`);

const NAME_PART = raw`[\p{L}\d][\p{L}\d._%+'-]{0,63}`;
const NAME_JOINT = raw`${DOT_WORD}| \. | (?:underscore|dash|hyphen|plus) | (?=\d{1,4} at )`;
const NAME = sticky(raw`(?<=((?:${NAME_PART}(?:${NAME_JOINT})){0,4}${NAME_PART}))`);

/** Forms with no "at" to start from: letters spaced out, or the words run together. */
const RUN_TOGETHER = new RegExp(
  raw`(?<![\p{L}\d])(?:(?:[\p{L}\d._] ){2,40}(?:@|at) (?:[\p{L}\d-] ){2,40}(?:\.|dot)(?: \p{L}){2,4}|[\p{L}\d._]{1,64}at[\p{L}\d]{2,40}dot${ENDING})${WORD_END}`,
  'giu',
);

const ORDINARY_WORD =
  /^(?:it|its|it's|is|are|was|be|me|us|them|one|this|that|i'm|im|am|look|looking|up|out|online|available|found|sold|listed|stock|buy|order|pay|register|work|works|not|or|and|here|more)$/i;
const INTRODUCES_ADDRESS =
  /(?:^|[:,-]|\b(?:is|its|it's|to|at|on|use|try|me)|\b(?:e-?mail|mail|write|reach|contact)\b[^.!?]*)\s*$/i;

function endOf(pattern: RegExp, text: string, from: number): number {
  pattern.lastIndex = from;
  return pattern.test(text) ? pattern.lastIndex : 0;
}

/** "Ann at acme.com" is an address; "buy it at acme.com" is a shop. */
function readsAsAddress(text: string, name: string, start: number): boolean {
  if (/\p{L}[\d._]/u.test(name)) return true;
  return INTRODUCES_ADDRESS.test(text.slice(Math.max(0, start - 40), start));
}

function addressAround(text: string, at: RegExpExecArray): Span[] {
  NAME.lastIndex = at.index;
  const name = NAME.exec(text)?.[1];
  if (!name) return [];
  const start = at.index - name.length;

  const domains = [SPELLED_DOMAIN];
  if (!at.groups?.word) domains.push(PROVIDER_DOMAIN, BROKEN_DOMAIN, WEB_DOMAIN);
  else if (!ORDINARY_WORD.test(name)) {
    domains.push(PROVIDER_DOMAIN);
    if (readsAsAddress(text, name, start)) domains.push(WEB_DOMAIN);
  }
  if (at.groups?.sign ?? at.groups?.coded) domains.push(PLAIN_DOMAIN);

  const end = Math.max(...domains.map((domain) => endOf(domain, text, spanOf(at).end)));
  return end ? [{ start, end }] : [];
}

/** Works outwards from each "at" with bounded patterns, so the time is linear. */
export const findEmailAddresses = (text: string): Span[] => [
  ...[...text.matchAll(AT)].flatMap((at) => addressAround(text, at)),
  ...[...text.matchAll(RUN_TOGETHER)].map(spanOf),
];
