import type { Household, PublicField } from '@repair/contract/household';
import { type Person, pickFacts } from '@repair/contract/household-facts';
import { Html, html } from '@repair/contract/html';
import { toString as drawQr } from 'qrcode';

import { formatDate } from '@/lib/format';
import { i18n } from '@/lib/i18n';

const t = i18n.getFixedT(null, 'household');

// Paper has no theme. Lines, not fills, because printers drop backgrounds.
const STYLES = `
@page{margin:15mm}
body{margin:0;background:#fff;color:#000;font:13pt/1.35 system-ui,sans-serif;overflow-wrap:anywhere}
h1,h2,p,figure{margin:0}
h1{font-size:22pt;line-height:1.1}
svg{display:block;width:100%}
figure{text-align:center;font-size:10pt}
.sticker{width:86mm;margin:10mm auto;padding:5mm;border:1.5mm solid #c00;border-radius:5mm;text-align:center}
.sticker h1{color:#c00;text-transform:uppercase}
header{display:flex;gap:6mm;align-items:center;margin-bottom:4mm}
header div{flex:1}
header h1{margin-bottom:2mm;font-size:28pt}
header figure{width:52mm}
section{margin-bottom:3mm;padding:3mm 4mm;border:.3mm solid #777;border-radius:2mm;break-inside:avoid}
section p{font-size:15pt;white-space:pre-line}
h2{font-size:11pt;text-transform:uppercase;letter-spacing:.04em}
.medical,.hazards{border:1mm solid #c00;font-weight:700}`;

async function codeFigure({ qrUrl, qrEdition: edition }: Household, caption: string) {
  const code = new Html(await drawQr(qrUrl, { type: 'svg' }));
  // prettier-ignore
  return html`<figure>${code}<p>${caption}</p><p><b>${t('qr.edition', { edition })}</b></p></figure>`;
}

const toDocument = (body: Html) =>
  // prettier-ignore
  html`<!doctype html><html lang="${i18n.resolvedLanguage}"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${t('paper.title')}</title><style>${new Html(STYLES)}</style></head><body>${body}</body></html>`
    .markup;

const demoLine = (demo: boolean) => demo && html`<p><small>${i18n.t('demo_notice')}</small></p>`;

/** Only the code: nothing on it says anything about the household. */
export async function doorSticker(home: Household, demo: boolean) {
  const figure = await codeFigure(home, t('paper.scan'));
  return toDocument(
    html`<div class="sticker">
      <h1>${t('paper.title')}</h1>
      ${figure}${demoLine(demo)}
    </div>`,
  );
}

function nameAndAge({ name, ageBand }: Person) {
  const age = ageBand && t(`age_bands.${ageBand}`);
  return name && age ? t('profile.person', { name, age }) : (name ?? age);
}

function medicalLine(person: Person) {
  const [whose, note] = [nameAndAge(person), person.medical];
  return whose && note ? t('paper.medical_note', { whose, note }) : note;
}

/** The code, with the chosen fields as text for when there is no signal. */
export async function indoorSheet(home: Household, chosen: PublicField[], demo: boolean) {
  const facts = pickFacts(home, chosen);
  const sections = (
    [
      ['medical', facts.people.map(medicalLine)],
      ['hazards', [facts.hazards]],
      ['occupants', facts.people.map(nameAndAge)],
      ['pets', [facts.pets]],
      ['shutoffs', [facts.shutoffs]],
      ['accessNote', [facts.accessNote]],
    ] as const
  ).map(
    ([field, lines]) =>
      lines.some(Boolean) &&
      html`<section class="${field}">
        <h2>${t(`fields.${field}`)}</h2>
        ${lines.map((line) => line && html`<p dir="auto">${line}</p>`)}
      </section>`,
  );
  const figure = await codeFigure(home, t('paper.scan_for_latest'));
  return toDocument(
    html`<header>
        <div>
          <h1>${t('paper.title')}</h1>
          ${facts.address && html`<p><b>${facts.address}</b></p>`}
          ${facts.updatedAt && html`<p>${t('paper.updated', { date: formatDate(facts.updatedAt) })}</p>`}
          <p>${t('paper.printed', { date: formatDate(Date.now()) })}</p>
          ${demoLine(demo)}
        </div>
        ${figure}
      </header>
      ${sections}`,
  );
}
