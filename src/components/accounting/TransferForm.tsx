import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { Schema } from '@/api/types';
import { Form } from '@/components/forms/Form';
import { NumberField } from '@/components/forms/NumberField';
import { TextField } from '@/components/forms/TextField';
import { TimeSpanFields } from '@/components/forms/TimeSpanFields';
import { Text } from '@/components/ui/Text';
import { useTransferForm } from '@/hooks/accounting/useTransferForm';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { BALANCE_DECIMALS } from '@/utils/reports/stockWaterfall';
import { formatTimeZoneName } from '@/utils/time/timeZones';

type TransferFormProps = {
  vessel: Schema<'Dashboard'>;
  /** The loss that the transfer explains. */
  loss?: Schema<'FuelLoss'>;
};

export function TransferForm({ vessel, loss }: TransferFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatStock, stockUnit, timeZone } = useFormatter();
  const form = useTransferForm(vessel, loss);
  // The measured amount is a hint, not a default: copying it would explain any loss.
  const quantityHint = loss
    ? t('accounting.form.lossHint', {
        amount: formatStock(loss.unexplained_m3, vessel.density_kg_m3, BALANCE_DECIMALS).text,
      })
    : t('accounting.form.quantityHint');

  return (
    <Form form={form} submitLabel={t('accounting.form.submit')}>
      <TextField
        form={form}
        name="recipient"
        label={t('accounting.form.recipient')}
        placeholder={t('accounting.form.recipientPlaceholder')}
        autoCapitalize="words"
        nextField="volume_m3"
      />
      <NumberField
        form={form}
        name="volume_m3"
        unit={stockUnit}
        label={t('accounting.form.quantity')}
        hint={quantityHint}
        onSubmitEditing={Keyboard.dismiss}
      />
      <TimeSpanFields form={form} />
      <Text variant="caption" color="muted" className="-mt-2">
        {t('accounting.form.timeHint', { timeZone: formatTimeZoneName(timeZone) })}
      </Text>
    </Form>
  );
}
