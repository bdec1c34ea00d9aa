// Hermes has no Intl.PluralRules, without which i18next applies English rules to every language.
import 'intl-pluralrules';

import {createInstance, type i18n as I18n} from 'i18next';

import type {Language} from '../api/types';
import {af} from './locales/af';
import {en} from './locales/en';
import {xh} from './locales/xh';
import {zu} from './locales/zu';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

/** Each language by its own name, whichever language the app is in. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  af: 'Afrikaans',
  zu: 'isiZulu',
  xh: 'isiXhosa',
};

export function createI18n(language: Language = 'en'): I18n {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: {
      en: {translation: en},
      af: {translation: af},
      zu: {translation: zu},
      xh: {translation: xh},
    },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show as entities.
    interpolation: {escapeValue: false},
  });
  return i18n;
}
