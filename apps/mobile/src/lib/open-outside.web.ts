/** In a new tab: leaving this one would stop its socket and its location. */
export async function openOutside(url: string) {
  const tab = window.open(url, '_blank');
  if (tab) tab.opener = null;
  return tab !== null;
}
