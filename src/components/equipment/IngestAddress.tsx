import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CodeBlock } from '@/components/ui/CodeBlock';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/services/services';
import { getIngestUrl } from '@/utils/equipment/sampleRequest';

/** The URL that a gateway posts its readings to. */
export function IngestAddress(): ReactNode {
  const { t } = useTranslation();
  const { apiBaseUrl } = useServices();
  return (
    <View className="gap-1.5">
      <Text variant="captionStrong" color="muted">
        {t('equipment.device.sendTo')}
      </Text>
      <CodeBlock text={getIngestUrl(apiBaseUrl)} />
    </View>
  );
}
