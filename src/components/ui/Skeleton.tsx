import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const MIN_HEIGHT_WITH_BODY = 110;

type SkeletonProps = {
  /** The heights of the cards that the loaded screen shows. */
  cardHeights: number[];
};

export function Skeleton({ cardHeights }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {cardHeights.map((height, index) => (
        <View
          key={index}
          className="gap-3 overflow-hidden rounded-card bg-card p-4"
          style={{ height }}
        >
          <View className="h-4 w-2/5 rounded-badge bg-inset" />
          <View className="h-3 w-3/5 rounded-badge bg-inset" />
          {height >= MIN_HEIGHT_WITH_BODY && (
            <View className="mt-1 flex-1 rounded-control bg-inset" />
          )}
        </View>
      ))}
    </View>
  );
}
