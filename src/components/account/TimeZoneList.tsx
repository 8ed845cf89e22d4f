import Search from 'lucide-react-native/icons/search';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import { OptionRow } from '@/components/ui/OptionRow';
import { formatUtcOffset, getCityName } from '@/utils/time/timeZones';

type TimeZoneListProps = {
  timeZones: Schema<'TimeZone'>[];
  /** Listed first. */
  selectedName: string;
  onSelect: (timeZone: Schema<'TimeZone'>) => void;
};

export function TimeZoneList({ timeZones, selectedName, onSelect }: TimeZoneListProps): ReactNode {
  const { t } = useTranslation();

  function renderRow(timeZone: Schema<'TimeZone'>): ReactElement {
    const { name, long_name: longName } = timeZone;
    const utcOffset = formatUtcOffset(timeZone.utc_offset_minutes);
    return (
      <OptionRow
        key={name}
        label={getCityName(name)}
        description={longName ? `${utcOffset} · ${longName}` : utcOffset}
        isSelected={name === selectedName}
        requiresConnection
        onPress={() => onSelect(timeZone)}
      />
    );
  }

  const rows = [
    ...timeZones.filter(({ name }) => name === selectedName),
    ...timeZones.filter(({ name }) => name !== selectedName),
  ].map(renderRow);
  const emptyState = rows.length === 0 && (
    <EmptyState
      icon={Search}
      title={t('account.timeZone.noMatchTitle')}
      message={t('account.timeZone.noMatchMessage')}
    />
  );

  return <GroupedList groups={[{ rows }]} footer={emptyState} />;
}
