import { DEFAULT_LANGUAGE, type Language, LANGUAGES } from '@repair/contract/languages';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { deviceStorage } from '@/lib/storage/backends';

export type LanguageChoice = Language | 'device';

/** It belongs to the device, so it outlasts a sign-out. */
export const useLanguageChoice = create(
  persist((): { choice: LanguageChoice } => ({ choice: 'device' }), {
    name: 'language',
    storage: createJSONStorage(() => deviceStorage),
  }),
);

export const chooseLanguage = (choice: LanguageChoice) => useLanguageChoice.setState({ choice });

/** The choice in Settings, else the first of the device's languages that the app speaks. */
export function wantedLanguage(): Language {
  const { choice } = useLanguageChoice.getState();
  if (choice !== 'device') return choice;
  const [first = DEFAULT_LANGUAGE] = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return first;
}

export const deviceRegion = () => getLocales()[0].regionCode ?? '';
