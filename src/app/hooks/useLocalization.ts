import { useCalendars, useLocales, type Locale } from 'expo-localization';
import type { i18n } from 'i18next';
import { createContext, use, useEffect, useMemo, useState } from 'react';

import { createI18n, LANGUAGES, type Language } from '../../locales/i18n';
import { createFormatter, type Formatter } from '../lib/createFormatter';

export const FormatterContext = createContext<Formatter | null>(null);

export function useFormatter(): Formatter {
  const formatter = use(FormatterContext);
  if (!formatter) throw new Error('useFormatter was called outside FormatterContext');
  return formatter;
}

export function findLanguage(locales: Locale[]): Language {
  for (const { languageCode } of locales) {
    const language = LANGUAGES.find((supported) => supported === languageCode);
    if (language) return language;
  }
  return 'en';
}

/** Follows the device's language, region, clock style and time zone. */
export function useLocalization(): { i18next: i18n; formatter: Formatter } {
  const locales = useLocales();
  const [{ uses24hourClock, timeZone }] = useCalendars();
  const language = findLanguage(locales);
  const { regionCode } = locales[0];
  const [i18next] = useState(() => createI18n(language));

  useEffect(() => {
    if (i18next.language !== language) void i18next.changeLanguage(language);
  }, [i18next, language]);

  const formatter = useMemo(
    () =>
      createFormatter(i18next.getFixedT(language), {
        localeTag: regionCode ? `${language}-${regionCode}` : language,
        uses24HourClock: uses24hourClock,
      }),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- a DateTimeFormat keeps the time zone of its creation
    [i18next, language, regionCode, uses24hourClock, timeZone],
  );

  return { i18next, formatter };
}
