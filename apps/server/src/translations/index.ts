import type { Language } from '@repair/contract/languages';
import type { ResourceLanguage } from 'i18next';

import { english } from './en/index';
import { spanish } from './es/index';

export const translations: Record<Language, ResourceLanguage> = { en: english, es: spanish };
