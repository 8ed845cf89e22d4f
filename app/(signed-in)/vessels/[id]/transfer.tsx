import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LossTransferForm } from '@/components/accounting/LossTransferForm';
import { TransferForm } from '@/components/accounting/TransferForm';
import { VesselScreen } from '@/components/vessel/VesselScreen';

export default function TransferRoute(): ReactNode {
  const { t } = useTranslation();
  const { lossId } = useLocalSearchParams<{ lossId?: string }>();
  return (
    <VesselScreen title={t('accounting.transfers.add')} permission="canOperate">
      {(vessel) =>
        lossId ? (
          <LossTransferForm vessel={vessel} lossId={lossId} />
        ) : (
          <TransferForm vessel={vessel} />
        )
      }
    </VesselScreen>
  );
}
