import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/services/services';
import { copyToClipboard } from '@/utils/clipboard';
import { buildSampleRequest } from '@/utils/equipment/sampleRequest';

const KEY_PLACEHOLDER = 'YOUR_DEVICE_KEY';

type SampleRequestButtonProps = { vessel: Schema<'Dashboard'>; serial: string; deviceKey?: string };

export function SampleRequestButton({
  vessel,
  serial,
  deviceKey = KEY_PLACEHOLDER,
}: SampleRequestButtonProps): ReactNode {
  const { t } = useTranslation();
  const { apiBaseUrl } = useServices();

  function copySampleRequest(): Promise<void> {
    const request = buildSampleRequest({ apiBaseUrl, deviceKey, serial, vessel, now: new Date() });
    const message =
      deviceKey === KEY_PLACEHOLDER
        ? t('equipment.device.sampleCopiedWithoutKey', { placeholder: KEY_PLACEHOLDER })
        : t('equipment.device.sampleCopied');
    return copyToClipboard(request, message);
  }

  return (
    <View className="gap-1.5">
      <Button
        label={t('equipment.device.copySample')}
        variant="secondary"
        onPress={copySampleRequest}
      />
      <Text variant="caption" color="muted">
        {t('equipment.device.sampleWarning')}
      </Text>
    </View>
  );
}
