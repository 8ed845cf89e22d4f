import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { QueryContent } from '@/components/query/QueryContent';
import { useFuelLoss } from '@/hooks/accounting/useFuelLoss';
import { TransferForm } from './TransferForm';

type LossTransferFormProps = { vessel: Schema<'Dashboard'>; lossId: string };

export function LossTransferForm({ vessel, lossId }: LossTransferFormProps): ReactNode {
  const { t } = useTranslation();
  const lossQuery = useFuelLoss(lossId);
  return (
    <QueryContent
      query={lossQuery}
      skeletonHeights={[72, 72, 72]}
      notFoundTitle={t('accounting.loss.notFound')}
      hasFreshnessBanner={false}
    >
      {(loss) => <TransferForm vessel={vessel} loss={loss} />}
    </QueryContent>
  );
}
