import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import currencies from './en/currencies.json';
import measures from './en/measures.json';
import presets from './en/presets.json';
import problems from './en/problems.json';
import screens from './en/screens.json';

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: {
    en: {
      translation: {
        ...screens,
        ...problems,
        ...measures,
        currency: currencies,
        preset: presets,
      },
    },
  },
  // React shows text as text, and the production sheet escapes its own.
  interpolation: {escapeValue: false},
  initAsync: false,
});

export const translate = i18next.t.bind(i18next);
