import type { Person } from '@repair/contract/household-facts';
import { type Html, html } from '@repair/contract/html';
import type { Language } from '@repair/contract/languages';

import { dialButton, type Page } from '#platform/http/page';
import type { Settings } from '#platform/settings';
import { type Say, textsUnder } from '#platform/texts';

import type { PublicView } from './views';

const STYLES = `
h1{font-size:1.375rem;margin:0 0 .75rem}
section{margin:0 0 .625rem;padding:.75rem 1rem;background:var(--card);border:1px solid var(--line);border-radius:.75rem;break-inside:avoid}
h2{margin:0 0 .125rem;color:var(--muted);font-size:1rem}
section p{margin:0;font-size:1.25rem;font-weight:500;white-space:pre-line}
section p+p{margin-top:.375rem}
section span{color:var(--muted);font-weight:400}
.medical,.hazards{border:3px solid var(--ink);background:var(--wash)}
.medical{--ink:var(--danger);--wash:var(--danger-wash)}
.hazards{--ink:var(--warning);--wash:var(--warning-wash)}
.medical h2,.hazards h2{color:var(--ink);font-size:1.125rem;text-transform:uppercase;letter-spacing:.04em}
.medical p,.hazards p{font-size:1.5rem;font-weight:700;line-height:1.25}
h3{margin:.625rem 0 0;font-size:1.125rem;font-weight:500}
h2+h3{margin:0}
footer p{margin:.25rem 0;color:var(--muted);font-size:1rem}`;

function nameAndAge(say: Say, { name, ageBand }: Person) {
  const age = ageBand && say(`age_bands.${ageBand}`);
  return name ? html`<bdi>${name}</bdi>${age && html` <span>· ${age}</span>`}` : age;
}

const typed = (text: string) => html`<p dir="auto">${text}</p>`;

// prettier-ignore
const section = (kind: string, title: string, lines: Html[]) =>
  lines.length > 0 && html`<section class="${kind}"><h2>${title}</h2>${lines}</section>`;

function medicalNotes(say: Say, people: Person[]) {
  const lines = people.flatMap((person) => {
    const whose = nameAndAge(say, person);
    return person.medical ? html`${whose && html`<h3>${whose}</h3>`}${typed(person.medical)}` : [];
  });
  return section('medical', say('page.medical'), lines);
}

function occupants(say: Say, people: Person[]) {
  const lines = people.flatMap((person) => nameAndAge(say, person) ?? []);
  const title = say('page.people', { count: lines.length });
  return section(
    'people',
    title,
    lines.map((line) => html`<p>${line}</p>`),
  );
}

export function responderPage({ demo }: Settings, home: PublicView, language: Language): Page {
  const say = textsUnder(language, 'household:');
  const note = (kind: string, text: string | undefined) =>
    section(kind, say(`page.${kind}`), text ? [typed(text)] : []);
  const title = say('page.title');
  const sections = [
    medicalNotes(say, home.people),
    note('hazards', home.hazards),
    occupants(say, home.people),
    note('pets', home.pets),
    note('shutoffs', home.shutoffs),
    note('access_note', home.accessNote),
    note('address', home.address),
  ];
  const marks = [
    home.updatedAt && say('page.updated', { date: new Date(home.updatedAt) }),
    say('page.edition', { edition: home.edition }),
  ];
  // prettier-ignore
  const body = html`<h1>${title}</h1>${sections.some(Boolean) ? sections : html`<p>${say('page.nothing_shared')}</p>`}<footer><p>${marks.filter(Boolean).join(' · ')}</p><p>${say('page.caution')}</p></footer>`;
  return { language, title, demo, styles: STYLES, body };
}

/** The same for a revoked, a deleted and an unknown code. */
export function deadCodePage(settings: Settings, language: Language): Page {
  const say = textsUnder(language, 'household:');
  const title = say('dead_code.title');
  // prettier-ignore
  const body = html`<h1>${title}</h1><p>${say('dead_code.message')}</p>${dialButton(settings, language)}`;
  return { language, title, demo: settings.demo, body };
}
