import { useLocales } from 'expo-localization';
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useAccount } from '@/hooks/account/useAccount';
import { FormatterContext, type Formatter } from '@/hooks/ui/useFormatter';
import { i18n } from '@/i18n';
import { resolveLocale } from '@/i18n/locale';
import { useSettingsStore } from '@/store/settingsStore';
import { createPositionFormatter } from '@/utils/format/positionFormat';
import { createQuantityFormatter } from '@/utils/format/quantityFormat';
import { createTimeFormatter } from '@/utils/time/timeFormat';

export function FormatterProvider({ children }: PropsWithChildren): ReactNode {
  const [phoneLocale] = useLocales();
  const { language: languageSetting, stockUnit } = useSettingsStore();
  const timeZone = useAccount().data?.company?.time_zone ?? 'UTC';

  const formatter = useMemo((): Formatter => {
    const locale = resolveLocale(languageSetting, phoneLocale);
    const t = i18n.getFixedT(locale.language);
    const quantityFormatter = createQuantityFormatter(locale.numberLocale, stockUnit, t);
    return {
      locale,
      ...quantityFormatter,
      ...createTimeFormatter(locale.dateLocale, timeZone, t),
      ...createPositionFormatter(quantityFormatter, t),
    };
  }, [languageSetting, phoneLocale, stockUnit, timeZone]);

  const { language } = formatter.locale;
  useEffect(() => void i18n.changeLanguage(language), [language]);

  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
