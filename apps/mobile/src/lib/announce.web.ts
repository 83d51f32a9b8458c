// A live region is spoken only if it was in the page before it changed.
const region = document.createElement('div');
region.id = 'announcer';
region.className = 'sr-only';
region.setAttribute('aria-live', 'polite');
document.body.append(region);

/** The words are a label, not text, so that searching the page does not find them twice. */
export function announce(text: string) {
  const notice = document.createElement('span');
  notice.setAttribute('role', 'img');
  notice.setAttribute('aria-label', text);
  region.replaceChildren(notice);
}

/** A browser speaks whatever has `role="alert"` by itself. */
export const announceAlert = () => undefined;
