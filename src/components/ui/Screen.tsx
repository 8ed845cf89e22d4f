import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_GAP } from '@/theme/tokens';
import { goBack } from '@/utils/navigation';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The header does not scroll, so it grows less than the content. */
const MAX_HEADER_FONT_SCALE = 1.3;

type ScreenProps = PropsWithChildren<{
  /** `tab` has a large title; `stack` has a back button. */
  variant?: 'tab' | 'stack';
  title: string;
  subtitle?: ReactNode;
  action?: ReactNode;
}>;

/** A header above full-width content, which brings its own gutters. */
export function Screen({
  variant = 'stack',
  title,
  subtitle,
  action,
  children,
}: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1 gap-3 bg-background" style={{ paddingTop: insets.top + CARD_GAP }}>
      <View className="min-h-12 flex-row items-center gap-3 px-4">
        {variant === 'stack' && (
          <IconButton icon={ChevronLeft} label={t('common.back')} onPress={goBack} />
        )}
        <View className="flex-1">
          <Text
            role="heading"
            variant={variant === 'tab' ? 'display' : 'title'}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {title}
          </Text>
          {typeof subtitle === 'string' ? (
            <Text variant="caption" color="muted" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
        </View>
        {action}
      </View>
      {children}
    </View>
  );
}
