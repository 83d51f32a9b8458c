import { readFileSync } from 'node:fs';

const manual = readFileSync(new URL('../../../docs/operating.md', import.meta.url), 'utf8');

/** The code blocks under a heading of the operator's manual, so that tests run what it says. */
export function blocksUnder(heading) {
  const section = manual.split(/^#{2,} /m).find((text) => text.startsWith(`${heading}\n`));
  return [...section.matchAll(/^```\w+\n([^]*?)^```/gm)].map(([, code]) => code);
}
