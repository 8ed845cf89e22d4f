import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { AlertList } from './AlertList';

const STATUSES: Schema<'AlertStatus'>[] = ['open', 'acknowledged'];

type FilteredAlertListProps = { vesselId?: string };

/** The status filter above the alerts of one vessel, or of the fleet when `vesselId` is absent. */
export function FilteredAlertList({ vesselId }: FilteredAlertListProps): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<Schema<'AlertStatus'>>('open');
  return (
    <View className="flex-1 gap-3">
      <View className="px-4">
        <SegmentedControl
          options={STATUSES.map((value) => ({ value, label: t(`alerts.status.${value}`) }))}
          selectedValue={status}
          onSelect={setStatus}
        />
      </View>
      {/* The key resets the scroll position. */}
      <AlertList key={status} status={status} vesselId={vesselId} />
    </View>
  );
}
