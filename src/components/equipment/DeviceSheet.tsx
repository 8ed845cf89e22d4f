import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { withId } from '@/api/client';
import type { Schema } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { CodeBlock } from '@/components/ui/CodeBlock';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { ValueRow } from '@/components/ui/ValueRow';
import { useApiMutation } from '@/hooks/query/useApiMutation';
import { useDisclosure } from '@/hooks/ui/useDisclosure';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { describeDeviceError, findCurrentError } from '@/utils/equipment/deviceErrors';
import { IngestAddress } from './IngestAddress';
import { SampleRequestButton } from './SampleRequestButton';

type DeviceSheetProps = {
  vessel: Schema<'Dashboard'>;
  device: Schema<'Device'>;
  onClose: () => void;
};

export function DeviceSheet({ vessel, device, onClose }: DeviceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatter();
  const revokeSheet = useDisclosure();
  const revokeDevice = useApiMutation((api) => api.POST('/devices/{id}/revoke', withId(device.id)));
  const { serial, last_post: lastPost, last_error: lastError } = device;

  if (revokeSheet.isOpen) {
    return (
      <ConfirmSheet
        title={t('equipment.device.revokeTitle', { serial })}
        message={t('equipment.device.revokeMessage')}
        confirmLabel={t('equipment.device.revokeConfirm')}
        onConfirm={revokeDevice.mutateAsync}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={serial}
      message={t(device.revoked ? 'equipment.device.revokedMessage' : 'equipment.device.linkedTo', {
        name: vessel.name,
      })}
      onClose={onClose}
    >
      <RowGroup variant="plain">
        <ValueRow
          label={t('equipment.device.lastPost')}
          value={lastPost ? formatDayAndTime(lastPost) : t('equipment.device.none')}
        />
        <ValueRow
          label={t('equipment.device.lastError')}
          value={lastError ? formatDayAndTime(lastError.occurred_at) : t('equipment.device.none')}
        />
      </RowGroup>
      {lastError && (
        <>
          <Banner
            tone={findCurrentError(device) ? 'warning' : 'muted'}
            message={describeDeviceError(lastError, t)}
          />
          <CodeBlock text={lastError.detail} />
        </>
      )}
      {!device.revoked && (
        <>
          <IngestAddress />
          <SampleRequestButton vessel={vessel} serial={serial} />
          <Button
            label={t('equipment.device.revoke')}
            variant="plainDestructive"
            requiresConnection
            onPress={revokeSheet.open}
          />
        </>
      )}
    </Sheet>
  );
}
