import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { AnomalyList } from './AnomalyList';
import { NoteList } from './NoteList';
import { ServiceList } from './ServiceList';

const SECTIONS = ['service', 'anomalies', 'notes'] as const;

type MaintenanceTabProps = { vessel: Schema<'Dashboard'> };

export function MaintenanceTab({ vessel }: MaintenanceTabProps): ReactNode {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('service');
  return (
    <View className="flex-1 gap-3">
      <View className="px-4">
        <SegmentedControl
          options={SECTIONS.map((value) => ({ value, label: t(`maintenance.sections.${value}`) }))}
          selectedValue={section}
          onSelect={setSection}
        />
      </View>
      {section === 'service' && <ServiceList vesselId={vessel.id} onSelectSection={setSection} />}
      {section === 'anomalies' && <AnomalyList vesselId={vessel.id} />}
      {section === 'notes' && <NoteList vesselId={vessel.id} />}
    </View>
  );
}
