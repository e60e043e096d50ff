import { createInstance } from 'i18next';
import { account } from './en/account';
import { booking } from './en/booking';
import { common } from './en/common';
import { garage } from './en/garage';
import { home } from './en/home';
import { jobs } from './en/jobs';
import { media } from './en/media';
import { quotes } from './en/quotes';
import { serviceBook } from './en/serviceBook';
import { staff } from './en/staff';

const en = { account, booking, common, garage, home, jobs, media, quotes, serviceBook, staff };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();

// Hermes has no Intl.PluralRules. For a bare 'en', i18next then picks `_one` and `_other` itself.
void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React draws strings as text, so escaping them would show the entities.
  interpolation: { escapeValue: false },
});

export const t = i18n.t;
