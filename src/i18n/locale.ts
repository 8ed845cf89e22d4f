import type { Locale as PhoneLocale } from 'expo-localization';
import { getSeparators, type NumberInputFormat } from '@/utils/format/numberInput';
import { LANGUAGES, type Language } from '.';

export type AppLocale = {
  language: Language;
  numberLocale: string;
  dateLocale: string;
  numberInput: NumberInputFormat;
  /** Decides the CSV delimiter, because spreadsheets follow the phone and not the app. */
  hasPhoneDecimalComma: boolean;
};

/** Numbers follow the phone unless the user chose another language. Month names follow the language. */
export function resolveLocale(setting: Language | 'system', phoneLocale: PhoneLocale): AppLocale {
  const phoneLanguage = phoneLocale.languageTag.split('-')[0];
  const systemLanguage = LANGUAGES.find((language) => language === phoneLanguage) ?? 'en';
  const language = setting === 'system' ? systemLanguage : setting;
  const numberLocale = language === systemLanguage ? phoneLocale.languageTag : language;

  const separators = getSeparators(numberLocale);
  const phoneDecimal = phoneLocale.decimalSeparator ?? separators.decimal;
  return {
    language,
    numberLocale,
    // Ships' logs put the day before the month in every region.
    dateLocale: language === 'en' ? 'en-GB' : language,
    numberInput: { ...separators, matchesPhone: separators.decimal === phoneDecimal },
    hasPhoneDecimalComma: phoneDecimal === ',',
  };
}
