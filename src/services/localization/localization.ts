import { createInstance, type i18n } from 'i18next';

import type { Device } from '../../types/platform';
import { createFormatter, type Formatter } from './formatter';
import { ENGLISH_TRANSLATIONS } from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof ENGLISH_TRANSLATIONS;
  }
}

export function createLocalization(device: Device): { i18n: i18n; formatter: Formatter } {
  const instance = createInstance();
  void instance.init({
    lng: 'en',
    defaultNS: 'common',
    resources: { en: ENGLISH_TRANSLATIONS },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  const formatter = createFormatter(device, instance);
  // `{{count, number}}` follows the device's locale, which can differ from the text's language.
  instance.services.formatter?.add('number', (value: number) => formatter.formatNumber(value));
  return { i18n: instance, formatter };
}
