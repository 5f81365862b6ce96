import {createFormat} from '../../src/domain/createFormat';
import {translate} from '../../src/locales/i18n';

const MARKS = {
  'en-US': ['.', ',', 'USD'],
  'en-GB': ['.', ',', 'GBP'],
  'en-IN': ['.', ',', 'INR'],
  'en-ZA': [',', '\u00a0', 'ZAR'],
  'ur-PK': ['.', ',', 'PKR'],
  'de-DE': [',', '.', 'EUR'],
  'de-CH': ['.', '’', 'CHF'],
  'fr-FR': [',', '\u202f', 'EUR'],
  'es-MX': ['.', ',', 'MXN'],
  'es-PE': ['.', ',', 'PEN'],
  'pt-BR': [',', '.', 'BRL'],
  'sv-SE': [',', '\u00a0', 'SEK'],
  'pl-PL': [',', '\u00a0', 'PLN'],
  'ru-RU': [',', '\u00a0', 'RUB'],
  'tr-TR': [',', '.', 'TRY'],
  'id-ID': [',', '.', 'IDR'],
  'ar-KW': ['٫', '٬', 'KWD'],
  'fa-IR': ['٫', '٬', 'IRR'],
  'bn-BD': ['.', ',', 'BDT'],
  'th-TH': ['.', ',', 'THB'],
  'ja-JP': ['.', ',', 'JPY'],
  'zh-CN': ['.', ',', 'CNY'],
};

export const LOCALE_TAGS = Object.keys(MARKS);

export const localeOf = tag => ({
  decimal: MARKS[tag][0],
  group: MARKS[tag][1],
  country: tag.slice(-2),
  uses24HourClock: tag !== 'en-US',
});

export const currencyOf = tag => MARKS[tag][2];

export const formatIn = tag => createFormat(localeOf(tag), translate);
