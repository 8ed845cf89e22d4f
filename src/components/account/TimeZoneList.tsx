import type { ListRenderItemInfo } from '@shopify/flash-list';
import { clsx } from 'clsx';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { OptionRow } from '@/components/ui/OptionRow';
import { formatUtcOffset, getCityName } from '@/utils/timeZones';

type TimeZone = Schema<'TimeZone'>;

type TimeZoneListProps = {
  timeZones: TimeZone[];
  /** Listed first. */
  selectedName: string;
  onSelect: (timeZone: TimeZone) => void;
};

export function TimeZoneList({ timeZones, selectedName, onSelect }: TimeZoneListProps): ReactNode {
  const { t } = useTranslation();
  const orderedTimeZones = [
    ...timeZones.filter(({ name }) => name === selectedName),
    ...timeZones.filter(({ name }) => name !== selectedName),
  ];

  function renderRow({ item, index }: ListRenderItemInfo<TimeZone>): ReactElement {
    const utcOffset = formatUtcOffset(item.utc_offset_minutes);
    return (
      <View
        className={clsx(
          'bg-card px-4',
          index === 0 && 'rounded-t-card',
          index === timeZones.length - 1 && 'rounded-b-card',
        )}
      >
        <View className={clsx('border-border', index > 0 && 'border-t')}>
          <OptionRow
            label={getCityName(item.name)}
            description={item.long_name ? `${utcOffset} · ${item.long_name}` : utcOffset}
            isSelected={item.name === selectedName}
            requiresConnection
            onPress={() => onSelect(item)}
          />
        </View>
      </View>
    );
  }

  return (
    <CardList
      data={orderedTimeZones}
      keyExtractor={({ name }) => name}
      renderItem={renderRow}
      ItemSeparatorComponent={null}
      ListEmptyComponent={
        <EmptyState
          icon={Search}
          title={t('account.timeZone.noMatchTitle')}
          message={t('account.timeZone.noMatchMessage')}
        />
      }
    />
  );
}
