// Hermes has no Intl.PluralRules, which i18next needs for plurals.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as spanish from './es';

declare module 'i18next' {
  // Makes a missing key a type error.
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof spanish;
  }
}

void i18next.use(initReactI18next).init({
  lng: 'es-AR',
  resources: { 'es-AR': { ...spanish } },
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export const i18n = i18next;
