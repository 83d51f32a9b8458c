/** Runs in the page. Lists what is cut off, covered or not meant to be read, in the top layer. */
export function findFaults() {
  const RAW = /\b[a-z]+_[a-z_]+\b|[\da-f]{8}-[\da-f]{4}-|\{\{|\b(undefined|null|NaN)\b/;
  const LEAST_SCROLLING_HEIGHT = 120;
  const layer = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const faults = new Set<string>();

  const isWithin = (element, test) =>
    element !== null && (test(getComputedStyle(element)) || isWithin(element.parentElement, test));
  const scrollsDown = (style) => style.overflowY === 'auto';
  const scrollsAcross = (style) => style.overflowX === 'auto';

  for (const element of layer.querySelectorAll('*')) {
    if (!element.checkVisibility() || element.closest('svg, [aria-hidden=true], [aria-live]'))
      continue;
    const box = element.getBoundingClientRect();
    if (box.width <= 1 || box.height <= 1) continue;
    const style = getComputedStyle(element);
    const name = element.ariaLabel ?? element.textContent;
    const note = (fault) => faults.add(`${fault}: ${name.slice(0, 50)}`);
    const isText = [...element.childNodes].some((node) => node instanceof Text && node.data.trim());
    const isControl = element.matches('[role=button], [role=tab], button, input, textarea');

    if ((isText || isControl) && !isWithin(element, scrollsAcross)) {
      if (box.left < -1 || box.right > innerWidth + 1) note('Off the side');
    }
    if (isText) {
      if (RAW.test(element.textContent)) note('Raw text');
      const isShortened = style.textOverflow === 'ellipsis';
      if (!isShortened && element.scrollWidth > element.clientWidth + 1) note('Clipped');
      const letters = box.width / parseFloat(style.fontSize);
      if (element.textContent.length > 3 && letters < 3 && box.height > box.width * 2)
        note('Squeezed');
      const parent = element.parentElement.getBoundingClientRect();
      if (style.position !== 'absolute' && box.right > parent.right + 2) note('Spills over');
    }
    if (isControl && location.pathname.startsWith('/app') && !isWithin(element, scrollsDown)) {
      const onTop = document.elementFromPoint(box.x + box.width / 2, box.y + box.height / 2);
      if (box.bottom > innerHeight + 1 || !element.contains(onTop)) note('Covered');
    }
    const hasMore = scrollsDown(style) && element.scrollHeight > element.clientHeight + 1;
    if (hasMore && !isControl && box.height < LEAST_SCROLLING_HEIGHT) note('No room to scroll');
  }
  return [...faults];
}
