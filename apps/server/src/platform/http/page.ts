import { createHash } from 'node:crypto';

import { Html, html } from '@repair/contract/html';
import type { Language } from '@repair/contract/languages';
import type { FastifyReply } from 'fastify';

import type { Settings } from '../settings';
import { translate } from '../texts';

export interface Page {
  language: Language;
  title: string;
  body: Html;
  /** This page's own CSS, which may use the variables below. */
  styles?: string;
  /** Runs inline, and may fetch from this server. The page must work without it. */
  script?: string;
  demo?: boolean;
}

const BASE_STYLES = `
:root{color-scheme:light dark;--page:#f6f7f9;--card:#fff;--text:#111827;--muted:#4b5563;--line:#d5dae2;--danger:#b91c1c;--danger-wash:#fef1f1;--success:#166534;--success-wash:#edfcf2;--warning:#92400e;--warning-wash:#fff4eb}
@media screen and (prefers-color-scheme:dark){:root{--page:#101828;--card:#1e2939;--text:#f5f5f5;--muted:#c4c9d1;--line:#475569;--danger:#fca5a5;--danger-wash:#42262d;--success:#86efac;--success-wash:#1c2b21;--warning:#fecdaa;--warning-wash:#412f23}}
*{box-sizing:border-box}
body{margin:0 auto;max-width:40rem;padding:1rem;background:var(--page);color:var(--text);font:1.125rem/1.4 system-ui,sans-serif;overflow-wrap:anywhere}
h1{font-size:1.75rem;line-height:1.2;margin:.5rem 0}
.demo{margin:0 0 .5rem;color:var(--muted);font-size:.875rem}
.button{display:block;width:100%;padding:1rem;border:0;border-radius:.75rem;background:#334155;color:#fff;font:inherit;font-weight:600;text-align:center;text-decoration:none}
.button.danger{background:#dc2626}
@page{margin:15mm}
@media print{:root{--page:#fff;--text:#000;--muted:#333;--line:#777}body{max-width:none;padding:0}}`;

const POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'self'; base-uri 'none'; frame-ancestors 'self'";

const headersFor = ({ script }: Page) => ({
  'cache-control': 'no-store',
  'x-robots-tag': 'noindex, nofollow',
  'content-security-policy': script
    ? `${POLICY}; connect-src 'self'; script-src 'sha256-${createHash('sha256').update(script).digest('base64')}'`
    : POLICY,
});

/** A whole document in one request: no script, font or image to fetch. */
export const renderPage = ({ language, title, body, styles = '', script, demo }: Page) =>
  // prettier-ignore
  html`<!doctype html><html lang="${language}"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"><title>${title}</title><link rel="icon" href="data:,"><style>${new Html(BASE_STYLES + styles)}</style></head><body><main>${demo && html`<p class="demo">${translate(language, 'common:demo_notice')}</p>`}${body}</main>${script && new Html(`<script>${script}</script>`)}</body></html>`
    .markup;

export const dialButton = ({ emergencyNumber: number }: Settings, language: Language) =>
  // prettier-ignore
  html`<a class="button danger" href="tel:${number}">${translate(language, 'common:call_emergency', { number })}</a>`;

export const sendPage = (reply: FastifyReply, page: Page) =>
  reply.headers(headersFor(page)).type('text/html; charset=utf-8').send(renderPage(page));
