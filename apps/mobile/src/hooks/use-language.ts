import { useEffect, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isWantedLanguageShown } from '@/lib/i18n';
import { setPageLanguage } from '@/lib/page-language';
import { within } from '@/lib/timing';
import { followLanguage, updateLanguage } from '@/services/language';

/** In an emergency, English is better than a blank page. */
const LONGEST_WAIT_MS = 5000;

/** Keeps the app in the wanted language. False while a browser first downloads it. */
export function useLanguage() {
  const { language } = useTranslation().i18n;
  const [isReady, setReady] = useState(isWantedLanguageShown);

  useEffect(() => followLanguage(), []);
  useLayoutEffect(() => setPageLanguage(language), [language]);
  useLayoutEffect(() => {
    if (!isReady) void within(LONGEST_WAIT_MS, updateLanguage()).then(() => setReady(true));
  }, [isReady]);
  return isReady;
}
