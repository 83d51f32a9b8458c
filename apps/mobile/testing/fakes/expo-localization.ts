export const getLocales = () => [{ languageCode: 'en', languageTag: 'en-US', regionCode: 'US' }];
export const getCalendars = () => [{ uses24hourClock: false, timeZone: 'UTC' }];
