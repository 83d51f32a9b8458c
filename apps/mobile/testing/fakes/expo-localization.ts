import { resettable } from '../resettable';

export const fakeDevice = resettable(() => ({ locales: ['en-US'] }));

export const getLocales = () =>
  fakeDevice.locales.map((languageTag) => {
    const [languageCode, regionCode] = languageTag.split('-');
    return { languageTag, languageCode, regionCode };
  });
