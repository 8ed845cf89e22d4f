import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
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
  const params = useLocalSearchParams<{ section?: string }>();
  const section = SECTIONS.find((name) => name === params.section) ?? 'service';
  const selectSection = (name: string): void => router.setParams({ section: name });

  return (
    <View className="flex-1 gap-3">
      <View className="px-4">
        <SegmentedControl
          options={SECTIONS.map((value) => ({ value, label: t(`maintenance.sections.${value}`) }))}
          selectedValue={section}
          onSelect={selectSection}
        />
      </View>
      {section === 'service' && (
        <ServiceList vesselId={vessel.id} onSelectSection={selectSection} />
      )}
      {section === 'anomalies' && <AnomalyList vesselId={vessel.id} />}
      {section === 'notes' && <NoteList vesselId={vessel.id} />}
    </View>
  );
}
