import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { BrandMark } from './BrandMark';

/** In a shorter window the stacked layout pushes the buttons for new users off the screen. */
const MIN_STACKED_WINDOW_HEIGHT = 740;

export function BrandHeader(): ReactNode {
  const { t } = useTranslation();
  const isStacked = useWindowDimensions().height >= MIN_STACKED_WINDOW_HEIGHT;
  return (
    <View className={clsx('gap-2', isStacked ? 'pb-3 pt-12' : 'pt-3')}>
      <View className={isStacked ? 'gap-5' : 'flex-row items-center gap-4 pb-1'}>
        <BrandMark />
        <Text role="heading" variant="display" allowFontScaling={false}>
          {t('common.appName')}
        </Text>
      </View>
      <Text variant="lead" color="muted">
        {t('auth.tagline')}
      </Text>
    </View>
  );
}
