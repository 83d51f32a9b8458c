import { resettable } from '../resettable';

export const fakeLinking = resettable(() => ({ opened: [], canOpen: true, settingsOpened: 0 }));

export async function openURL(url) {
  if (!fakeLinking.canOpen) throw new Error('No app can open this address.');
  fakeLinking.opened.push(url);
  return true;
}

export const openSettings = async () => void fakeLinking.settingsOpened++;
export const createURL = (path) => `repairdispatch://${path}`;
export const getLinkingURL = () => null;
export const addEventListener = () => ({ remove: () => undefined });
