import ArrowRightFromLine from 'lucide-react-native/icons/arrow-right-from-line';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { QuantityText } from '@/components/ui/QuantityText';
import { Text } from '@/components/ui/Text';
import { usePermissions } from '@/hooks/account/usePermissions';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { BALANCE_DECIMALS } from '@/utils/reports/stockWaterfall';
import { formatTimeSpan } from '@/utils/time/timeSpan';

type TransferCardProps = {
  transfer: Schema<'Transfer'>;
  densityKgM3: number;
  onDelete: (transfer: Schema<'Transfer'>) => void;
};

export function TransferCard({ transfer, densityKgM3, onDelete }: TransferCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { canOperate } = usePermissions();

  return (
    <Card>
      <View className="flex-row items-start gap-3">
        <IconTile icon={ArrowRightFromLine} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Text variant="headline" className="min-w-24 flex-1">
              {transfer.recipient}
            </Text>
            <QuantityText
              quantity={formatter.formatStock(transfer.volume_m3, densityKgM3, BALANCE_DECIMALS)}
            />
          </View>
          <Text variant="caption" color="muted">
            {formatTimeSpan(transfer, formatter)}
          </Text>
        </View>
      </View>
      <View className="-mb-3 min-h-12 flex-row items-center gap-2 border-t border-border">
        <Text variant="caption" color="muted" className="flex-1 py-2">
          {t('accounting.transfers.recordedBy', {
            name: transfer.recorded_by_name,
            time: formatter.formatDay(transfer.recorded_at),
          })}
        </Text>
        {canOperate && (
          <View className="-mr-3">
            <IconButton
              icon={Trash2}
              variant="muted"
              label={t('accounting.transfers.deleteLabel', { recipient: transfer.recipient })}
              requiresConnection
              onPress={() => onDelete(transfer)}
            />
          </View>
        )}
      </View>
    </Card>
  );
}
