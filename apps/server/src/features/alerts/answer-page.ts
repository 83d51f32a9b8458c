import {
  type AlertPlace,
  answer,
  coordinatesOf,
  emergencyCalled,
  mapLink,
  type ReceivedAlert,
} from '@repair/contract/alerts';
import { html } from '@repair/contract/html';
import type { Language } from '@repair/contract/languages';

import { MINUTE } from '#platform/clock';
import type { Context } from '#platform/context';
import type { Page } from '#platform/http/page';
import { textsUnder, translate } from '#platform/texts';

import type { KnownContact } from './contacts';
import { describeAge } from './wording';

const STYLES = `
header,section{margin:0 0 .75rem;padding:1rem;border-radius:.75rem}
header{color:#fff;background:#2a7948}
header.help_needed{background:#c81e1e}
section{background:var(--card);border:1px solid var(--line)}
header h1{margin:0 0 .25rem}
h2{margin:0 0 .25rem;font-size:.9375rem;color:var(--muted)}
p,ul,blockquote{margin:0}
blockquote{margin-top:.75rem;padding-left:.75rem;border-left:3px solid #fff;white-space:pre-line}
ul{padding-left:1.25rem}
.standing,p+h2{margin-top:.75rem}
.standing{font-weight:600}
.address{font-size:1.25rem;font-weight:700;line-height:1.25}
.quiet,footer{color:var(--muted);font-size:.9375rem}
button+.quiet{margin-top:.5rem}
button,.button{display:flex;align-items:center;justify-content:center;gap:.5rem;width:100%;min-height:3.5rem;margin-top:.5rem;padding:.5rem;border:1px solid var(--muted);border-radius:.75rem;background:none;color:var(--text);font:inherit;font-weight:600;text-decoration:none;cursor:pointer}
button:active,.button:active{opacity:.7}
button.main{background:var(--text);border-color:var(--text);color:var(--page)}
.button.call{border:2px solid;color:var(--danger)}
button[aria-pressed=true]{border:2px solid;background:var(--success-wash);color:var(--success)}
[aria-pressed=true]:before{content:"✓"}
footer{padding:.5rem 0}
footer button{min-height:3rem;font-weight:400}`;

// Not a reload: on a weak signal, one that failed would take the address off the screen.
const KEEP_CURRENT = `let shown=document.querySelector('main').innerHTML;
(function next(){setTimeout(async()=>{try{
const reply=await fetch(location.href);
const fresh=new DOMParser().parseFromString(await reply.text(),'text/html'),main=fresh.querySelector('main');
if((reply.ok||reply.status==404)&&main.innerHTML!=shown){shown=main.innerHTML;document.title=fresh.title;document.querySelector('main').replaceWith(main)}
}catch{}next()},4000)})()`;

const pageTexts = (language: Language) => textsUnder(language, 'alerts:page.');

function describePlace(language: Language, place: AlertPlace | null) {
  const say = pageTexts(language);
  if (!place) return html`<p>${say('no_place')}</p>`;
  const coordinates = coordinatesOf(place);
  return html`<h2>
      ${say(`place.${place.source}`, { age: describeAge(language, place.ageSeconds) })}
    </h2>
    <p class="address">${place.address ?? coordinates}</p>
    ${place.address && coordinates && html`<p class="quiet">${coordinates}</p>`}
    ${
      place.homeAddress &&
      html`<h2>${say('home')}</h2>
        <p class="address">${place.homeAddress}</p>`
    }
    <a class="button" href="${mapLink(place)}" rel="noreferrer">${say('map')}</a>`;
}

function helpSections(language: Language, { myAnswer, otherAnswers, senderName }: ReceivedAlert) {
  const say = pageTexts(language);
  const buttons = answer.options.map(
    (option) =>
      html`<button
        name="answer"
        value="${option}"
        aria-pressed="${String(option === myAnswer)}"
        class="${option === 'on_it' && !myAnswer && 'main'}"
      >
        ${say(`answer.${option}`)}
      </button>`,
  );
  const others = otherAnswers.map(
    (other) =>
      html`<li>
        ${translate(language, `alerts:answers.${other.answer}`, { name: other.label })}
      </li>`,
  );
  return html`<section id="answer">
      <h2>${say('answer_prompt')}</h2>
      <form method="post">
        ${buttons}
        ${myAnswer && html`<p class="quiet">${say('answer_seen', { name: senderName })}</p>`}
      </form>
    </section>
    <section>
      <h2>${say('others')}</h2>
      ${
        others.length > 0
          ? html`<ul>
              ${others}
            </ul>`
          : html`<p>${say('no_answers')}</p>`
      }
    </section>`;
}

export function answerPage(
  { settings }: Context,
  alert: ReceivedAlert,
  contact: KnownContact,
  language: Language,
): Page {
  const say = pageTexts(language);
  const name = alert.senderName;
  const title = translate(
    language,
    `alerts:headlines.${alert.allClear ? 'all_clear' : alert.status}`,
    {
      name,
    },
  );
  const age = describeAge(language, alert.ageSeconds);
  const number = settings.emergencyNumber;
  const texts = contact.opted_out ? 'allow' : 'stop';
  const body = html`<header class="${alert.status}">
      <h1>${title}</h1>
      <p>${say(alert.ageSeconds < MINUTE ? 'sent_now' : 'sent_ago', { age })}</p>
      ${alert.note && html`<blockquote dir="auto">${alert.note}</blockquote>`}
      ${alert.open && html`<p class="standing">${say(emergencyCalled(alert) ? 'called' : 'not_called')}</p>`}
      ${alert.allClear && html`<p class="standing">${say('over')}</p>`}
    </header>
    <section>
      ${describePlace(language, alert.place)}
      ${alert.open && html`<a class="button call" href="tel:${number}">${say('call', { number })}</a>`}
    </section>
    ${alert.open && helpSections(language, alert)}
    <footer id="texts">
      <p>${say(contact.opted_out ? 'texts_stopped' : 'why', { name })}</p>
      <form method="post">
        <button name="texts" value="${texts}">${say(`${texts}_texts`)}</button>
      </form>
    </footer>`;
  return { language, title, body, styles: STYLES, script: KEEP_CURRENT, demo: settings.demo };
}
