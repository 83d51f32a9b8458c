import type { Language } from '@repair/contract/languages';
import type { ResourceLanguage } from 'i18next';

import { es } from './es';

/** A phone has every language in its bundle; see the web twin. */
export const bundledLanguages: Partial<Record<Language, ResourceLanguage>> = { es };

export const downloadableLanguages: Partial<Record<Language, () => Promise<ResourceLanguage>>> = {};
