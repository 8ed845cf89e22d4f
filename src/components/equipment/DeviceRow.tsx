import Router from 'lucide-react-native/icons/router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useCurrentTime } from '@/hooks/ui/useCurrentTime';
import { useDisclosure } from '@/hooks/ui/useDisclosure';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { describeDeviceError, findCurrentError } from '@/utils/equipment/deviceErrors';
import { MS_PER_SECOND } from '@/utils/time/instants';
import { DeviceSheet } from './DeviceSheet';

type DeviceRowProps = { vessel: Schema<'Dashboard'>; device: Schema<'Device'> };

export function DeviceRow({ vessel, device }: DeviceRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatAge, formatInstant } = useFormatter();
  const nowMs = useCurrentTime(MS_PER_SECOND);
  const detailSheet = useDisclosure();
  const error = findCurrentError(device);
  const activeTone = error ? 'warning' : 'accent';

  return (
    <>
      <Row
        icon={Router}
        tone={device.revoked ? 'muted' : activeTone}
        title={device.serial}
        subtitle={
          device.last_post
            ? t('equipment.device.lastPostAge', { age: formatAge(device.last_post, nowMs) })
            : t('equipment.device.neverPosted')
        }
        accessory={device.revoked && <Badge tone="muted" label={t('equipment.device.revoked')} />}
        onPress={detailSheet.open}
      >
        {error && (
          <Text
            variant="caption"
            color="warning"
          >{`${formatInstant(error.occurred_at)} · ${describeDeviceError(error, t)}`}</Text>
        )}
      </Row>
      {detailSheet.isOpen && (
        <DeviceSheet vessel={vessel} device={device} onClose={detailSheet.close} />
      )}
    </>
  );
}
