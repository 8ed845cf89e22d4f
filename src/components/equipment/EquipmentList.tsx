import { router, useLocalSearchParams } from 'expo-router';
import Cog from 'lucide-react-native/icons/cog';
import Cylinder from 'lucide-react-native/icons/cylinder';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { QueryContent } from '@/components/query/QueryContent';
import { Row } from '@/components/ui/Row';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useEquipment } from '@/hooks/fleet/useEquipment';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { countDecimals, type Unit } from '@/utils/format/quantityFormat';
import { DeviceRow } from './DeviceRow';
import { DeviceSheet } from './DeviceSheet';
import { EquipmentSection } from './EquipmentSection';

type EquipmentListProps = { vessel: Schema<'Dashboard'> };

/** The route parameter `sheet=device` opens the sheet of the first active device. */
export function EquipmentList({ vessel }: EquipmentListProps): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const { sheet } = useLocalSearchParams<{ sheet?: string }>();
  const equipmentQuery = useEquipment(vessel.id);
  const activeDevice = equipmentQuery.data?.devices.find((device) => !device.revoked);
  const formatAsEntered = (value: number, unit: Unit): string =>
    formatQuantity(value, unit, countDecimals(value)).text;
  const openForm = (path: string): void => router.push(`/vessels/${vessel.id}/${path}`);

  return (
    <QueryContent query={equipmentQuery} skeletonHeights={[170, 170, 120]}>
      {({ tanks, engines, devices }) => (
        <ScrollContent onRefresh={equipmentQuery.refetch}>
          <EquipmentSection
            title={t('equipment.tanks')}
            emptyMessage={t('equipment.tank.empty')}
            addLabel={t('equipment.tank.add')}
            onAdd={() => openForm('tank')}
          >
            {tanks.map((tank) => (
              <Row
                key={tank.id}
                icon={Cylinder}
                title={tank.name}
                subtitle={t('equipment.tank.summary', {
                  capacity: formatAsEntered(tank.capacity_m3, 'm3'),
                  lowLevel: formatAsEntered(tank.low_pct, 'percent'),
                })}
                onPress={() => openForm(`tank?tankId=${tank.id}`)}
              />
            ))}
          </EquipmentSection>
          <EquipmentSection
            title={t('equipment.engines')}
            emptyMessage={t('equipment.engine.empty')}
            addLabel={t('equipment.engine.add')}
            onAdd={() => openForm('engine')}
          >
            {engines.map((engine) => (
              <Row
                key={engine.id}
                icon={Cog}
                title={engine.name}
                subtitle={t('equipment.engine.summary', {
                  power: formatAsEntered(engine.rated_kw, 'kw'),
                  maxFlow: formatAsEntered(engine.max_flow_lph, 'lph'),
                })}
                onPress={() => openForm(`engine?engineId=${engine.id}`)}
              />
            ))}
          </EquipmentSection>
          <EquipmentSection
            title={t('equipment.devices')}
            emptyMessage={t('equipment.device.empty')}
            addLabel={t('equipment.device.add')}
            onAdd={() => openForm('device')}
          >
            {devices.map((device) => (
              <DeviceRow key={device.id} vessel={vessel} device={device} />
            ))}
          </EquipmentSection>
          {sheet === 'device' && activeDevice && (
            <DeviceSheet
              vessel={vessel}
              device={activeDevice}
              onClose={() => router.setParams({ sheet: undefined })}
            />
          )}
        </ScrollContent>
      )}
    </QueryContent>
  );
}
