import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { CodeBlock } from '@/components/ui/CodeBlock';
import { IconTile } from '@/components/ui/IconTile';
import { Sheet } from '@/components/ui/Sheet';
import { copyToClipboard } from '@/utils/clipboard';
import { IngestAddress } from './IngestAddress';
import { SampleRequestButton } from './SampleRequestButton';

type DeviceKeySheetProps = {
  vessel: Schema<'Dashboard'>;
  device: Schema<'RegisteredDevice'>;
  onClose: () => void;
};

export function DeviceKeySheet({
  vessel,
  device: { serial, device_key: deviceKey },
  onClose,
}: DeviceKeySheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      icon={<IconTile icon={KeyRound} tone="success" />}
      title={t('equipment.device.registered', { serial })}
      message={t('equipment.device.keyShownOnce')}
      isDismissible={false}
      onClose={onClose}
    >
      <CodeBlock text={deviceKey} />
      <Button
        label={t('equipment.device.copyKey')}
        icon={Copy}
        onPress={() => copyToClipboard(deviceKey, t('equipment.device.keyCopied'))}
      />
      <IngestAddress />
      <SampleRequestButton vessel={vessel} serial={serial} deviceKey={deviceKey} />
      <Button label={t('common.done')} variant="plain" onPress={onClose} />
    </Sheet>
  );
}
