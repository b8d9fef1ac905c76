import { createInstance } from 'i18next';
import { formatNumber } from '../utils/format.utils';
import en from './en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});

// Numbers follow the device's locale, like prices and dates, rather than the language of the strings.
i18n.services.formatter?.add('number', (value: number) => formatNumber(value));
