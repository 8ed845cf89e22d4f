import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { QueryContent } from '@/components/query/QueryContent';
import { SearchField } from '@/components/ui/SearchField';
import { useScreenQuery } from '@/hooks/query/useScreenQuery';
import { goBack } from '@/utils/navigation';
import { filterTimeZones } from '@/utils/time/timeZones';
import { TimeZoneList } from './TimeZoneList';
import { TimeZoneSheet } from './TimeZoneSheet';

type TimeZonePickerProps = { company: Schema<'Company'> };

export function TimeZonePicker({ company }: TimeZonePickerProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [newTimeZone, setNewTimeZone] = useState<Schema<'TimeZone'> | null>(null);
  const timeZonesQuery = useScreenQuery({
    queryKey: ['timeZones'],
    request: (api) => api.GET('/time-zones'),
  });

  function selectTimeZone(timeZone: Schema<'TimeZone'>): void {
    if (timeZone.name === company.time_zone) goBack();
    else setNewTimeZone(timeZone);
  }

  return (
    <>
      <View className="px-4">
        <SearchField
          label={t('account.timeZone.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <QueryContent query={timeZonesQuery} skeletonHeights={[72, 72, 72, 72, 72]}>
        {({ items }) => (
          <TimeZoneList
            // Each search starts at the top of its results.
            key={searchText}
            timeZones={filterTimeZones(items, searchText)}
            selectedName={company.time_zone}
            onSelect={selectTimeZone}
          />
        )}
      </QueryContent>
      {newTimeZone && <TimeZoneSheet timeZone={newTimeZone} onClose={() => setNewTimeZone(null)} />}
    </>
  );
}
