import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { withId } from '@/api/client';
import type { Schema } from '@/api/types';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useApiMutation } from '@/hooks/query/useApiMutation';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { BALANCE_DECIMALS } from '@/utils/reports/stockWaterfall';
import { showSuccessToast } from '@/utils/toasts';

type DeleteTransferSheetProps = {
  transfer: Schema<'Transfer'>;
  densityKgM3: number;
  onClose: () => void;
};

export function DeleteTransferSheet({
  transfer,
  densityKgM3,
  onClose,
}: DeleteTransferSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatStock } = useFormatter();
  const deleteTransfer = useApiMutation(
    (api) => api.DELETE('/transfers/{id}', withId(transfer.id)),
    {
      onSuccess: () => showSuccessToast(t('accounting.transfers.deleted')),
    },
  );

  return (
    <ConfirmSheet
      title={t('accounting.transfers.deleteTitle')}
      message={t('accounting.transfers.deleteMessage', {
        amount: formatStock(transfer.volume_m3, densityKgM3, BALANCE_DECIMALS).text,
        recipient: transfer.recipient,
      })}
      confirmLabel={t('accounting.transfers.delete')}
      onConfirm={deleteTransfer.mutateAsync}
      onClose={onClose}
    />
  );
}
